import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../src/api/schema';
import type { Account } from '../src/api/types';

export interface DevServerUrls {
  apiUrl: string;
  fakesUrl: string;
}

export interface Login {
  token: string;
  account: Account;
  /** Calls the API as this user, and throws for an error status. */
  client: Client<paths>;
}

type StationDetails = paths['/stations']['post']['requestBody']['content']['application/json'];

const DEFAULT_STATION: StationDetails = {
  name: 'ПТО «Северный»',
  registryNo: '04512',
  lat: 55.879412,
  lon: 37.545108,
  timeZone: 'Europe/Moscow',
};

function createThrowingClient(baseUrl: string, token?: string): Client<paths> {
  const client = createClient<paths>({
    baseUrl,
    headers: { Authorization: token && `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok)
        throw new Error(`${request.method} ${request.url}: ${await response.text()}`);
    },
  });
  return client;
}

export async function readSignInCode({ fakesUrl }: DevServerUrls, email: string): Promise<string> {
  const response = await fetch(
    `${fakesUrl}/mail/latest?${new URLSearchParams({ recipient: email })}`,
  );
  const { subject } = await response.json();
  return subject.match(/\d{6}/)[0];
}

/** Signs in the ordinary way, with the code from the development mailbox. */
export async function signIn(
  urls: DevServerUrls,
  email = `user-${crypto.randomUUID().slice(0, 8)}@example.com`,
): Promise<Login> {
  const anonymous = createThrowingClient(urls.apiUrl);
  await anonymous.POST('/auth/code', { body: { email, language: 'en' } });
  const { data } = await anonymous.POST('/auth/verify', {
    body: { email, code: await readSignInCode(urls, email) },
  });
  return { ...data!, client: createThrowingClient(urls.apiUrl, data!.token) };
}

export async function createStation(
  login: Login,
  details: Partial<StationDetails> = {},
): Promise<Login> {
  const { data } = await login.client.POST('/stations', {
    body: { ...DEFAULT_STATION, ...details },
  });
  return { ...login, account: data! };
}

export async function joinStation(login: Login, administrator: Login): Promise<Login> {
  const inviteCode = administrator.account.station!.inviteCode!;
  const { data } = await login.client.POST('/stations/join', { body: { inviteCode } });
  return { ...login, account: data! };
}
