/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  App,
  Application,
  ApplicationAnswerUpdate,
  Assignment,
  ConsoleCountUpdate,
  FeatureNotePage,
  FeatureTickUpdate,
  FeatureUpdate,
  GetApplicationParams,
  ListFeatureNotesParams,
  ListReleasesParams,
  OutcomeUpdate,
  Readiness,
  ReleasePage,
  ReleaseUpdate,
  TestPlan,
  TickFeatureParams,
  UntickFeatureParams
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary How the current round of the member's own app compares with what Google looks for
 */
export const getReadiness = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Readiness>>,) => {
      return sendRequest<Readiness>(
      {url: `/apps/${id}/readiness`, method: 'GET'
    },
      options);
    }
  /**
 * Lets a client request both in parallel, before it knows an app's id. 404 for a member without an app.
 * @summary The readiness of the first app of `GET /me/apps`
 */
export const getNewestAppReadiness = (

 options?: SecondParameter<typeof sendRequest<Readiness>>,) => {
      return sendRequest<Readiness>(
      {url: `/me/readiness`, method: 'GET'
    },
      options);
    }
  /**
 * A count below `testerCount` asks the testers to recheck their opt-in, at most once in 24 hours. 409 `app_archived`.
 * @summary Record the tester count that Play Console shows
 */
export const recordConsoleCount = (
    id: string,
    consoleCountUpdate: ConsoleCountUpdate,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/console-count`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: consoleCountUpdate
    },
      options);
    }
  /**
 * For a completed app, or while `isPreviousOutcomePending`. A repeat changes nothing. 409 `app_not_completed`, `already_approved`, `app_archived`.
 * @summary Record Google's answer to the application
 */
export const recordOutcome = (
    id: string,
    outcomeUpdate: OutcomeUpdate,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/outcome`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: outcomeUpdate
    },
      options);
    }
  /**
 * 409 `app_not_completed`, `live_app_limit_reached`, `app_archived`.
 * @summary Return a completed app to recruiting
 */
export const startRound = (
    id: string,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}/rounds`, method: 'POST'
    },
      options);
    }
  /**
 * @summary The features that the owner asks testers to try
 */
export const getTestPlan = (
    id: string,
 options?: SecondParameter<typeof sendRequest<TestPlan>>,) => {
      return sendRequest<TestPlan>(
      {url: `/apps/${id}/test-plan`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `test_plan_full`, `app_archived`.
 * @summary Add or rename a feature
 */
export const saveFeature = (
    id: string,
    featureId: string,
    featureUpdate: FeatureUpdate,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/test-plan/features/${featureId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: featureUpdate
    },
      options);
    }
  /**
 * A repeat changes nothing. 409 `app_archived`.
 * @summary Remove a feature with its ticks and notes
 */
export const deleteFeature = (
    id: string,
    featureId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/test-plan/features/${featureId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Testers' notes on the features, newest first
 */
export const listFeatureNotes = (
    id: string,
    params?: ListFeatureNotesParams,
 options?: SecondParameter<typeof sendRequest<FeatureNotePage>>,) => {
      return sendRequest<FeatureNotePage>(
      {url: `/apps/${id}/test-plan/notes`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary The version codes seen in testers' Sessions, highest first
 */
export const listReleases = (
    id: string,
    params?: ListReleasesParams,
 options?: SecondParameter<typeof sendRequest<ReleasePage>>,) => {
      return sendRequest<ReleasePage>(
      {url: `/apps/${id}/releases`, method: 'GET',
        params
    },
      options);
    }
  /**
 * 404 for a version code that no Session reported. 409 `app_archived`.
 * @summary Replace the notes of a release
 */
export const saveReleaseNotes = (
    id: string,
    versionCode: number,
    releaseUpdate: ReleaseUpdate,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/releases/${versionCode}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: releaseUpdate
    },
      options);
    }
  /**
 * @summary Drafts for Google's production form, and a summary of the test
 */
export const getApplication = (
    id: string,
    params?: GetApplicationParams,
 options?: SecondParameter<typeof sendRequest<Application>>,) => {
      return sendRequest<Application>(
      {url: `/apps/${id}/application`, method: 'GET',
        params
    },
      options);
    }
  /**
 * 409 `app_archived`.
 * @summary Replace the owner's own answer in the current round
 */
export const saveApplicationAnswer = (
    id: string,
    question: 'recruitment' | 'recruitment_ease' | 'engagement' | 'feedback' | 'audience' | 'value' | 'expected_installs' | 'changes' | 'readiness' | 'differences',
    applicationAnswerUpdate: ApplicationAnswerUpdate,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/application/answers/${question}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: applicationAnswerUpdate
    },
      options);
    }
  /**
 * A repeat on the same day replaces the note. 409 `assignment_not_active`.
 * @summary Record that the tester tried a feature
 */
export const tickFeature = (
    id: string,
    featureId: string,
    featureTickUpdate: FeatureTickUpdate,
    params?: TickFeatureParams,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/assignments/${id}/feature-ticks/${featureId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: featureTickUpdate,
        params
    },
      options);
    }
  /**
 * 409 `assignment_not_active`.
 * @summary Remove a day's tick and its note
 */
export const untickFeature = (
    id: string,
    featureId: string,
    params?: UntickFeatureParams,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/assignments/${id}/feature-ticks/${featureId}`, method: 'DELETE',
        params
    },
      options);
    }
  /**
 * Returns the new assignment, also on a repeat. 409 `round_not_offered`, `app_at_capacity`, `previously_dropped`, `country_mismatch`, `android_version_mismatch`, `assignment_limit_reached`, `consent_required`.
 * @summary Accept the new round that a completed assignment is offered
 */
