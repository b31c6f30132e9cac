import { router } from 'expo-router';
import { z } from 'zod';

import { AbuseCategory, CaseSubjectType } from '@/shared/api';

export const abuseReportParamsSchema = z.object({
  subjectType: z.enum(CaseSubjectType),
  subjectId: z.string(),
  /** Preselected. */
  category: z.enum(AbuseCategory).optional(),
});

export type AbuseReportParams = z.infer<typeof abuseReportParamsSchema>;

export function openAbuseReport(params: AbuseReportParams) {
  router.push({ pathname: '/abuse-report', params });
}
