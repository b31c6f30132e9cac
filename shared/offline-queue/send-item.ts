import { HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';

import {
  createBugReport,
  getProblem,
  isSuspendedError,
  recordInstallChecks,
  recordSession,
  tickFeature,
  untickFeature,
  UPLOAD_TIMEOUT_MS,
  type LiveTopic,
} from '@/shared/api';
import { formatAuthorization } from '@/shared/api/configure-http-client';
import type { FileStorage, LocalImage } from '@/shared/services';

import type { BugReportFields, FeatureTickChange, QueueItem, Refusal } from './queue-item';

const RETRIABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** The query key prefixes whose data `item` changes once it is sent. */
export function listOutdatedTopics(item: QueueItem): LiveTopic[] {
  switch (item.kind) {
    case 'session':
      return ['assignments', 'me', 'credits', 'apps'];
    case 'installCheck':
      return item.body.results.every(({ installed }) => installed) ? [] : ['assignments'];
    case 'bugReport':
      return ['reports', 'assignments', 'me'];
    case 'featureTick':
      return ['assignments'];
  }
}

async function uploadBugReport(
  fields: BugReportFields,
  images: LocalImage[],
  fileStorage: FileStorage,
  options: AxiosRequestConfig,
) {
  const parts = await Promise.all(images.map(fileStorage.createUploadPart));
  // A missing file would fail like a lost connection, forever, so the report goes without it.
  const existingParts = parts.filter((part) => part !== null);
  return createBugReport(
    { ...fields, images: existingParts },
    { ...options, timeout: UPLOAD_TIMEOUT_MS },
  );
}

function sendFeatureTick(change: FeatureTickChange, options: AxiosRequestConfig) {
  const { assignmentId, featureId, isTicked, note, changedAt } = change;
  return isTicked
    ? tickFeature(assignmentId, featureId, { note }, { changedAt }, options)
    : untickFeature(assignmentId, featureId, { changedAt }, options);
}

/** Sends `item` with `token`, whoever is signed in by the time the request starts. */
export function sendItem(item: QueueItem, token: string, fileStorage: FileStorage) {
  const options = { headers: { Authorization: formatAuthorization(token) } };
  switch (item.kind) {
    case 'session':
      return recordSession(item.body, options);
    case 'installCheck':
      return recordInstallChecks(item.body, options);
    case 'bugReport':
      return uploadBugReport(item.body, item.images, fileStorage, options);
    case 'featureTick':
      return sendFeatureTick(item.body, options);
  }
}

/** Returns undefined unless the server refused the item itself, so that a resend cannot help. */
export function getRefusal(error: unknown): Refusal | undefined {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined || status >= HttpStatusCode.InternalServerError) return undefined;
  if (RETRIABLE_CLIENT_STATUSES.includes(status) || isSuspendedError(error)) return undefined;
  // A proxy's response, such as its own 413, has no problem body.
  const problem = getProblem(error);
  return { code: problem?.code ?? `http_${status}`, errors: problem?.errors };
}
