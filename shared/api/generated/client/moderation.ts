/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  AbuseReport,
  AssignmentPage,
  BlockedMemberPage,
  CaseDecision,
  CaseRequest,
  Dismissal,
  DismissalResult,
  FlagGroupPage,
  ListAutomaticDropsParams,
  ListBlockedMembersParams,
  ListFlagGroupsParams,
  ListModerationActionsParams,
  ListModerationCasesParams,
  ListSuspendedMembersParams,
  MemberReview,
  ModerationActionPage,
  ModerationCase,
  ModerationCasePage,
  ModerationQueue,
  ModerationReason,
  SuspendedMemberPage
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The members whom the member blocked, latest first
 */
export const listBlockedMembers = (
    params?: ListBlockedMembersParams,
 options?: SecondParameter<typeof sendRequest<BlockedMemberPage>>,) => {
      return sendRequest<BlockedMemberPage>(
      {url: `/blocks`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Repeating it succeeds. 409 `cannot_block_self`.
 * @summary Hide two members from each other, and stop their proposals and messages
 */
export const blockMember = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/blocks/${id}`, method: 'PUT'
    },
      options);
    }
  /**
 * Repeating it succeeds.
 * @summary Remove the member's own block
 */
export const unblockMember = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/blocks/${id}`, method: 'DELETE'
    },
      options);
    }
  /**
 * A repeat updates the open case. 409 `cannot_report_self`, `too_many_open_cases`.
 * @summary Report a member, an app, a bug report or a message to moderators
 */
export const reportAbuse = (
    abuseReport: AbuseReport,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/abuse-reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: abuseReport
    },
      options);
    }
  /**
 * A repeat updates the open case. 409 `dispute_decided`.
 * @summary Ask moderators to find a report about the member's own app invalid
 */
export const disputeBugReport = (
    id: string,
    caseRequest: CaseRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bugs/${id}/dispute`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: caseRequest
    },
      options);
    }
  /**
 * A confirmation makes leaving the test free. A repeat updates the open case. 409 `review_unavailable` for another type of report, and for one that was found invalid; `dispute_decided` once a moderator has decided its review.
 * @summary Ask moderators to confirm the member's own `session_failed` report
 */
export const requestStartFailureReview = (
    id: string,
    caseRequest: CaseRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bugs/${id}/start-failure-review`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: caseRequest
    },
      options);
    }
  /**
 * @summary The size of the queue
 */
export const getModerationQueue = (

 options?: SecondParameter<typeof sendRequest<ModerationQueue>>,) => {
      return sendRequest<ModerationQueue>(
      {url: `/admin/queue`, method: 'GET'
    },
      options);
    }
  /**
 * Like every part of the queue, it omits what the moderator is a party to.
 * @summary The open cases, oldest first
 */
export const listModerationCases = (
    params?: ListModerationCasesParams,
 options?: SecondParameter<typeof sendRequest<ModerationCasePage>>,) => {
      return sendRequest<ModerationCasePage>(
      {url: `/admin/cases`, method: 'GET',
        params
    },
      options);
    }
  /**
 * 409 `own_case`.
 * @summary One open or decided case
 */
