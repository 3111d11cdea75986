import type { ErrorCode, Problem } from './types';

/** The server, or a proxy in front of it, refused the request. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
  }
}

/** No usable response arrived, so the server may or may not have applied the request. */
export class NetworkError extends Error {
  constructor(
    readonly code: 'unreachable' | 'timeout',
    options?: ErrorOptions,
  ) {
    super(`Request failed: ${code}`, options);
  }
}

export type RequestErrorCode = ErrorCode | NetworkError['code'];

export function getErrorCode(error: unknown): RequestErrorCode {
  if (error instanceof ApiError) return error.problem.code;
  return error instanceof NetworkError ? error.code : 'internal';
}

/** Reads an error response. A proxy's error page has no `code`, and counts as `internal`. */
export function parseProblem(status: number, body: unknown): Problem {
  const isProblem = typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
  return isProblem
    ? (body as Problem)
    : { code: 'internal', status, detail: 'body is not a problem document' };
}
