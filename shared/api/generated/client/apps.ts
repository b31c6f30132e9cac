/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  App,
  AppIconUpload,
  AppPage,
  AppRegistration,
  AppRequirements,
  AppUpdate,
  BoostRequest,
  Draft,
  DraftUpdate,
  ListAppsParams,
  MemberProfile
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Discovery, ranked
 */
export const listApps = (
    params?: ListAppsParams,
 options?: SecondParameter<typeof sendRequest<AppPage>>,) => {
      return sendRequest<AppPage>(
      {url: `/apps`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Deletes the draft. `packageId` may be a Play listing or opt-in link. 409 `package_id_taken`, `live_app_limit_reached`, `profile_incomplete`. Field codes of `packageId` are `required`, `too_long`, `internal_test_link`, `too_few_segments`, `empty_segment`, `invalid_segment_start` and `invalid_character`.
 * @summary Register an app
 */
export const createApp = (
    appRegistration: AppRegistration,
 options?: SecondParameter<typeof sendRequest<App>>,) => {const formData = new FormData();
if(appRegistration.id !== undefined) {
 formData.append(`id`, appRegistration.id);
 }
formData.append(`name`, appRegistration.name);
formData.append(`packageId`, appRegistration.packageId);
if(appRegistration.description !== undefined) {
 formData.append(`description`, appRegistration.description);
 }
formData.append(`groupConfirmed`, appRegistration.groupConfirmed.toString())
if(appRegistration.icon !== undefined) {
 formData.append(`icon`, appRegistration.icon);
 }

      return sendRequest<App>(
      {url: `/apps`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  /**
 * @summary One app, with its testers and what the viewer can do
 */
export const getApp = (
    id: string,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `package_id_taken`, `package_id_locked`, `app_archived`.
 * @summary Change the given fields of the member's own app
 */
export const updateApp = (
    id: string,
    appUpdate: AppUpdate,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: appUpdate
    },
      options);
    }
  /**
 * @summary Replace the icon
 */
export const replaceAppIcon = (
    id: string,
    appIconUpload: AppIconUpload,
 options?: SecondParameter<typeof sendRequest<App>>,) => {const formData = new FormData();
formData.append(`icon`, appIconUpload.icon);

      return sendRequest<App>(
      {url: `/apps/${id}/icon`, method: 'PUT',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  /**
 * @summary Remove the icon
 */
export const deleteAppIcon = (
    id: string,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}/icon`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Say who can test the app
 */
export const replaceAppRequirements = (
    id: string,
    appRequirements: AppRequirements,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}/requirements`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: appRequirements
    },
      options);
    }
  /**
 * @summary Archive the app and end its assignments without penalty
 */
export const archiveApp = (
    id: string,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}/archive`, method: 'POST'
    },
      options);
    }
  /**
 * 409 `insufficient_credits`, `app_not_live`.
 * @summary Spend credits on 24 hours at the top of Discovery
 */
export const boostApp = (
    id: string,
    boostRequest: BoostRequest,
 options?: SecondParameter<typeof sendRequest<App>>,) => {
      return sendRequest<App>(
      {url: `/apps/${id}/boosts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: boostRequest
    },
      options);
    }
  /**
 * 404 when there is none.
 * @summary The unfinished registration
 */
export const getDraft = (

 options?: SecondParameter<typeof sendRequest<Draft>>,) => {
      return sendRequest<Draft>(
      {url: `/draft`, method: 'GET'
    },
      options);
    }
  /**
 * Returns the later of the two drafts. 409 `draft_closed` when a submit or a discard came at or after `updatedAt`. Blank fields leave no draft.
 * @summary Store the draft unless a later edit exists
 */
export const saveDraft = (
    draftUpdate: DraftUpdate,
 options?: SecondParameter<typeof sendRequest<Draft>>,) => {
      return sendRequest<Draft>(
      {url: `/draft`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: draftUpdate
    },
      options);
    }
  /**
 * @summary Discard the draft
 */
export const discardDraft = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/draft`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Another member's public profile
 */
export const getMemberProfile = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/members/${id}`, method: 'GET'
    },
      options);
    }
  export type ListAppsResult = NonNullable<Awaited<ReturnType<typeof listApps>>>
export type CreateAppResult = NonNullable<Awaited<ReturnType<typeof createApp>>>
export type GetAppResult = NonNullable<Awaited<ReturnType<typeof getApp>>>
export type UpdateAppResult = NonNullable<Awaited<ReturnType<typeof updateApp>>>
export type ReplaceAppIconResult = NonNullable<Awaited<ReturnType<typeof replaceAppIcon>>>
export type DeleteAppIconResult = NonNullable<Awaited<ReturnType<typeof deleteAppIcon>>>
export type ReplaceAppRequirementsResult = NonNullable<Awaited<ReturnType<typeof replaceAppRequirements>>>
export type ArchiveAppResult = NonNullable<Awaited<ReturnType<typeof archiveApp>>>
export type BoostAppResult = NonNullable<Awaited<ReturnType<typeof boostApp>>>
export type GetDraftResult = NonNullable<Awaited<ReturnType<typeof getDraft>>>
export type SaveDraftResult = NonNullable<Awaited<ReturnType<typeof saveDraft>>>
export type DiscardDraftResult = NonNullable<Awaited<ReturnType<typeof discardDraft>>>
export type GetMemberProfileResult = NonNullable<Awaited<ReturnType<typeof getMemberProfile>>>
