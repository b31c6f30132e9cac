import { isAxiosError, type AxiosRequestConfig } from 'axios';

import * as generatedClient from '@/shared/api/generated/client';

export type ApiClient = typeof generatedClient;

type Operation = (...parameters: unknown[]) => Promise<unknown>;

function bindOperation(name: string, operation: Operation, options: AxiosRequestConfig): Operation {
  return async (...parameters) => {
    // The request options are the last parameter of every generated operation.
    const leadingParameters = Array.from(
      { length: operation.length - 1 },
      (_, index) => parameters[index],
    );
    try {
      return await operation(...leadingParameters, options);
    } catch (error) {
      if (isAxiosError(error)) error.message = `${name}: ${JSON.stringify(error.response?.data)}`;
      throw error;
    }
  };
}

/** The app's generated operations, sent to `baseURL` as one member. An error names the problem. */
export function createApiClient(baseURL: string, token: string): ApiClient {
  const options = { baseURL, proxy: false as const, headers: { Authorization: `Bearer ${token}` } };
  const entries = Object.entries(generatedClient).map(([name, value]) => [
    name,
    typeof value === 'function' ? bindOperation(name, value as Operation, options) : value,
  ]);
  return Object.fromEntries(entries) as ApiClient;
}
