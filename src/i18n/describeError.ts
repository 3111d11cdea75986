import { getErrorCode, type RequestErrorCode } from '../api/errors';
import type { Translation } from '.';

/** Returns the message for a failed request. `screenMessages` covers codes of the caller's routes. */
export function describeError(
  error: unknown,
  t: Translation,
  screenMessages: Partial<Record<RequestErrorCode, string>> = {},
): string {
  return { ...t.errors, ...screenMessages }[getErrorCode(error)] ?? t.errors.internal;
}
