import { z } from 'zod';

import type { Draft, DraftUpdate } from '@/shared/api';
import {
  saveDraftBodyFieldsDescriptionMax,
  saveDraftBodyFieldsNameMax,
  saveDraftBodyFieldsPackageIdMax,
} from '@/shared/api/generated/limits/apps';
import { truncateCodePoints } from '@/shared/forms';
import { localImageSchema } from '@/shared/storage';

import { EMPTY_REGISTRATION, getStepNumber, REGISTRATION_STEPS } from '../app-form';

const localDraftSchema = z.object({
  /** The `id` of `POST /apps`, so that a submit repeated after a restart creates one app. */
  appId: z.string().optional(),
  step: z.enum(REGISTRATION_STEPS),
  values: z.object({
    name: z.string(),
    packageId: z.string(),
    description: z.string(),
    icon: localImageSchema.nullable(),
    groupConfirmed: z.boolean(),
  }),
});

/** What the phone stores. A null `draft` that is not synced is a discard that is still to be sent. */
export const draftRecordSchema = z.object({
  version: z.literal(1),
  draft: localDraftSchema.nullable(),
  updatedAt: z.string(),
  isSynced: z.boolean(),
});

export type LocalDraft = z.infer<typeof localDraftSchema>;
export type DraftRecord = z.infer<typeof draftRecordSchema>;

export const INITIAL_DRAFT_RECORD: DraftRecord = {
  version: 1,
  draft: null,
  updatedAt: new Date(0).toISOString(),
  isSynced: true,
};

/** Makes `text` acceptable to `PUT /draft`. The phone keeps the text as typed. */
function toServerText(text: string, maxLength: number): string {
  return truncateCodePoints(text.replaceAll('\u0000', ''), maxLength);
}

export function toDraftUpdate({ step, values }: LocalDraft, updatedAt: string): DraftUpdate {
  return {
    fields: {
      name: toServerText(values.name, saveDraftBodyFieldsNameMax),
      packageId: toServerText(values.packageId, saveDraftBodyFieldsPackageIdMax),
      description: toServerText(values.description, saveDraftBodyFieldsDescriptionMax),
      groupConfirmed: values.groupConfirmed,
    },
    lastStep: getStepNumber(step),
    updatedAt,
  };
}

/** The server's draft has neither an icon nor an `appId`, so both come from `localDraft`. */
export function mergeServerDraft(serverDraft: Draft, localDraft: LocalDraft | null): LocalDraft {
  return {
    appId: localDraft?.appId,
    step: REGISTRATION_STEPS[serverDraft.lastStep - 1] ?? REGISTRATION_STEPS[0],
    values: { ...EMPTY_REGISTRATION, ...serverDraft.fields, icon: localDraft?.values.icon ?? null },
  };
}
