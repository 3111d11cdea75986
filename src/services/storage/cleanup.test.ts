import { buildAccount } from '../../testing/accounts';
import {
  buildLog,
  buildUnsentInspection,
  captureAndAccept,
  captureDraft,
  storeInspections,
} from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { DAY_MS, TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

async function synchronizeAfter(durationMs: number) {
  await phone.advanceTime();
  jest.setSystemTime(Date.now() + durationMs);
  await phone.synchronize();
}

describe('retention', () => {
  test('keeps the photos for 7 days after the drive has confirmed them', async () => {
    const id = await captureAndAccept(phone.services);
    await synchronizeAfter(3 * DAY_MS);
    await phone.deliverPhotos(id);

    await synchronizeAfter(7 * DAY_MS - 1);
    expect(await phone.listPhotoFiles()).toHaveLength(8);
    await synchronizeAfter(1);
    expect(await phone.listPhotoFiles()).toEqual([]);
  });

  test('deletes the recovery record with the photos, and keeps the log entry', async () => {
    const id = await captureAndAccept(phone.services);
    await phone.deliverPhotos(id);

    await synchronizeAfter(7 * DAY_MS);
    await phone.restart();

    expect(await phone.device.files.listFileNames('recovery')).toEqual([]);
    expect(phone.getStatus(id)).toBe('uploaded');
  });

  test('keeps every file when uploads have failed for 8 days', async () => {
    phone.routes[UPLOAD_ROUTE] = () => createProblemResponse(500, 'internal');
    await captureAndAccept(phone.services);

    await synchronizeAfter(8 * DAY_MS);

    expect(await phone.listPhotoFiles()).toHaveLength(8);
  });

  test('keeps every file while the drive lacks one of the eight', async () => {
    const id = await captureAndAccept(phone.services);
    await phone.advanceTime();
    phone.server.deliverPhotos(id);
    phone.server.updatePhoto(id, 'exit-4', { state: 'stored' });
    await phone.synchronize();

    await synchronizeAfter(8 * DAY_MS);

    expect(await phone.listPhotoFiles()).toHaveLength(8);
  });
});

describe('deleting a draft', () => {
  test('deletes its files at once, and the server copy when the network returns', async () => {
    const id = await captureDraft(phone.services, 2);
    await phone.advanceTime();
    await phone.setConnection('none');

    await phone.services.editor.deleteInspection(id);
    expect(await phone.listPhotoFiles()).toEqual([]);

    await phone.restart();
    await phone.setConnection('wifi');
    expect(phone.server.inspections.size).toBe(0);
  });

  test('leaves no record, also if the server never had it', async () => {
    const id = await captureDraft(phone.services, 0);

    await phone.services.editor.deleteInspection(id);
    await phone.advanceTime();
    await phone.restart();

    expect(phone.getInspection(id)).toBeUndefined();
  });

  test('is not undone by a late response', async () => {
    const sendResponses = phone.deferResponses(UPSERT_ROUTE);
    const id = await captureDraft(phone.services, 1);

    await phone.services.editor.deleteInspection(id);
    await phone.advanceTime();
    await sendResponses();

    expect(phone.getInspection(id)).toBeUndefined();
    expect(phone.server.inspections.size).toBe(0);
  });

  test('is not requested as another expert, whom the server would refuse', async () => {
    await phone.setConnection('none');
    const id = await captureDraft(phone.services, 1);
    await phone.services.editor.deleteInspection(id);

    await phone.signIn(buildAccount({ user: { id: 'user-2', role: 'expert' } }));
    await phone.setConnection('wifi');

    expect(phone.requestLog).not.toContain(`DELETE /inspections/${id}`);
  });
});

describe('deleting an accepted inspection', () => {
  let id: string;

  beforeEach(async () => {
    await phone.setConnection('none');
    id = await captureAndAccept(phone.services);
    await phone.services.editor.deleteInspection(id);
    await phone.setConnection('wifi');
  });

  test('still sends its photos', () => {
    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('deletes its files as soon as the drive has them', async () => {
    expect(await phone.listPhotoFiles()).toHaveLength(8);

    await phone.deliverPhotos(id);

    expect(await phone.listPhotoFiles()).toEqual([]);
  });

  test('keeps it hidden after a sync and a restart', async () => {
    await phone.deliverPhotos(id);
    await phone.restart();
    phone.server.updateInspection(id, {});
    await phone.synchronize();

    expect(phone.getInspection(id).isDeleted).toBe(true);
  });
});

test('the cache keeps the newest 1,000 inspections, and older unfinished or hidden ones', async () => {
  const log = buildLog(1010);
  const hidden = { ...log.pop()!, isDeleted: true };
  const unfinished = buildUnsentInspection({ entryStartedAt: '2020-01-01T00:00:00Z' });
  await phone.setConnection('none');
  await storeInspections(phone.device, [...log, hidden, unfinished]);

  await phone.restart();
  await phone.synchronize();
  await phone.restart();

  expect(new Set(phone.services.repository.getInspections().keys())).toEqual(
    new Set([...log.slice(0, 1000), hidden, unfinished].map(({ id }) => id)),
  );
});