export const getModerationCase = (
    id: string,
 options?: SecondParameter<typeof sendRequest<ModerationCase>>,) => {
      return sendRequest<ModerationCase>(
      {url: `/admin/cases/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `own_case`, `case_closed`, `action_not_allowed`.
 * @summary Close a case with one of its `allowedActions`
 */
export const decideModerationCase = (
    id: string,
    caseDecision: CaseDecision,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/cases/${id}/decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: caseDecision
    },
      options);
    }
  /**
 * @summary The unresolved flags by tester, oldest first
 */
export const listFlagGroups = (
    params?: ListFlagGroupsParams,
 options?: SecondParameter<typeof sendRequest<FlagGroupPage>>,) => {
      return sendRequest<FlagGroupPage>(
      {url: `/admin/flags`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Skips disputes, and items that are already decided or gone. 409 `own_case`.
 * @summary Dismiss cases and flags with one reason
 */
export const dismissQueueItems = (
    dismissal: Dismissal,
 options?: SecondParameter<typeof sendRequest<DismissalResult>>,) => {
      return sendRequest<DismissalResult>(
      {url: `/admin/dismissals`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dismissal
    },
      options);
    }
  /**
 * @summary The assignments that a deadline dropped, latest first
 */
export const listAutomaticDrops = (
    params?: ListAutomaticDropsParams,
 options?: SecondParameter<typeof sendRequest<AssignmentPage>>,) => {
      return sendRequest<AssignmentPage>(
      {url: `/admin/drops`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary The suspended members, by name
 */
export const listSuspendedMembers = (
    params?: ListSuspendedMembersParams,
 options?: SecondParameter<typeof sendRequest<SuspendedMemberPage>>,) => {
      return sendRequest<SuspendedMemberPage>(
      {url: `/admin/suspensions`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary A member's status, live apps and latest assignments
 */
export const getMemberReview = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MemberReview>>,) => {
      return sendRequest<MemberReview>(
      {url: `/admin/members/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `own_case`, `already_suspended`.
 * @summary Suspend a member, who is shown the reason
 */
export const suspendMember = (
    id: string,
    moderationReason: ModerationReason,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${id}/suspend`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moderationReason
    },
      options);
    }
  /**
 * 409 `not_suspended`.
 * @summary Lift a suspension and refund its penalties
 */
export const unsuspendMember = (
    id: string,
    moderationReason: ModerationReason,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${id}/unsuspend`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moderationReason
    },
      options);
    }
  /**
 * 409 `own_case`, `assignment_not_dropped`, `reinstatement_unavailable`.
 * @summary Reverse a drop and refund its penalty
 */
export const reinstateAssignment = (
    id: string,
    moderationReason: ModerationReason,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/assignments/${id}/reinstate`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moderationReason
    },
      options);
    }
  /**
 * 409 `own_case`, `app_archived`.
 * @summary Archive another member's app
 */
export const archiveAppAsModerator = (
    id: string,
    moderationReason: ModerationReason,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/apps/${id}/archive`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moderationReason
    },
      options);
    }
  /**
 * @summary The audit log, latest first
 */
export const listModerationActions = (
    params?: ListModerationActionsParams,
 options?: SecondParameter<typeof sendRequest<ModerationActionPage>>,) => {
      return sendRequest<ModerationActionPage>(
      {url: `/admin/actions`, method: 'GET',
        params
    },
      options);
    }
  export type ListBlockedMembersResult = NonNullable<Awaited<ReturnType<typeof listBlockedMembers>>>
export type BlockMemberResult = NonNullable<Awaited<ReturnType<typeof blockMember>>>
export type UnblockMemberResult = NonNullable<Awaited<ReturnType<typeof unblockMember>>>
export type ReportAbuseResult = NonNullable<Awaited<ReturnType<typeof reportAbuse>>>
export type DisputeBugReportResult = NonNullable<Awaited<ReturnType<typeof disputeBugReport>>>
export type RequestStartFailureReviewResult = NonNullable<Awaited<ReturnType<typeof requestStartFailureReview>>>
export type GetModerationQueueResult = NonNullable<Awaited<ReturnType<typeof getModerationQueue>>>
export type ListModerationCasesResult = NonNullable<Awaited<ReturnType<typeof listModerationCases>>>
export type GetModerationCaseResult = NonNullable<Awaited<ReturnType<typeof getModerationCase>>>
export type DecideModerationCaseResult = NonNullable<Awaited<ReturnType<typeof decideModerationCase>>>
export type ListFlagGroupsResult = NonNullable<Awaited<ReturnType<typeof listFlagGroups>>>
export type DismissQueueItemsResult = NonNullable<Awaited<ReturnType<typeof dismissQueueItems>>>
export type ListAutomaticDropsResult = NonNullable<Awaited<ReturnType<typeof listAutomaticDrops>>>
export type ListSuspendedMembersResult = NonNullable<Awaited<ReturnType<typeof listSuspendedMembers>>>
export type GetMemberReviewResult = NonNullable<Awaited<ReturnType<typeof getMemberReview>>>
export type SuspendMemberResult = NonNullable<Awaited<ReturnType<typeof suspendMember>>>
export type UnsuspendMemberResult = NonNullable<Awaited<ReturnType<typeof unsuspendMember>>>
export type ReinstateAssignmentResult = NonNullable<Awaited<ReturnType<typeof reinstateAssignment>>>
export type ArchiveAppAsModeratorResult = NonNullable<Awaited<ReturnType<typeof archiveAppAsModerator>>>
export type ListModerationActionsResult = NonNullable<Awaited<ReturnType<typeof listModerationActions>>>
