import { ApiError, getErrorCode, type RequestErrorCode } from '../api/errors';
import type { Translation } from '.';

/** Returns the message for a failed request. `screenMessages` covers codes of the caller's routes. */
export function describeError(
  error: unknown,
  t: Translation,
  screenMessages: Partial<Record<RequestErrorCode, string>> = {},
): string {
  if (error instanceof ApiError && error.problem.retryAfterSeconds) {
    return t.common.rateLimited(t.format.duration(Math.ceil(error.problem.retryAfterSeconds / 60)));
  }
  return { ...t.errors, ...screenMessages }[getErrorCode(error)] ?? t.errors.internal;
}
