import { concurrently } from 'concurrently';

import { buildAppCommand, buildServerCommand } from './commands';
import { type LaunchOptions, parseLaunchOptions } from './options';
import { assertPortsAreFree, assertPostgresResponds } from './preconditions';
import { buildPreviewBundle, fetchWhenReady } from './readiness';
import { seedDemoStation } from './seedDemoStation';
import { formatSummary } from './summary';

async function reportWhenReady(options: LaunchOptions): Promise<void> {
  const seeding = fetchWhenReady(`${options.apiUrl}/ready`).then(() => seedDemoStation(options));
  // Expo prints a bundling error itself.
  const [seedingResult] = await Promise.allSettled([
    seeding,
    buildPreviewBundle(options.previewUrl),
  ]);
  console.log(formatSummary(options, seedingResult));
}

async function runCommands(): Promise<void> {
  const options = parseLaunchOptions();
  assertPostgresResponds(options.databaseUrl);
  await assertPortsAreFree(options.port);
  const { result } = concurrently([buildServerCommand(options), buildAppCommand(options)], {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['magenta', 'cyan'],
  });
  void reportWhenReady(options);
  // A failed command has printed its own error.
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

runCommands().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
