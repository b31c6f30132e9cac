import { HttpStatusCode, isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { AppState } from 'react-native';

import { httpClient, REQUEST_TIMEOUT_MS } from './http-client';
import { isSuspendedError, isUnreachableError } from './problem';

interface HttpClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  getToken(): string | undefined;
  onServerTime(serverTime: Date): void;
  onReachability(isReachable: boolean): void;
  /** Called when the server refuses the token that `getToken` returns now. */
  onUnauthorized(): void;
  onSuspended(): void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** Replaces any earlier configuration of `httpClient`. */
export function configureHttpClient(options: HttpClientOptions): void {
  httpClient.defaults.baseURL = options.baseUrl;
  httpClient.defaults.adapter = options.adapter;
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();

  function getAuthorization() {
    const token = options.getToken();
    return token && formatAuthorization(token);
  }

  /** Keyed by a request's configuration, which its response refers to. */
  const startTimesMs = new WeakMap<object, number>();

  function readServerTime(response: AxiosResponse) {
    // After a long upload, or a response that waited while Android had frozen the app, the header
    // is outdated and would set the clock back.
    const durationMs = Date.now() - (startTimesMs.get(response.config) ?? 0);
    if (durationMs > REQUEST_TIMEOUT_MS) return;
    const serverTime = new Date(response.headers['x-server-time']);
    if (!Number.isNaN(serverTime.getTime())) options.onServerTime(serverTime);
  }

  function inspectErrorResponse(response: AxiosResponse) {
    readServerTime(response);
    // A late 401 for an earlier auth session must not end the current one.
    const sentAuthorization = response.config.headers.Authorization;
    const isCurrentToken = Boolean(sentAuthorization) && sentAuthorization === getAuthorization();
    if (response.status === HttpStatusCode.Unauthorized && isCurrentToken) options.onUnauthorized();
    options.onReachability(response.status < HttpStatusCode.InternalServerError);
  }

  httpClient.interceptors.request.use((request) => {
    // The offline queue sets its own header, which names the member that owns the item.
    request.headers.Authorization ??= getAuthorization();
    if (AppState.currentState === 'background') request.headers['X-Background'] = 'true';
    startTimesMs.set(request, Date.now());
    return request;
  });

  httpClient.interceptors.response.use(
    (response) => {
      readServerTime(response);
      options.onReachability(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response) inspectErrorResponse(error.response);
      else if (isUnreachableError(error)) options.onReachability(false);
      if (isSuspendedError(error)) options.onSuspended();
      throw error;
    },
  );
}
