import { act, renderRouter } from 'expo-router/testing-library';

import type { Account } from '../api/types';
import { AppContext } from '../contexts/AppContext';
import { Services } from '../services/Services';
import { buildAccount } from './accounts';
import { type Routes, stubServer } from './stubServer';
import { createTestDevice } from './testDevice';

interface RenderOptions {
  url?: string;
  /** Null starts signed out. */
  account?: Account | null;
  routes?: Routes;
  device?: ReturnType<typeof createTestDevice>;
}

/** Renders the real routes and services in English, with fake timers, against a stubbed server. */
export async function renderApp({
  url = '/',
  account = buildAccount(),
  routes = {},
  device = createTestDevice(),
}: RenderOptions = {}) {
  const requestLog = stubServer(routes);
  const dependencies = { device, services: new Services(device) };
  if (account) await dependencies.services.session.signIn('test-token', account);
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppContext value={dependencies}>{children}</AppContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { ...dependencies, router, requestLog };
}
