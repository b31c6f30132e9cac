import { z } from 'zod';

import { BugReportType } from '@/shared/api';
import {
  createBugReportBodyStepsMax,
  createBugReportBodyTitleMax,
} from '@/shared/api/generated/limits/reports';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/shared/forms';
import { localImageSchema } from '@/shared/storage';

/** An unsent form. Its images are persisted files that the draft owns. */
export const reportDraftSchema = z.object({
  type: z.enum(BugReportType),
  title: z.string(),
  steps: z.string(),
  images: z.array(localImageSchema),
  /** Set when a refused report is edited, so that it keeps its day. */
  createdAt: z.string().optional(),
});

export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const reportFormSchema = reportDraftSchema.extend({
  title: createRequiredTextSchema(createBugReportBodyTitleMax),
  steps: createOptionalTextSchema(createBugReportBodyStepsMax),
});

export const EMPTY_DRAFT: ReportDraft = { type: 'bug', title: '', steps: '', images: [] };

export function getDraftName(assignmentId: string): string {
  return `report-draft:${assignmentId}`;
}

export function isDraftEmpty({ title, steps, images }: ReportDraft): boolean {
  return title === '' && steps === '' && images.length === 0;
}

/** What a link to the form may set. */
export interface ReportPreset {
  type?: string;
  title?: string;
  steps?: string;
}

/** The preset's type always applies. Its text fills only the fields that the draft left empty. */
export function applyPreset(draft: ReportDraft, preset: ReportPreset): ReportDraft {
  return {
    ...draft,
    type: reportDraftSchema.shape.type.catch(draft.type).parse(preset.type),
    title: draft.title || (preset.title ?? ''),
    steps: draft.steps || (preset.steps ?? ''),
  };
}
