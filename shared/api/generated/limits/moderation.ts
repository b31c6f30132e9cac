/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary The members whom the member blocked, latest first
 */
export const listBlockedMembersQueryCursorMax = 512;

export const listBlockedMembersQueryLimitDefault = 20;
export const listBlockedMembersQueryLimitMin = 1;
export const listBlockedMembersQueryLimitMax = 100;



export const ListBlockedMembersQueryParams = zod.object({
  "cursor": zod.string().max(listBlockedMembersQueryCursorMax).optional(),
  "limit": zod.int().min(listBlockedMembersQueryLimitMin).max(listBlockedMembersQueryLimitMax).default(listBlockedMembersQueryLimitDefault)
})

/**
 * A repeat updates the open case. 409 `cannot_report_self`, `too_many_open_cases`.
 * @summary Report a member, an app, a bug report or a message to moderators
 */
export const reportAbuseBodyNoteMax = 1000;



export const ReportAbuseBody = zod.object({
  "subjectType": zod.enum(['member', 'app', 'report', 'message']),
  "subjectId": zod.uuid(),
  "category": zod.enum(['spam', 'harassment', 'inappropriate', 'malware', 'fake_testing', 'package_id_claim', 'other']).describe('`package_id_claim` means that the reporter owns the package id of the reported app.'),
  "note": zod.string().max(reportAbuseBodyNoteMax).optional()
})

/**
 * A repeat updates the open case. 409 `dispute_decided`.
 * @summary Ask moderators to find a report about the member's own app invalid
 */
export const disputeBugReportBodyNoteMin = 1;
export const disputeBugReportBodyNoteMax = 1000;



export const DisputeBugReportBody = zod.object({
  "note": zod.string().min(disputeBugReportBodyNoteMin).max(disputeBugReportBodyNoteMax)
})

/**
 * A confirmation makes leaving the test free. A repeat updates the open case. 409 `review_unavailable` for another type of report, and for one that was found invalid; `dispute_decided` once a moderator has decided its review.
 * @summary Ask moderators to confirm the member's own `session_failed` report
 */
export const requestStartFailureReviewBodyNoteMin = 1;
export const requestStartFailureReviewBodyNoteMax = 1000;



export const RequestStartFailureReviewBody = zod.object({
  "note": zod.string().min(requestStartFailureReviewBodyNoteMin).max(requestStartFailureReviewBodyNoteMax)
})

/**
 * Like every part of the queue, it omits what the moderator is a party to.
 * @summary The open cases, oldest first
 */
export const listModerationCasesQueryCursorMax = 512;

export const listModerationCasesQueryLimitDefault = 20;
export const listModerationCasesQueryLimitMin = 1;
export const listModerationCasesQueryLimitMax = 100;



export const ListModerationCasesQueryParams = zod.object({
  "kind": zod.enum(['abuse', 'dispute', 'start_failure']).optional(),
  "cursor": zod.string().max(listModerationCasesQueryCursorMax).optional(),
  "limit": zod.int().min(listModerationCasesQueryLimitMin).max(listModerationCasesQueryLimitMax).default(listModerationCasesQueryLimitDefault)
})

/**
 * 409 `own_case`, `case_closed`, `action_not_allowed`.
 * @summary Close a case with one of its `allowedActions`
 */
export const decideModerationCaseBodyReasonMin = 1;
export const decideModerationCaseBodyReasonMax = 300;



export const DecideModerationCaseBody = zod.object({
  "action": zod.enum(['dismiss_case', 'dismiss_flag', 'suspend', 'unsuspend', 'reinstate', 'uphold_dispute', 'reject_dispute', 'confirm_start_failure', 'remove_content', 'archive_app']),
  "reason": zod.string().min(decideModerationCaseBodyReasonMin).max(decideModerationCaseBodyReasonMax)
})

/**
 * @summary The unresolved flags by tester, oldest first
 */
export const listFlagGroupsQueryCursorMax = 512;

export const listFlagGroupsQueryLimitDefault = 20;
export const listFlagGroupsQueryLimitMin = 1;
export const listFlagGroupsQueryLimitMax = 100;



export const ListFlagGroupsQueryParams = zod.object({
  "reason": zod.enum(['uninstalled', 'inactive']).optional(),
  "cursor": zod.string().max(listFlagGroupsQueryCursorMax).optional(),
  "limit": zod.int().min(listFlagGroupsQueryLimitMin).max(listFlagGroupsQueryLimitMax).default(listFlagGroupsQueryLimitDefault)
})

