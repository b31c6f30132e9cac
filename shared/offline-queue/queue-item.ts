import { z } from 'zod';

import {
  BugReportType,
  type FieldError,
  type InstallCheckReport,
  type BugReportSubmission,
  type SessionReport,
} from '@/shared/api';
import type { LocalImage } from '@/shared/services';
import { localImageSchema } from '@/shared/storage';

export type BugReportFields = Omit<BugReportSubmission, 'images'>;

/** A tester's tick of a test plan's feature, or its removal. */
export interface FeatureTickChange {
  assignmentId: string;
  featureId: string;
  isTicked: boolean;
  note?: string;
  changedAt: string;
}

export interface Refusal {
  /** The server's problem code. */
  code: string;
  errors?: FieldError[];
}

/** A request to queue. Its body carries the id and the time that make a resend harmless. */
export type QueueEntry =
  | { kind: 'session'; body: SessionReport; appName: string }
  | { kind: 'installCheck'; body: InstallCheckReport }
  | { kind: 'bugReport'; body: BugReportFields; images: LocalImage[]; appName: string }
  | { kind: 'featureTick'; body: FeatureTickChange; appName: string; featureTitle: string };

export const QUEUE_ITEM_VERSION = 1;

export type QueueItem = QueueEntry & {
  version: typeof QUEUE_ITEM_VERSION;
  id: string;
  /** The items of a lane are sent in ascending order. */
  sequence: number;
  /** A refused item waits for the member to retry or discard it. */
  refusal?: Refusal;
};

const envelope = {
  version: z.literal(QUEUE_ITEM_VERSION),
  id: z.string(),
  sequence: z.number(),
  refusal: z
    .object({
      code: z.string(),
      errors: z.array(z.object({ field: z.string(), code: z.string() })).optional(),
    })
    .optional(),
};

/** Checks the shape only. The server judges the values, so that the member sees its refusal. */
export const queueItemSchema: z.ZodType<QueueItem> = z.discriminatedUnion('kind', [
  z.object({
    ...envelope,
    kind: z.literal('session'),
    appName: z.string(),
    body: z.looseObject({
      id: z.string(),
      assignmentId: z.string(),
      openedAt: z.string(),
      timeZone: z.string(),
      installed: z.boolean(),
    }),
  }),
  z.object({
    ...envelope,
    kind: z.literal('installCheck'),
    body: z.object({
      checkedAt: z.string(),
      results: z.array(z.looseObject({ assignmentId: z.string(), installed: z.boolean() })),
    }),
  }),
  z.object({
    ...envelope,
    kind: z.literal('bugReport'),
    appName: z.string(),
    body: z.looseObject({
      id: z.string(),
      assignmentId: z.string(),
      type: z.enum(BugReportType),
      title: z.string(),
      steps: z.string(),
      createdAt: z.string(),
    }),
    images: z.array(localImageSchema),
  }),
  z.object({
    ...envelope,
    kind: z.literal('featureTick'),
    appName: z.string(),
    featureTitle: z.string(),
    body: z.object({
      assignmentId: z.string(),
      featureId: z.string(),
      isTicked: z.boolean(),
      note: z.string().optional(),
      changedAt: z.string(),
    }),
  }),
]);
