import sharp from 'sharp';

import type { CapturedImage } from '../../src/device/types';
import { getSlotPhase, getSlotSide, type Slot } from '../../src/domain/slots';
import { Services } from '../../src/services/Services';
import { FakeDriveAccount } from '../fakeDrive';
import { createStation, type DevServerUrls, joinStation, type Login, signIn } from '../logins';
import { createMemoryDevice } from '../memory/memoryDevice';
import { renderVehicleScene } from '../scenes/renderVehicleScene';
import { addDemoInspection } from './addDemoInspection';
import {
  DELAYED_PLATE,
  DEMO_ADMINISTRATOR_EMAIL,
  DEMO_EXPERT_EMAIL,
  type DemoInspection,
  REJECTED_PLATE,
} from './demoData';

const DEMO_REGISTRY_NO = '07731';
/** Below the server's timeout of 60 s for a drive request. */
const UPLOAD_DELAY_MS = 45_000;

interface DemoTeam {
  administrator: Login;
  expert: Login;
}

async function signInWithoutStation(urls: DevServerUrls): Promise<Login> {
  const login = await signIn(urls, DEMO_ADMINISTRATOR_EMAIL);
  const { station } = login.account;
  if (!station) return login;
  if (station.registryNo !== DEMO_REGISTRY_NO) {
    throw new Error(`${DEMO_ADMINISTRATOR_EMAIL} belongs to another station, "${station.name}"`);
  }
  await login.client.POST('/account/deletion', { body: { stationName: station.name } });
  return signIn(urls, DEMO_ADMINISTRATOR_EMAIL);
}

/** Creates the linked demo station without inspections. It replaces an earlier demo station. */
export async function createDemoStation(urls: DevServerUrls): Promise<DemoTeam> {
  const administrator = await createStation(await signInWithoutStation(urls), {
    registryNo: DEMO_REGISTRY_NO,
  });
  const expert = await joinStation(await signIn(urls, DEMO_EXPERT_EMAIL), administrator);

  const drive = new FakeDriveAccount(urls, 'yandex', 'pto-severny');
  const matchLastPhoto = (plate: string): { operation: 'upload'; pathContains: string } => ({
    operation: 'upload',
    pathContains: `${plate.replaceAll(' ', '')}_exit_04`,
  });
  await drive.clearFaults();
  await drive.injectFault({ kind: 'badRequest', ...matchLastPhoto(REJECTED_PLATE) });
  await drive.injectFault({
    kind: 'stall',
    delayMs: UPLOAD_DELAY_MS,
    ...matchLastPhoto(DELAYED_PLATE),
  });
  await drive.linkStation(administrator);
  return { administrator, expert };
}

/** Sends `inspections` through the app's own queue, from a phone that both members share. */
export async function uploadDemoInspections(
  { apiUrl }: DevServerUrls,
  { administrator, expert }: DemoTeam,
  inspections: DemoInspection[],
): Promise<void> {
  const device = createMemoryDevice(apiUrl);
  const services = new Services(device);
  await services.session.signIn(expert.token, expert.account);
  await services.synchronize();
  for (const inspection of inspections) {
    const author = inspection.isByAdministrator ? administrator : expert;
    await addDemoInspection({ device, services, captureScene }, inspection, author.account.user);
  }
  await services.queue.run();
  services.queue.stop();
}

async function captureScene(plate: string, slot: Slot): Promise<CapturedImage> {
  const scene = renderVehicleScene({ plate, side: getSlotSide(slot), phase: getSlotPhase(slot) });
  return {
    encodeJpeg: (quality) =>
      sharp(Buffer.from(scene))
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
    release: () => {},
  };
}
