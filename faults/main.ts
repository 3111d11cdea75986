/**
 * The fault test: `npm run test:faults -- --seed N --inspections N`.
 *
 * Simulated phones run the app's services against two server processes and both fake drives while
 * faults are injected. Then the faults stop, and the drives are compared with what was kept.
 * The seed fixes the random choices but not the timing, so two runs with one seed still differ.
 */
import { parseArgs } from 'node:util';

import { buildDevServer } from '../dev/devServer';
import { prepareAppRuntime } from './appRuntime';
import { Cluster } from './Cluster';
import { Random } from './Random';
import { runScenario } from './scenario';
import { VIOLATION_KINDS } from './violations';

function parseInteger(optionName: string, text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${optionName} must be a positive integer, got "${text}"`);
}

/** Returns the exit code. */
async function runFaultTest(): Promise<number> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      inspections: { type: 'string', default: '24' },
    },
  });
  const random = new Random(`${parseInteger('seed', values.seed)}`);
  const inspectionCount = parseInteger('inspections', values.inspections);

  buildDevServer('debug');
  prepareAppRuntime();
  const cluster = await Cluster.start();
  const { faultCounter, violations } = await runScenario(cluster, random, inspectionCount);

  violations.forEach(({ kind, detail }) => console.log(`${kind}: ${detail}`));
  console.log(`faults: ${faultCounter.formatCounts()}`);
  const totals = VIOLATION_KINDS.map(
    (kind) => `${kind}=${violations.filter((violation) => violation.kind === kind).length}`,
  );
  console.log(totals.join(' '));
  return violations.length > 0 ? 1 : 0;
}

// Unlike a signal's default action, `process.exit` runs the handlers that clean up.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

void runFaultTest().then((exitCode) => process.exit(exitCode));
