import { strToU8 } from 'fflate';

import { captureAndAccept, captureDraft, keepPhoto } from '../../testing/inspections';
import { DAY_MS, TestPhone } from '../../testing/TestPhone';

const STORAGE_ERROR = new Error('Storage failure');

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start('none');
});

afterEach(() => jest.restoreAllMocks());

describe('after a restart', () => {
  test('an inspection is as it was', async () => {
    const id = await captureAndAccept(phone.services);
    const expected = phone.getInspection(id);

    await phone.restart();

    expect(phone.getInspection(id)).toEqual(expected);
  });

  test('unsent work survives the loss of AsyncStorage', async () => {
    const ids = [await captureAndAccept(phone.services), await captureDraft(phone.services, 3)];
    const expected = ids.map((id) => phone.getInspection(id));

    await phone.clearAsyncStorage();
    await phone.restart();

    expect(ids.map((id) => phone.getInspection(id))).toEqual(expected);
    expect(await phone.listPhotoFiles()).toHaveLength(11);
  });

  test('a corrupt AsyncStorage value is recovered, and the others load', async () => {
    const ids = [await captureDraft(phone.services, 1), await captureDraft(phone.services, 2)];
    await phone.device.keyValueStore.setItem(`inspection:${ids[0]}`, '{"formatVersion":1,"val');

    await phone.restart();

    expect(ids.map((id) => phone.getInspection(id).photos.length)).toEqual([1, 2]);
  });

  test('a picture that was never kept is deleted', async () => {
    await captureDraft(phone.services, 2);
    const keptFileNames = await phone.listPhotoFiles();
    await phone.services.photoFiles.savePicture(Uint8Array.of(1), new Date().toISOString());

    await phone.restart();

    expect(await phone.listPhotoFiles()).toEqual(keptFileNames);
  });

  test('no photo is deleted while a recovery record is unreadable', async () => {
    await captureAndAccept(phone.services);
    const [recordName] = await phone.device.files.listFileNames('recovery');
    await phone.device.files.writeFile(`recovery/${recordName}`, strToU8('{'));
    await phone.clearAsyncStorage();

    await phone.restart();

    expect(await phone.listPhotoFiles()).toHaveLength(8);
  });

  test('a retake from a launch without AsyncStorage survives its return', async () => {
    const id = await captureAndAccept(phone.services);
    await phone.setConnection('wifi');
    await phone.deliverPhotos(id);
    await phone.advanceTime(7 * DAY_MS);
    await phone.synchronize();
    jest.spyOn(phone.device.keyValueStore, 'multiGet').mockRejectedValue(STORAGE_ERROR);
    jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(STORAGE_ERROR);
    await phone.restart();
    await phone.synchronize();
    await phone.setConnection('none');
    const retake = await keepPhoto(phone.services, id, 'exit-2');

    jest.restoreAllMocks();
    await phone.restart();

    expect(phone.getPhoto(id, 'exit-2').id).toBe(retake.id);
    expect(await phone.listPhotoFiles()).toEqual([`${retake.id}.jpg`]);
  });

  test('recovered work is not sent again if the server has it', async () => {
    const id = await captureAndAccept(phone.services);
    await phone.setConnection('wifi');

    await phone.clearAsyncStorage();
    await phone.restart();
    await phone.deliverPhotos(id);

    expect(phone.getStatus(id)).toBe('uploaded');
    expect(phone.server.uploads).toHaveLength(8);
  });
});

test("a photo's path is relative, because the document directory can move", async () => {
  const photo = phone.getPhoto(await captureDraft(phone.services, 1), 'entry-1');

  expect(photo.localPath).toBe(`photos/${photo.id}.jpg`);
});

test('concurrent changes to one inspection all apply', async () => {
  const id = await captureDraft(phone.services, 0);

  await Promise.all([
    keepPhoto(phone.services, id, 'entry-1'),
    keepPhoto(phone.services, id, 'entry-2'),
  ]);

  expect(phone.getInspection(id).photos).toHaveLength(2);
});

test('Keep succeeds when the previous recovery record cannot be deleted', async () => {
  const id = await captureDraft(phone.services, 1);
  jest.spyOn(phone.device.files, 'deleteFile').mockRejectedValue(STORAGE_ERROR);

  await keepPhoto(phone.services, id, 'entry-2');
  await phone.clearAsyncStorage();
  await phone.restart();

  expect(phone.getInspection(id).photos).toHaveLength(2);
});

describe('on a full disk', () => {
  test('the shutter rejects, and the inspection is unchanged', async () => {
    const id = await captureDraft(phone.services, 1);
    const expected = phone.getInspection(id);
    jest.spyOn(phone.device.files, 'writeFile').mockRejectedValue(STORAGE_ERROR);

    await expect(keepPhoto(phone.services, id, 'entry-1')).rejects.toBe(STORAGE_ERROR);

    expect(phone.getInspection(id)).toBe(expected);
  });

  test('Keep rejects, and works with the same picture once there is space', async () => {
    const { editor, photoFiles } = phone.services;
    const id = await captureDraft(phone.services, 1);
    const picture = await photoFiles.savePicture(Uint8Array.of(1), new Date().toISOString());
    jest.spyOn(phone.device.files, 'writeFile').mockRejectedValueOnce(STORAGE_ERROR);

    await expect(editor.keepPicture(id, 'entry-1', picture)).rejects.toBe(STORAGE_ERROR);
    expect(phone.getPhoto(id, 'entry-1').version).toBe(1);

    await editor.keepPicture(id, 'entry-1', picture);
    expect(phone.getPhoto(id, 'entry-1')).toMatchObject({ id: picture.id, version: 2 });
  });

  test('a change that only AsyncStorage refused survives a restart', async () => {
    const id = await captureDraft(phone.services, 1);
    jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(STORAGE_ERROR);

    await keepPhoto(phone.services, id, 'entry-2');
    await phone.restart();

    expect(phone.getInspection(id).photos).toHaveLength(2);
  });

  test('the queue still uploads', async () => {
    const id = await captureAndAccept(phone.services);
    jest.spyOn(phone.device.files, 'writeFile').mockRejectedValue(STORAGE_ERROR);
    jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(STORAGE_ERROR);
    jest.spyOn(phone.device.keyValueStore, 'setItem').mockRejectedValue(STORAGE_ERROR);

    await phone.setConnection('wifi');
    await phone.deliverPhotos(id);

    expect(phone.getStatus(id)).toBe('uploaded');
  });
});
