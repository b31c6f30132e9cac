import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one axios instance. `configureHttpClient` gives it its address and interceptors. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Called by every generated operation. Resolves to the response body. */
export async function sendRequest<T>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<T> {
  const response = await httpClient.request<T>({ ...request, ...overrides });
  return response.data;
}
