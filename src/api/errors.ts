import { i18n } from '../i18n';

import type { ErrorCode, FieldError, Problem } from './types';

/** A failed API request. `status` is 0 and `code` is `offline` when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | 'offline';
  /** The server's explanation. */
  readonly detail: string;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds?: number;

  /** `problem` is empty for an error response from a proxy. */
  constructor(
    readonly status: number,
    problem: Partial<Problem> = {},
  ) {
    const code = status === 0 ? 'offline' : (problem.code ?? 'internal');
    super(`API request failed: status=${status} code=${code}`);
    this.code = code;
    this.detail = problem.detail ?? '';
    this.fieldErrors = problem.errors ?? [];
    this.retryAfterSeconds = problem.retryAfterSeconds;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Reports a network failure or a timeout. */
export function isOfflineError(error: unknown): boolean {
  return hasStatus(error, 0);
}

/** Reports a failure that the same request may not meet again: offline, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && ([0, 429].includes(error.status) || error.status >= 500);
}

const MESSAGE_KEYS = {
  0: 'errors.offline',
  400: 'errors.invalidRequest',
  401: 'errors.signedOut',
  403: 'errors.forbidden',
  404: 'errors.notFound',
  409: 'errors.conflict',
  413: 'errors.tooLarge',
  429: 'errors.rateLimited',
  502: 'errors.unavailable',
  503: 'errors.unavailable',
  504: 'errors.unavailable',
} as const;

/** Returns the text to show the user for any failure. */
export function getErrorMessage(error: unknown): string {
  const entry = Object.entries(MESSAGE_KEYS).find(([status]) => hasStatus(error, Number(status)));
  return i18n.t(entry?.[1] ?? 'errors.unexpected');
}
