import { getDatabaseUrl } from '../../dev/databaseUrl';

/** The preview's port. The API and the fakes use the next two. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8181);

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export const SERVER_URLS = {
  apiUrl: `http://127.0.0.1:${APP_PORT + 1}`,
  fakesUrl: `http://127.0.0.1:${APP_PORT + 2}`,
};

export const DATABASE_URL = getDatabaseUrl(`rakurs_e2e_${APP_PORT}`);
