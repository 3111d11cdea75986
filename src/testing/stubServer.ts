import type { ErrorCode } from '../api/types';

/** Returns a JSON body, a `Response`, or nothing for 204. */
type RouteHandler = (request: Request) => unknown;

/** Keys look like `POST /auth/code`; `*` matches one path segment. */
export type Routes = Record<string, RouteHandler>;

/**
 * Answers `fetch` from `routes`, which a test may change later. A request that matches no route
 * fails like an unreachable server. Returns the log of requests, in the format of the keys.
 */
export function stubServer(routes: Routes): string[] {
  const requestLog: string[] = [];
  globalThis.fetch = async (input, init) => {
    const request = new Request(input as RequestInfo, init);
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    requestLog.push(requestLine);
    const key = Object.keys(routes).find((route) =>
      new RegExp(`^${route.replaceAll('*', '[^/]+')}$`).test(requestLine),
    );
    if (!key) throw new TypeError(`No route for ${requestLine}`);
    const result = await routes[key]!(request);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  };
  return requestLog;
}

export function createProblemResponse(status: number, code: ErrorCode, extensions = {}) {
  return Response.json({ status, code, detail: code, ...extensions }, { status });
}
