/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  Assignment,
  AssignmentPage,
  InstallCheckReport,
  ListAppAssignmentsParams,
  ListAssignmentsParams,
  Session,
  SessionReport
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The member's own assignments, open ones first
 */
export const listAssignments = (
    params?: ListAssignmentsParams,
 options?: SecondParameter<typeof sendRequest<AssignmentPage>>,) => {
      return sendRequest<AssignmentPage>(
      {url: `/assignments`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary One assignment, for its tester or the app's owner
 */
export const getAssignment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/assignments/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `assignment_ended`.
 * @summary Record "I opted in"
 */
export const confirmOptIn = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/assignments/${id}/opt-in`, method: 'POST'
    },
      options);
    }
  /**
 * 409 `assignment_ended`.
 * @summary Stop testing, with the result that `leaveOutcome` names
 */
export const leaveAssignment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/assignments/${id}/leave`, method: 'POST'
    },
      options);
    }
  /**
 * @summary The testers of the member's own app
 */
export const listAppAssignments = (
    id: string,
    params?: ListAppAssignmentsParams,
 options?: SecondParameter<typeof sendRequest<AssignmentPage>>,) => {
      return sendRequest<AssignmentPage>(
      {url: `/apps/${id}/assignments`, method: 'GET',
        params
    },
      options);
    }
  /**
 * A replay returns the stored Session. Field codes of `openedAt` are `in_future`, `too_old` and `before_assignment`.
 * @summary Record that the member opened an app under test
 */
export const recordSession = (
    sessionReport: SessionReport,
 options?: SecondParameter<typeof sendRequest<Session>>,) => {
      return sendRequest<Session>(
      {url: `/sessions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sessionReport
    },
      options);
    }
  /**
 * Results for ended or unknown assignments are ignored.
 * @summary Report whether the assigned apps are installed
 */
export const recordInstallChecks = (
    installCheckReport: InstallCheckReport,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/install-checks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: installCheckReport
    },
      options);
    }
  export type ListAssignmentsResult = NonNullable<Awaited<ReturnType<typeof listAssignments>>>
export type GetAssignmentResult = NonNullable<Awaited<ReturnType<typeof getAssignment>>>
export type ConfirmOptInResult = NonNullable<Awaited<ReturnType<typeof confirmOptIn>>>
export type LeaveAssignmentResult = NonNullable<Awaited<ReturnType<typeof leaveAssignment>>>
export type ListAppAssignmentsResult = NonNullable<Awaited<ReturnType<typeof listAppAssignments>>>
export type RecordSessionResult = NonNullable<Awaited<ReturnType<typeof recordSession>>>
export type RecordInstallChecksResult = NonNullable<Awaited<ReturnType<typeof recordInstallChecks>>>
