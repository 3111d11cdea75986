import createClient, { type Client } from 'openapi-fetch';

import type { FileUpload, HeadlessDevice } from '../device/types';
import { ApiError, NetworkError, parseProblem } from './errors';
import type { paths } from './schema';
import type { Problem } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;
const NO_CONTENT = 204;
const UNAUTHORIZED = 401;

interface Credentials {
  getToken(): string | null;
  handleTokenRejected(problem: Problem): void;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** The longest wait without a response or upload progress. */
  timeoutMs?: number;
}

interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: { status: number };
}

interface RequestContext {
  headers: Record<string, string>;
  signal: AbortSignal;
  restartTimeout(): void;
}

/** Calls the server. Every method rejects only with an `ApiError` or a `NetworkError`. */
export class ApiClient {
  constructor(
    private readonly device: Pick<HeadlessDevice, 'apiUrl' | 'uploadFile'>,
    private readonly credentials: Credentials,
  ) {}

  /** Example: `api.request((client) => client.GET('/account'))`. */
  request<Data>(
    call: (client: Client<paths>) => Promise<HttpResult<Data>>,
    options?: RequestOptions,
  ): Promise<Data> {
    const baseUrl = this.device.apiUrl;
    return this.sendRequest(
      ({ headers, signal }) => call(createClient<paths>({ baseUrl, headers, signal })),
      options,
    );
  }

  /** Posts a stored JPEG to `route`, which answers 204. */
  uploadJpeg(
    route: string,
    upload: Pick<FileUpload, 'path' | 'offset' | 'onProgress'>,
    options?: RequestOptions,
  ): Promise<void> {
    return this.sendRequest(async ({ headers, signal, restartTimeout }) => {
      const response = await this.device.uploadFile({
        ...upload,
        url: this.device.apiUrl + route,
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        signal,
        onProgress: (sentByteCount) => {
          restartTimeout();
          upload.onProgress(sentByteCount);
        },
      });
      return { response, error: response.body.startsWith('{') ? JSON.parse(response.body) : null };
    }, options);
  }

  /** Returns what an image view needs in order to load `route`. */
  getImageSource(route: string): { uri: string; headers: Record<string, string> } {
    return { uri: this.device.apiUrl + route, headers: this.getHeaders() };
  }

  private getHeaders(): Record<string, string> {
    const token = this.credentials.getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  private async sendRequest<Data>(
    send: (context: RequestContext) => Promise<HttpResult<Data>>,
    options: RequestOptions = {},
  ): Promise<Data> {
    const token = this.credentials.getToken();
    const headers = this.getHeaders();
    const { data, error, response } = await runWithTimeout(
      (context) => send({ ...context, headers }),
      options,
    );
    if (response.status >= 400) {
      const problem = parseProblem(response.status, error);
      const isCurrentToken = token !== null && token === this.credentials.getToken();
      if (problem.status === UNAUTHORIZED && problem.code !== 'internal' && isCurrentToken) {
        this.credentials.handleTokenRejected(problem);
      }
      throw new ApiError(problem);
    }
    // A captive portal answers 200 or a redirect, without the expected body.
    if (data === undefined && response.status !== NO_CONTENT) throw new NetworkError('unreachable');
    return data as Data;
  }
}

/** Settles at the timeout or abort even when the transport ignores its signal. */
function runWithTimeout<Result>(
  send: (context: Omit<RequestContext, 'headers'>) => Promise<Result>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const abortRequest = (code: NetworkError['code']): void => {
      reject(new NetworkError(code));
      controller.abort();
    };
    const restartTimeout = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abortRequest('timeout'), timeoutMs);
    };
    const handleAbort = (): void => abortRequest('unreachable');

    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    restartTimeout();
    send({ signal: controller.signal, restartTimeout })
      .then(resolve, (cause: unknown) => reject(new NetworkError('unreachable', { cause })))
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
      });
  });
}
