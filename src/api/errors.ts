import { AxiosError } from 'axios';

import type { ErrorResponse } from './generated';

type ApiErrorKind = 'offline' | 'timeout' | 'unauthorized' | 'forbidden' | 'unknown';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    /** The `code` of the API's error body. Null when the response came from a proxy. */
    readonly code: string | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

const KIND_BY_STATUS: Record<number, ApiErrorKind> = { 401: 'unauthorized', 403: 'forbidden' };

export function toApiError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const { response } = error;
  if (!response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline', error.message);
  }
  return new ApiError(
    KIND_BY_STATUS[response.status] ?? 'unknown',
    response.data?.message ?? error.message,
    response.status,
    response.data?.code,
    Number(response.headers['retry-after']) || null,
  );
}

export function isForbidden(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'forbidden';
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** Reduces any error to the three failures that the UI tells apart. */
export function getFailureKind(error: unknown): 'offline' | 'timeout' | 'unknown' {
  const kind = error instanceof ApiError ? error.kind : 'unknown';
  return kind === 'offline' || kind === 'timeout' ? kind : 'unknown';
}
