import { captureAndAccept, keepPhoto } from '../../testing/inspections';
import { TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await TestPhone.start('none');
  id = await captureAndAccept(phone.services);
});

test.each([UPSERT_ROUTE, UPLOAD_ROUTE])(
  'a late response to %s for version 1 does not affect version 2',
  async (route) => {
    const sendResponses = phone.deferResponses(route);
    await phone.setConnection('wifi');

    const retake = await keepPhoto(phone.services, id, 'entry-1');
    await sendResponses();

    expect(phone.getPhoto(id, 'entry-1')).toMatchObject({ id: retake.id, version: 2 });
    expect(phone.listReceivedPhotoIds(id)).toContain(retake.id);
  },
);

describe('in an uploaded inspection', () => {
  beforeEach(async () => {
    await phone.setConnection('wifi');
    await phone.deliverPhotos(id);
    await phone.setConnection('none');
  });

  function retakeOnSecondPhone(timeOffsetMs: number) {
    const takenAt = new Date(Date.now() + timeOffsetMs).toISOString();
    const changes = { id: 'colleague', version: 2, takenAt, state: 'stored' as const };
    phone.server.updatePhoto(id, 'exit-2', changes);
  }

  test('a retake returns it to waiting, and sends only the new photo', async () => {
    const retake = await keepPhoto(phone.services, id, 'exit-2');
    expect(phone.getStatus(id)).toBe('waiting');

    await phone.setConnection('wifi');

    expect(phone.server.uploads.slice(8)).toEqual([{ photoId: retake.id, offset: 0 }]);
  });

  test('the old file is deleted only when the drive has confirmed the retake', async () => {
    const oldFileName = `${phone.getPhoto(id, 'exit-2').id}.jpg`;

    await keepPhoto(phone.services, id, 'exit-2');
    await phone.setConnection('wifi');
    expect(await phone.listPhotoFiles()).toContain(oldFileName);

    await phone.deliverPhotos(id);
    expect(await phone.listPhotoFiles()).not.toContain(oldFileName);
  });

  test("a colleague's later retake of the same slot wins, and the expert is told", async () => {
    await keepPhoto(phone.services, id, 'exit-2');
    retakeOnSecondPhone(1000);

    await phone.setConnection('wifi');

    expect(phone.getPhoto(id, 'exit-2').id).toBe('colleague');
    expect(phone.getInspection(id).overriddenSlots).toEqual(['exit-2']);
  });

  test("a losing retake's file stays until the drive has the winner", async () => {
    const retake = await keepPhoto(phone.services, id, 'exit-2');
    retakeOnSecondPhone(1000);

    await phone.setConnection('wifi');
    expect(await phone.listPhotoFiles()).toContain(`${retake.id}.jpg`);

    await phone.deliverPhotos(id);
    expect(await phone.listPhotoFiles()).not.toContain(`${retake.id}.jpg`);
  });

  test("a colleague's earlier retake of the same slot loses", async () => {
    const retake = await keepPhoto(phone.services, id, 'exit-2');
    retakeOnSecondPhone(-1000);

    await phone.setConnection('wifi');

    expect(phone.listReceivedPhotoIds(id)).toContain(retake.id);
    expect(phone.getInspection(id).overriddenSlots).toEqual([]);
  });
});