export const acceptNewRound = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/assignments/${id}/next-round`, method: 'POST'
    },
      options);
    }
  /**
 * Changes nothing without an offer.
 * @summary Decline the new round that a completed assignment is offered
 */
export const declineNewRound = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/assignments/${id}/next-round`, method: 'DELETE'
    },
      options);
    }
  export type GetReadinessResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type GetNewestAppReadinessResult = NonNullable<Awaited<ReturnType<typeof getNewestAppReadiness>>>
export type RecordConsoleCountResult = NonNullable<Awaited<ReturnType<typeof recordConsoleCount>>>
export type RecordOutcomeResult = NonNullable<Awaited<ReturnType<typeof recordOutcome>>>
export type StartRoundResult = NonNullable<Awaited<ReturnType<typeof startRound>>>
export type GetTestPlanResult = NonNullable<Awaited<ReturnType<typeof getTestPlan>>>
export type SaveFeatureResult = NonNullable<Awaited<ReturnType<typeof saveFeature>>>
export type DeleteFeatureResult = NonNullable<Awaited<ReturnType<typeof deleteFeature>>>
export type ListFeatureNotesResult = NonNullable<Awaited<ReturnType<typeof listFeatureNotes>>>
export type ListReleasesResult = NonNullable<Awaited<ReturnType<typeof listReleases>>>
export type SaveReleaseNotesResult = NonNullable<Awaited<ReturnType<typeof saveReleaseNotes>>>
export type GetApplicationResult = NonNullable<Awaited<ReturnType<typeof getApplication>>>
export type SaveApplicationAnswerResult = NonNullable<Awaited<ReturnType<typeof saveApplicationAnswer>>>
export type TickFeatureResult = NonNullable<Awaited<ReturnType<typeof tickFeature>>>
export type UntickFeatureResult = NonNullable<Awaited<ReturnType<typeof untickFeature>>>
export type AcceptNewRoundResult = NonNullable<Awaited<ReturnType<typeof acceptNewRound>>>
export type DeclineNewRoundResult = NonNullable<Awaited<ReturnType<typeof declineNewRound>>>
