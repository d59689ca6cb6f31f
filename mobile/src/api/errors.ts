import { i18n } from '@/i18n';

import type { ErrorCode, ErrorResponse } from './types';

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** The request field that caused the error, such as `name` or `matches.2`. */
  readonly field: string | null;

  constructor(status: number, { code, detail, field }: ErrorResponse) {
    super(`${status} ${code}: ${detail}`);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** No answer came from the server. The request may or may not have reached it. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Returns the Italian text for `error`. An ErrorCode without a translation fails the type check. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t('offline.connectionRequired');
  if (error instanceof ApiError && i18n.exists(`errors.${error.code}`)) {
    return i18n.t(`errors.${error.code}`);
  }
  return i18n.t('errors.unknown');
}
