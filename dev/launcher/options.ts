import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { DevServerUrls } from '../logins';

const MIN_PORT = 1024;
const MAX_PORT = 65_533;

export interface LaunchOptions extends DevServerUrls {
  /** The preview's port. The API and the fakes use the next two. */
  port: number;
  previewUrl: string;
  /** The address at which a phone reaches this computer; null without `--lan`. */
  lanHost: string | null;
  databaseUrl: string;
  dataDirectory: string;
}

export function parseLaunchOptions(): LaunchOptions {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT) {
    throw new Error(`--port is "${values.port}", expected ${MIN_PORT} to ${MAX_PORT}`);
  }
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgres:///');
  const databaseName = databaseUrl.pathname.slice(1) || 'rakurs_dev';
  databaseUrl.pathname = `/${databaseName}`;
  return {
    port,
    previewUrl: `http://127.0.0.1:${port}`,
    apiUrl: `http://127.0.0.1:${port + 1}`,
    fakesUrl: `http://127.0.0.1:${port + 2}`,
    lanHost: values.lan ? findLanHost() : null,
    databaseUrl: databaseUrl.href,
    // The server deletes photos that its database does not know, so each database has its own.
    dataDirectory: path.resolve('.data/dev', databaseName),
  };
}

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new Error('--lan needs a network interface with an IPv4 address');
  return host;
}
