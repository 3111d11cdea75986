import type { Schemas } from '../api/types';
import { buildAccount } from './accounts';
import { renderApp } from './renderApp';
import { createProblemResponse, type Routes } from './stubServer';

type CloudLink = Schemas['CloudLink'];

export function buildCloudSettings(link: Partial<CloudLink> | null): Schemas['CloudSettings'] {
  return {
    offeredProviders: ['yandex', 'google'],
    rootDirectory: 'Inspections',
    link: link && {
      provider: 'yandex',
      state: 'linked',
      accountLabel: 'station-login',
      rootLocation: { path: 'Apps/Rakurs/Inspections', webUrl: 'https://disk.example/root' },
      space: { usedBytes: 2 * 1024 ** 3, totalBytes: 5 * 1024 ** 3 },
      ...link,
    },
  };
}

/** Opens the Cloud link screen. Only the completion code `valid-code` links a drive. */
export async function renderCloudLink({
  link = null,
  url = '/cloud-link',
  routes: routeOverrides,
}: { link?: Partial<CloudLink> | null; url?: string; routes?: Routes } = {}) {
  let settings = buildCloudSettings(link);
  const routes: Routes = {
    'GET /cloud': () => settings,
    'POST /cloud/authorizations': async (request) => ({
      authorizationUrl: `https://consent.example/${(await request.json()).provider}`,
    }),
    'POST /cloud/link': async (request) => {
      const { completionCode } = await request.json();
      if (completionCode !== 'valid-code')
        return createProblemResponse(400, 'cloudAuthorizationExpired');
      settings = buildCloudSettings({});
      return settings;
    },
    'PUT /cloud/root-directory': async (request) => {
      settings = { ...settings, ...(await request.json()) };
      return settings;
    },
    ...routeOverrides,
  };
  const account = buildAccount({ station: link ? {} : { cloudProvider: null, cloudState: null } });
  return { ...(await renderApp({ url, account, routes })), routes };
}
