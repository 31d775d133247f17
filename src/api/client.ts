import { type AxiosAdapter, type AxiosError } from 'axios';

import { endSession, getSession } from '@/store/auth';

import { toApiError } from './errors';
import type { ErrorResponse } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConfig {
  /** Has no trailing slash. */
  baseUrl: string;
  /** Replaces axios's HTTP transport. */
  adapter?: AxiosAdapter;
}

client.instance.interceptors.response.use(undefined, (error: AxiosError<ErrorResponse>) => {
  const apiError = toApiError(error);
  // A late 401 for an earlier session must not end the current one.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getSession()?.token}`;
  if (apiError.kind === 'unauthorized' && usedCurrentToken) {
    endSession();
  }
  throw apiError;
});

export function configureApi({ baseUrl, adapter }: ApiConfig): void {
  client.setConfig({
    baseURL: baseUrl,
    adapter,
    auth: () => getSession()?.token,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
