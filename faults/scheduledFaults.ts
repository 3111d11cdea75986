/** The faults that occur on a schedule. Those of the network and the phones occur per operation. */
import { getInspectionStatus } from '../src/domain/status';
import { advanceAppClock } from './appRuntime';
import type { Cluster } from './Cluster';
import { clearDriveFaults, DRIVE_FAULTS, injectDriveFault } from './driveFaults';
import type { FaultCounter } from './FaultCounter';
import type { Phone } from './Phone';
import type { Random } from './Random';
import { destroyStoredPhotos, dropDatabaseConnections } from './serverFaults';
import type { Station } from './Station';
import { waitUntil } from './waitUntil';

/** Pacing by progress, not by time, gives a slow machine as many faults as a fast one. */
const PHOTOS_PER_FAULT = 3;
/** Longer than the phone keeps uploaded photos. */
const CLOCK_JUMP_MS = 8 * 24 * 60 * 60_000;

/** Injects every kind once per round, in random order, until injection is disabled. */
export async function injectScheduledFaults(
  cluster: Cluster,
  stations: Station[],
  faultCounter: FaultCounter,
  random: Random,
): Promise<void> {
  const pickStation = (): Station => random.pickItem(stations);
  /** An injector that returns no count has injected one fault. */
  const injectors: Record<string, () => Promise<number | void>> = {
    'server.sigkill': () => cluster.killApiServer(),
    'server.dropDatabaseConnection': () => dropDatabaseConnections(cluster),
    'server.lostPhoto': () => destroyStoredPhotos(cluster, random),
    'drive.expireTokens': () => pickStation().drives[0]!.expireTokens(),
    'drive.revokeTokens': () => pickStation().drives[0]!.revokeTokens(),
    'phone.clockJump': async () => advanceAppClock(CLOCK_JUMP_MS),
    'user.retry': () => retryFailedInspections(stations.flatMap(({ phones }) => phones)),
    // Only one station changes accounts, because an older version may then rightly stay behind.
    'user.changeDriveAccount': async () =>
      stations.at(-1)!.chooseNewDrive(random.pickItem(['yandex', 'google'])),
  };
  const steps = [
    ...Object.entries(injectors).map(([kind, injectFault]) => async () => {
      faultCounter.countFault(kind, (await injectFault()) ?? 1);
    }),
    ...DRIVE_FAULTS.map(
      (fault) => () => injectDriveFault(pickStation().drives[0]!, fault, faultCounter, random),
    ),
  ];

  let duePhotoCount = 0;
  while (faultCounter.isInjectionEnabled) {
    for (const runStep of random.shuffleItems(steps)) {
      duePhotoCount += PHOTOS_PER_FAULT;
      await waitUntil(
        () => countKeptPhotos(stations) >= duePhotoCount || !faultCounter.isInjectionEnabled,
        Infinity,
      );
      await runStep();
    }
  }
  for (const drive of stations.flatMap(({ drives }) => drives)) {
    await clearDriveFaults(drive, faultCounter);
  }
}

function countKeptPhotos(stations: Station[]): number {
  return stations.reduce((total, { ledger }) => total + ledger.keptPhotosBySha256.size, 0);
}

/** Returns the number of times that Retry was pressed. */
async function retryFailedInspections(phones: Phone[]): Promise<number> {
  const conditions = { hold: null, hasCloudLink: true };
  const retries = phones.flatMap((phone) =>
    [...phone.getInspections().values()]
      .filter((inspection) => getInspectionStatus(inspection, conditions) === 'error')
      .slice(0, 2)
      .map(({ id }) =>
        phone.performAction(async ({ editor, repository }) => {
          if (repository.getInspections().has(id)) await editor.retryInspection(id);
        }),
      ),
  );
  return (await Promise.all(retries)).length;
}
