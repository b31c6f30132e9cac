import { HttpStatusCode, isAxiosError, isCancel } from 'axios';

import type { Problem } from './generated/client';

/** Returns the server's problem, or undefined when `error` does not carry one. */
export function getProblem(error: unknown): Problem | undefined {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return undefined;
  const body = error.response?.data;
  return typeof body?.code === 'string' ? (body as Problem) : undefined;
}

/** True after a network failure, a timeout or a 5xx response. The app treats all three as offline. */
export function isUnreachableError(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error)) return false;
  return !error.response || error.response.status >= HttpStatusCode.InternalServerError;
}

export function isNotFoundError(error: unknown): boolean {
  return getProblem(error)?.status === HttpStatusCode.NotFound;
}

export function isSuspendedError(error: unknown): boolean {
  return getProblem(error)?.code === 'member_suspended';
}

/** Returns the `Retry-After` of a 429 response, or undefined for any other error. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.TooManyRequests) {
    return undefined;
  }
  const seconds = Number(error.response.headers['retry-after']);
  return seconds > 0 ? seconds : undefined;
}
