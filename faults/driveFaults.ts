import type { DriveFault, FakeDriveAccount } from '../dev/fakeDrive';
import type { FaultCounter } from './FaultCounter';
import type { Random } from './Random';

/** Beyond the server's drive timeout, and within the period for which it expects late writes. */
export const MAX_DRIVE_DELAY_MS = 7000;

/** With the greatest number of requests that one injection affects. */
export const DRIVE_FAULTS: (DriveFault & { count: number })[] = [
  { kind: 'unauthorized', count: 2 },
  { kind: 'scopeMissing', count: 1 },
  { kind: 'accountUnsupported', count: 1 },
  { kind: 'full', count: 4 },
  { kind: 'uploadLimit', count: 4 },
  { kind: 'rateLimit', count: 10 },
  { kind: 'locked', count: 10 },
  { kind: 'serverError', count: 10 },
  { kind: 'notFound', count: 2 },
  { kind: 'badRequest', count: 2 },
  { kind: 'stall', count: 2 },
  { kind: 'stall', count: 4, operation: 'upload' },
  { kind: 'dropResponse', count: 10 },
  { kind: 'delayedCommit', count: 4 },
  { kind: 'truncate', count: 4 },
];

export async function injectDriveFault(
  drive: FakeDriveAccount,
  fault: (typeof DRIVE_FAULTS)[number],
  faultCounter: FaultCounter,
  random: Random,
): Promise<void> {
  const count = random.drawInteger(1, fault.count);
  await drive.injectFault({ ...fault, count, delayMs: random.drawInteger(0, MAX_DRIVE_DELAY_MS) });
  faultCounter.countFault(`drive.${fault.kind}`, count);
}

/** Makes the next write of a file take effect late, so that it could overwrite its own retake. */
export async function injectLateWrite(
  drive: FakeDriveAccount,
  path: string,
  faultCounter: FaultCounter,
  random: Random,
): Promise<void> {
  const kind = random.pickItem(['stall', 'delayedCommit'] as const);
  const target = { operation: 'upload', pathContains: path, count: 1 } as const;
  await drive.injectFault({ ...target, kind, delayMs: MAX_DRIVE_DELAY_MS });
  faultCounter.countFault(`drive.${kind}`);
}

/** Removes the faults that no request has met, and subtracts them from the counts. */
export async function clearDriveFaults(
  drive: FakeDriveAccount,
  faultCounter: FaultCounter,
): Promise<void> {
  for (const { kind, count } of await drive.listFaults()) {
    faultCounter.countFault(`drive.${kind}`, -count!);
  }
  await drive.clearFaults();
}
