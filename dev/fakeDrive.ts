import type { CloudProvider } from '../src/api/types';
import type { DevServerUrls, Login } from './logins';

export interface DriveFile {
  /** Starts at the station's root directory. */
  path: string;
  byteCount: number;
  sha256: string;
  writeCount: number;
  storedAt: string;
}

export interface DriveFault {
  kind:
    | 'unauthorized'
    | 'scopeMissing'
    | 'accountUnsupported'
    | 'full'
    | 'uploadLimit'
    | 'rateLimit'
    | 'locked'
    | 'serverError'
    | 'notFound'
    | 'badRequest'
    | 'stall'
    | 'dropResponse'
    | 'delayedCommit'
    | 'truncate';
  /** Without it, the fault lasts until `clearFaults`. */
  count?: number;
  pathContains?: string;
  operation?:
    | 'issueToken'
    | 'readMetadata'
    | 'createDirectory'
    | 'createUploadLink'
    | 'upload'
    | 'pollUpload'
    | 'download';
  delayMs?: number;
}

interface DriveSettings {
  latencyMs?: number;
  quotaBytes?: number;
  writesPerSecond?: number;
  searchLagMs?: number;
  hasEmptyFirstPage?: boolean;
  keepsRotatedRefreshToken?: boolean;
}

interface DriveCounts {
  requestCount: number;
  uploadCount: number;
  refreshCount: number;
}

/** One account of a fake drive. server/dev/src/fakes/drive/mod.rs documents its control API. */
export class FakeDriveAccount {
  constructor(
    private readonly urls: Pick<DevServerUrls, 'fakesUrl'>,
    readonly provider: CloudProvider,
    readonly name = `station-${crypto.randomUUID().slice(0, 6)}`,
  ) {}

  /** Links or relinks the administrator's station to this account, without a browser. */
  async linkStation({ client }: Login): Promise<this> {
    const { provider } = this;
    const authorization = await client.POST('/cloud/authorizations', { body: { provider } });
    const consent = await this.sendRequest('POST', '/consent', authorization.data);
    const redirect = await fetch((await consent.json()).callbackUrl, { redirect: 'manual' });
    const { searchParams } = new URL(redirect.headers.get('Location')!);
    const completionCode = searchParams.get('completionCode')!;
    await client.POST('/cloud/link', { body: { completionCode } });
    return this;
  }

  async listFiles(): Promise<DriveFile[]> {
    return (await this.sendRequest('GET', '/files')).json();
  }

  async readFile(path: string): Promise<Uint8Array> {
    const response = await this.sendRequest('GET', `/file?${new URLSearchParams({ path })}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  async injectFault(fault: DriveFault): Promise<void> {
    await this.sendRequest('POST', '/faults', fault);
  }

  /** Each `count` is the number of requests that the fault has yet to affect. */
  async listFaults(): Promise<DriveFault[]> {
    return (await this.sendRequest('GET', '/faults')).json();
  }

  async clearFaults(): Promise<void> {
    await this.sendRequest('DELETE', '/faults');
  }

  async pauseRequests(): Promise<void> {
    await this.sendRequest('POST', '/pause');
  }

  async resumeRequests(): Promise<void> {
    await this.sendRequest('POST', '/resume');
  }

  async expireTokens(): Promise<void> {
    await this.sendRequest('POST', '/expire-tokens');
  }

  async revokeTokens(): Promise<void> {
    await this.sendRequest('POST', '/revoke-tokens');
  }

  /** An omitted setting returns to its default. */
  async replaceSettings(settings: DriveSettings): Promise<void> {
    await this.sendRequest('PUT', '/settings', settings);
  }

  async getCounts(): Promise<DriveCounts> {
    return (await this.sendRequest('GET', '/counts')).json();
  }

  async resetCounts(): Promise<void> {
    await this.sendRequest('DELETE', '/counts');
  }

  private async sendRequest(method: string, route: string, body?: unknown): Promise<Response> {
    const accountPath = `${this.provider}/control/accounts/${encodeURIComponent(this.name)}`;
    const response = await fetch(`${this.urls.fakesUrl}/${accountPath}${route}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.ok) return response;
    throw new Error(`${method} ${response.url}: ${response.status} ${await response.text()}`);
  }
}
