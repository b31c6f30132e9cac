import axios, { type AxiosRequestConfig } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** For a request with images: an axios timeout covers the whole upload. */
export const UPLOAD_TIMEOUT_MS = 120_000;

/** The one axios instance. `configureHttpClient` gives it its address and interceptors. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Called by every generated operation. Resolves to the response body. */
export async function sendRequest<T>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<T> {
  const response = await httpClient.request<T>({
    ...request,
    ...overrides,
    headers: { ...request.headers, ...overrides?.headers },
  });
  return response.data;
}
