import type { CloudProvider } from '../src/api/types';
import type { DevServerUrls, Login } from './logins';

export interface FakeDriveAccount {
  /** Calls the control API that server/dev/src/fakes/drive/mod.rs documents; throws for an error status. */
  sendControlRequest(method: string, route: string, body?: unknown): Promise<Response>;
}

/** Links the administrator's station to a fake drive account, without a browser. */
export async function linkFakeDrive(
  { fakesUrl }: DevServerUrls,
  { client }: Login,
  provider: CloudProvider,
  accountName = `station-${crypto.randomUUID().slice(0, 6)}`,
): Promise<FakeDriveAccount> {
  const accountUrl = `${fakesUrl}/${provider}/control/accounts/${encodeURIComponent(accountName)}`;
  const account: FakeDriveAccount = {
    async sendControlRequest(method, route, body) {
      const headers = { 'Content-Type': 'application/json' };
      const response = await fetch(accountUrl + route, {
        method,
        headers,
        body: JSON.stringify(body),
      });
      if (!response.ok)
        throw new Error(`${method} ${response.url}: ${response.status} ${await response.text()}`);
      return response;
    },
  };
  const { data: authorization } = await client.POST('/cloud/authorizations', {
    body: { provider },
  });
  const consent = await account.sendControlRequest('POST', '/consent', authorization);
  const redirect = await fetch((await consent.json()).callbackUrl, { redirect: 'manual' });
  const { searchParams } = new URL(redirect.headers.get('Location')!);
  await client.POST('/cloud/link', {
    body: { completionCode: searchParams.get('completionCode')! },
  });
  return account;
}