/**
 * Skips disputes, and items that are already decided or gone. 409 `own_case`.
 * @summary Dismiss cases and flags with one reason
 */
export const dismissQueueItemsBodyCaseIdsMax = 100;

export const dismissQueueItemsBodyFlagIdsMax = 100;

export const dismissQueueItemsBodyReasonMin = 1;
export const dismissQueueItemsBodyReasonMax = 300;



export const DismissQueueItemsBody = zod.object({
  "caseIds": zod.array(zod.uuid()).max(dismissQueueItemsBodyCaseIdsMax).optional(),
  "flagIds": zod.array(zod.uuid()).max(dismissQueueItemsBodyFlagIdsMax).optional(),
  "reason": zod.string().min(dismissQueueItemsBodyReasonMin).max(dismissQueueItemsBodyReasonMax)
})

/**
 * @summary The assignments that a deadline dropped, latest first
 */
export const listAutomaticDropsQueryCursorMax = 512;

export const listAutomaticDropsQueryLimitDefault = 20;
export const listAutomaticDropsQueryLimitMin = 1;
export const listAutomaticDropsQueryLimitMax = 100;



export const ListAutomaticDropsQueryParams = zod.object({
  "cursor": zod.string().max(listAutomaticDropsQueryCursorMax).optional(),
  "limit": zod.int().min(listAutomaticDropsQueryLimitMin).max(listAutomaticDropsQueryLimitMax).default(listAutomaticDropsQueryLimitDefault)
})

/**
 * @summary The suspended members, by name
 */
export const listSuspendedMembersQueryCursorMax = 512;

export const listSuspendedMembersQueryLimitDefault = 20;
export const listSuspendedMembersQueryLimitMin = 1;
export const listSuspendedMembersQueryLimitMax = 100;



export const ListSuspendedMembersQueryParams = zod.object({
  "cursor": zod.string().max(listSuspendedMembersQueryCursorMax).optional(),
  "limit": zod.int().min(listSuspendedMembersQueryLimitMin).max(listSuspendedMembersQueryLimitMax).default(listSuspendedMembersQueryLimitDefault)
})

/**
 * 409 `own_case`, `already_suspended`.
 * @summary Suspend a member, who is shown the reason
 */
export const suspendMemberBodyReasonMin = 1;
export const suspendMemberBodyReasonMax = 300;



export const SuspendMemberBody = zod.object({
  "reason": zod.string().min(suspendMemberBodyReasonMin).max(suspendMemberBodyReasonMax)
})

/**
 * 409 `not_suspended`.
 * @summary Lift a suspension and refund its penalties
 */
export const unsuspendMemberBodyReasonMin = 1;
export const unsuspendMemberBodyReasonMax = 300;



export const UnsuspendMemberBody = zod.object({
  "reason": zod.string().min(unsuspendMemberBodyReasonMin).max(unsuspendMemberBodyReasonMax)
})

/**
 * 409 `own_case`, `assignment_not_dropped`, `reinstatement_unavailable`.
 * @summary Reverse a drop and refund its penalty
 */
export const reinstateAssignmentBodyReasonMin = 1;
export const reinstateAssignmentBodyReasonMax = 300;



export const ReinstateAssignmentBody = zod.object({
  "reason": zod.string().min(reinstateAssignmentBodyReasonMin).max(reinstateAssignmentBodyReasonMax)
})

/**
 * 409 `own_case`, `app_archived`.
 * @summary Archive another member's app
 */
export const archiveAppAsModeratorBodyReasonMin = 1;
export const archiveAppAsModeratorBodyReasonMax = 300;



export const ArchiveAppAsModeratorBody = zod.object({
  "reason": zod.string().min(archiveAppAsModeratorBodyReasonMin).max(archiveAppAsModeratorBodyReasonMax)
})

/**
 * @summary The audit log, latest first
 */
export const listModerationActionsQueryCursorMax = 512;

export const listModerationActionsQueryLimitDefault = 20;
export const listModerationActionsQueryLimitMin = 1;
export const listModerationActionsQueryLimitMax = 100;



export const ListModerationActionsQueryParams = zod.object({
  "cursor": zod.string().max(listModerationActionsQueryCursorMax).optional(),
  "limit": zod.int().min(listModerationActionsQueryLimitMin).max(listModerationActionsQueryLimitMax).default(listModerationActionsQueryLimitDefault)
})

