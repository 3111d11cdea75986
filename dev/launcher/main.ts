import { concurrently } from 'concurrently';

import { buildAppCommand, buildServerCommand } from './commands';
import { type LaunchOptions, parseLaunchOptions } from './options';
import { assertPortsAreFree, assertPostgresResponds } from './preconditions';
import { buildPreviewBundle, fetchWhenReady } from './readiness';
import { formatSummary } from './summary';

async function reportWhenReady(options: LaunchOptions): Promise<void> {
  await Promise.all([
    fetchWhenReady(`${options.apiUrl}/ready`),
    buildPreviewBundle(options.previewUrl),
  ]);
  console.log(formatSummary(options));
}

async function runCommands(): Promise<void> {
  const options = parseLaunchOptions();
  assertPostgresResponds(options.databaseUrl);
  await assertPortsAreFree(options.port);
  const { result } = concurrently([buildServerCommand(options), buildAppCommand(options)], {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['magenta', 'cyan'],
  });
  reportWhenReady(options).catch(console.error);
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
