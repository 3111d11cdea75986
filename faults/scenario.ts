import { setTimeout as sleep } from 'node:timers/promises';

import type { Cluster } from './Cluster';
import { MAX_DRIVE_DELAY_MS } from './driveFaults';
import { Expert } from './Expert';
import { FaultCounter } from './FaultCounter';
import type { Random } from './Random';
import { injectScheduledFaults } from './scheduledFaults';
import { skipDeliveryBackoffs } from './serverFaults';
import { Station } from './Station';
import { checkCompletion, checkDrives } from './verification';
import type { Violation } from './violations';

/** One for each provider, and one that changes accounts. */
const MIN_STATION_COUNT = 3;
const INSPECTIONS_PER_STATION = 80;
const POLL_INTERVAL_MS = 1000;
/** Recovery ends when no inspection has finished for this long. */
const RECOVERY_TIMEOUT_MS = 60_000;

export async function runScenario(
  cluster: Cluster,
  random: Random,
  inspectionCount: number,
): Promise<{ faultCounter: FaultCounter; violations: Violation[] }> {
  const faultCounter = new FaultCounter();
  const stations = Array.from(
    { length: Math.max(MIN_STATION_COUNT, inspectionCount / INSPECTIONS_PER_STATION) },
    (_, index) => new Station(`station-${index}`, cluster, faultCounter, random),
  );
  for (const [index, station] of stations.entries()) {
    await station.register(index % 2 === 0 ? 'yandex' : 'google');
  }
  // The phones' clocks run far ahead of the server's.
  await cluster.executeSql("UPDATE stations SET paid_until = now() + interval '100 years'");
  void skipDeliveryBackoffs(cluster);
  void keepDrivesLinked(stations);

  console.log(`Running ${inspectionCount} inspections at ${stations.length} stations`);
  faultCounter.isInjectionEnabled = true;
  await Promise.all([
    injectScheduledFaults(cluster, stations, faultCounter, random.createChild('schedule')),
    runWorkload(stations, inspectionCount, faultCounter, random.createChild('workload')).then(
      () => (faultCounter.isInjectionEnabled = false),
    ),
  ]);

  const unfinishedCount = (await listStuckInspections(cluster, stations)).length;
  console.log(`The faults have stopped, with ${unfinishedCount} inspections unfinished`);
  // A delayed write could still overwrite a file.
  await sleep(MAX_DRIVE_DELAY_MS);
  const stuckInspections = await waitForRecovery(cluster, stations);
  const checks = stations.flatMap((station) => [checkDrives(station), ...station.deletionChecks]);
  return { faultCounter, violations: [...(await Promise.all(checks)).flat(), ...stuckInspections] };
}

async function runWorkload(
  stations: Station[],
  inspectionCount: number,
  faultCounter: FaultCounter,
  random: Random,
): Promise<void> {
  const experts = stations.flatMap((station) =>
    station.phones.map((phone) => new Expert(station, phone, faultCounter, random)),
  );
  const plates = Array.from(
    { length: inspectionCount },
    (_, index) => `А${100 + (index % 900)}ВС ${10 + Math.floor(index / 900)}`,
  );
  await Promise.all(
    experts.map((expert, expertIndex) =>
      expert.inspectVehicles(plates.filter((_, index) => index % experts.length === expertIndex)),
    ),
  );
}

/** Relinking is the only thing that a person must do, so nobody presses Retry during recovery. */
async function keepDrivesLinked(stations: Station[]): Promise<never> {
  for (;;) {
    await sleep(POLL_INTERVAL_MS);
    // A fault can make a relink fail, and the administrator then tries again.
    await Promise.allSettled(stations.map((station) => station.linkDriveIfNeeded()));
  }
}

async function waitForRecovery(cluster: Cluster, stations: Station[]): Promise<Violation[]> {
  let minStuckCount = Infinity;
  let deadline = Infinity;
  for (;;) {
    const violations = await listStuckInspections(cluster, stations);
    if (violations.length < minStuckCount) {
      minStuckCount = violations.length;
      deadline = performance.now() + RECOVERY_TIMEOUT_MS;
    }
    if (violations.length === 0 || performance.now() > deadline) return violations;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function listStuckInspections(cluster: Cluster, stations: Station[]): Promise<Violation[]> {
  const jobInspectionIds = await cluster.executeSql('SELECT inspection_id FROM delivery_jobs');
  return stations.flatMap((station) => checkCompletion(station, jobInspectionIds));
}
