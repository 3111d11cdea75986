import type { User } from '../../src/api/types';
import type { CapturedImage, HeadlessDevice } from '../../src/device/types';
import { acceptInspection, createDraft, keepPicture } from '../../src/domain/inspectionChanges';
import { getSlotPhase, type Slot, SLOTS } from '../../src/domain/slots';
import { formatUtcOffset, toStationTime } from '../../src/domain/stationTime';
import { encodePhoto } from '../../src/services/capture/encodePhoto';
import { generateId } from '../../src/services/generateId';
import type { Services } from '../../src/services/Services';
import type { DemoInspection } from './demoData';

const MINUTE_MS = 60_000;
const SHOT_INTERVAL_MS = 14_000;

export interface DemoPhone {
  device: HeadlessDevice;
  services: Services;
  /** Null on a real phone, which cannot draw a scene; its inspections then have no photos. */
  captureScene: ((plate: string, slot: Slot) => Promise<CapturedImage>) | null;
}

function getStartTime({ start }: DemoInspection, utcOffsetMinutes: number): number {
  if ('minutesAgo' in start) return Date.now() - start.minutesAgo * MINUTE_MS;
  const day = toStationTime(Date.now(), utcOffsetMinutes).subtract(start.daysAgo, 'day');
  return Date.parse(
    `${day.format('YYYY-MM-DD')}T${start.time}${formatUtcOffset(utcOffsetMinutes)}`,
  );
}

function listShots(demo: DemoInspection, startTime: number): { slot: Slot; time: number }[] {
  const { draftPhotoCount, retakenSlot, durationMinutes = 0 } = demo;
  const phaseStartTimes = { entry: startTime, exit: startTime + durationMinutes * MINUTE_MS };
  return SLOTS.slice(0, draftPhotoCount)
    .concat(retakenSlot ?? [])
    .map((slot, index) => ({
      slot,
      time: phaseStartTimes[getSlotPhase(slot)] + (index + 1) * SHOT_INTERVAL_MS,
    }));
}

/** Does what `InspectionEditor` does for an expert, but at times in the past. */
export async function addDemoInspection(
  { device, services, captureScene }: DemoPhone,
  demo: DemoInspection,
  author: User,
): Promise<void> {
  const station = services.session.store.getState().account!.station!;
  const startTime = getStartTime(demo, station.utcOffsetMinutes);
  const details = { plate: demo.plate, note: demo.note ?? null };
  const draft = createDraft(generateId(device.crypto), details, station, author, startTime);
  if (!captureScene) return services.repository.addDraft(draft);

  const shots = await Promise.all(
    listShots(demo, startTime).map(async (shot) => {
      const takenAt = new Date(shot.time).toISOString();
      const bytes = await encodePhoto(await captureScene(demo.plate, shot.slot), {
        ...draft,
        takenAt,
      });
      return { ...shot, picture: await services.photoFiles.savePicture(bytes, takenAt) };
    }),
  );
  let inspection = shots.reduce(
    (current, { slot, picture }) => keepPicture(current, slot, picture, author),
    draft,
  );
  if (demo.draftPhotoCount === undefined) {
    inspection = acceptInspection(inspection, shots.at(-1)!.time + SHOT_INTERVAL_MS);
  }
  const photos = inspection.photos.map((photo) =>
    demo.hasUnsentExitPhotos && getSlotPhase(photo.slot) === 'exit'
      ? { ...photo, localPath: null }
      : photo,
  );
  await services.repository.addDraft({ ...inspection, photos });
}
