/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  BugReport,
  BugReportPage,
  BugReportStatusChange,
  BugReportSubmission,
  GetBugReportImageParams,
  ListAppBugReportsParams,
  ListOwnBugReportsParams
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The reports that the member filed, newest first
 */
export const listOwnBugReports = (
    params?: ListOwnBugReportsParams,
 options?: SecondParameter<typeof sendRequest<BugReportPage>>,) => {
      return sendRequest<BugReportPage>(
      {url: `/bugs`, method: 'GET',
        params
    },
      options);
    }
  /**
 * A replay returns the stored report. 409 `assignment_ended` when the report was written after the tester was dropped. A refused image is the field `images[N]`, counted from 0, with the code `too_many`, `image_too_large`, `image_too_many_pixels`, `image_unsupported_type` or `image_corrupt`.
 * @summary File a report about an app that the member tests
 */
export const createBugReport = (
    bugReportSubmission: BugReportSubmission,
 options?: SecondParameter<typeof sendRequest<BugReport>>,) => {const formData = new FormData();
formData.append(`id`, bugReportSubmission.id);
formData.append(`assignmentId`, bugReportSubmission.assignmentId);
formData.append(`type`, bugReportSubmission.type);
formData.append(`title`, bugReportSubmission.title);
formData.append(`steps`, bugReportSubmission.steps);
formData.append(`createdAt`, bugReportSubmission.createdAt);
if(bugReportSubmission.timeZone !== undefined) {
 formData.append(`timeZone`, bugReportSubmission.timeZone);
 }
if(bugReportSubmission.deviceModel !== undefined) {
 formData.append(`deviceModel`, bugReportSubmission.deviceModel);
 }
if(bugReportSubmission.androidVersion !== undefined) {
 formData.append(`androidVersion`, bugReportSubmission.androidVersion);
 }
if(bugReportSubmission.versionCode !== undefined) {
 formData.append(`versionCode`, bugReportSubmission.versionCode.toString())
 }
if(bugReportSubmission.images !== undefined) {
 bugReportSubmission.images.forEach(value => formData.append(`images`, value));
 }

      return sendRequest<BugReport>(
      {url: `/bugs`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  /**
 * @summary One report, for its reporter, the app's owner or a moderator
 */
export const getBugReport = (
    id: string,
 options?: SecondParameter<typeof sendRequest<BugReport>>,) => {
      return sendRequest<BugReport>(
      {url: `/bugs/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Record that the app's owner has read the report
 */
export const markBugReportRead = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bugs/${id}/read`, method: 'POST'
    },
      options);
    }
  /**
 * Repeating a change succeeds. 409 `report_status_not_allowed`.
 * @summary Move the report to one of its `allowedStatuses`
 */
export const changeBugReportStatus = (
    id: string,
    bugReportStatusChange: BugReportStatusChange,
 options?: SecondParameter<typeof sendRequest<BugReport>>,) => {
      return sendRequest<BugReport>(
      {url: `/bugs/${id}/status`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: bugReportStatusChange
    },
      options);
    }
  /**
 * @summary A screenshot, for the reporter, the app's owner or a moderator
 */
export const getBugReportImage = (
    id: string,
    index: number,
    params?: GetBugReportImageParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/bugs/${id}/images/${index}`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  /**
 * @summary The reports about the member's own app, newest first
 */
export const listAppBugReports = (
    id: string,
    params?: ListAppBugReportsParams,
 options?: SecondParameter<typeof sendRequest<BugReportPage>>,) => {
      return sendRequest<BugReportPage>(
      {url: `/apps/${id}/bugs`, method: 'GET',
        params
    },
      options);
    }
  export type ListOwnBugReportsResult = NonNullable<Awaited<ReturnType<typeof listOwnBugReports>>>
export type CreateBugReportResult = NonNullable<Awaited<ReturnType<typeof createBugReport>>>
export type GetBugReportResult = NonNullable<Awaited<ReturnType<typeof getBugReport>>>
export type MarkBugReportReadResult = NonNullable<Awaited<ReturnType<typeof markBugReportRead>>>
export type ChangeBugReportStatusResult = NonNullable<Awaited<ReturnType<typeof changeBugReportStatus>>>
export type GetBugReportImageResult = NonNullable<Awaited<ReturnType<typeof getBugReportImage>>>
export type ListAppBugReportsResult = NonNullable<Awaited<ReturnType<typeof listAppBugReports>>>
