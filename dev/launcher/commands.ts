import type { ConcurrentlyCommandInput } from 'concurrently';

import type { LaunchOptions } from './options';

export const DEV_SERVER_COMMAND = 'cargo run --package rakurs-dev --';

export function buildServerCommand(options: LaunchOptions): ConcurrentlyCommandInput {
  const { port, lanHost, databaseUrl, dataDirectory } = options;
  const lanVariables = lanHost && {
    PUBLIC_HOST: lanHost,
    // Expo Go does not own the app's URL scheme. A development build needs rakurs://cloud-callback.
    APP_REDIRECT_URL: process.env.APP_REDIRECT_URL ?? `exp://${lanHost}:${port}/--/cloud-callback`,
  };
  return {
    name: 'server',
    cwd: 'server',
    command: `${DEV_SERVER_COMMAND} --port ${port + 1} --host ${lanHost ? '0.0.0.0' : '127.0.0.1'}`,
    env: { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory, ...lanVariables },
  };
}

export function buildAppCommand({ port, lanHost }: LaunchOptions): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start dev --port ${port} ${lanHost ? '--lan' : '--localhost'}`,
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? '127.0.0.1',
      // Expo's mDNS advertisement listens on every interface.
      ...(!lanHost && { EXPO_UNSTABLE_BONJOUR: '0' }),
      // These two make the start independent of the internet.
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo writes a second tsconfig.json into dev/.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  };
}
