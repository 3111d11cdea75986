import { captureAndAccept, captureDraft, keepPhoto } from '../../testing/inspections';
import { MINUTE_MS, TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

test("transfers a draft's photo at Keep", async () => {
  const phone = await TestPhone.start();
  const id = await captureDraft(phone.services, 0);

  const picture = await keepPhoto(phone.services, id, 'entry-1');
  await phone.advanceTime();

  expect(phone.listReceivedPhotoIds(id)).toEqual([picture.id]);
});

test('makes no request during offline capture and acceptance', async () => {
  const phone = await TestPhone.start('none');

  await captureAndAccept(phone.services);
  await phone.synchronize();

  expect(phone.requestLog).toEqual([]);
});

test('goes from waiting through uploading to uploaded when the network returns', async () => {
  const phone = await TestPhone.start('none');
  const id = await captureAndAccept(phone.services);
  expect(phone.getStatus(id)).toBe('waiting');

  await phone.setConnection('cellular');
  expect(phone.getStatus(id)).toBe('uploading');

  await phone.deliverPhotos(id);
  expect(phone.getStatus(id)).toBe('uploaded');
});

test('sends each photo once when several runs overlap', async () => {
  const phone = await TestPhone.start('none');
  const id = await captureAndAccept(phone.services);
  const sendResponses = phone.deferResponses(UPLOAD_ROUTE);

  await phone.setConnection('wifi');
  const runs = [phone.services.synchronize(), phone.services.queue.run()];
  await phone.synchronize();
  await sendResponses();
  await Promise.all(runs);

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  expect(phone.server.uploads).toHaveLength(8);
});

test.each([UPSERT_ROUTE, UPLOAD_ROUTE] as const)(
  'sends nothing twice when a response to %s is lost after the server committed',
  async (route) => {
    const phone = await TestPhone.start('none');
    const id = await captureAndAccept(phone.services);
    phone.routes[route] = async (request) => {
      phone.restoreRoutes();
      await phone.server.routes[route](request);
      throw new TypeError('Connection reset');
    };

    await phone.setConnection('wifi');
    await phone.advanceTime(1000);

    expect([...phone.server.inspections.keys()]).toEqual([id]);
    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
    expect(phone.server.uploads).toHaveLength(8);
  },
);

test.each([UPSERT_ROUTE, UPLOAD_ROUTE])(
  "treats a captive portal's 200 for %s as an unreachable server",
  async (route) => {
    const phone = await TestPhone.start();
    phone.routes[route] = () => new Response('<html>Sign in to Wi-Fi</html>');

    const id = await captureAndAccept(phone.services);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getPhoto(id, 'entry-1').receivedBytes).toBe(0);
    expect(phone.getDelay(id)).toMatchObject({ reason: 'serverUnreachable', attempts: 0 });
  },
);

test('sends a photo again when the server has lost its bytes', async () => {
  const phone = await TestPhone.start();
  const id = await captureAndAccept(phone.services);
  await phone.advanceTime();

  phone.server.updatePhoto(id, 'exit-2', { state: 'receiving', receivedBytes: 0 });
  await phone.synchronize();

  expect(phone.server.uploads.slice(8)).toEqual([
    { photoId: phone.getPhoto(id, 'exit-2').id, offset: 0 },
  ]);
});

test('sends a draft again after the server has purged it', async () => {
  const phone = await TestPhone.start();
  const id = await captureDraft(phone.services, 4);
  await phone.advanceTime();

  phone.server.inspections.clear();
  await phone.synchronize();

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(4);
});

test('sends an accepted inspection again after the server has lost its record', async () => {
  const phone = await TestPhone.start();
  const id = await captureAndAccept(phone.services);
  await phone.advanceTime();

  phone.server.inspections.clear();
  await phone.synchronize();

  expect(phone.server.inspections.get(id)?.acceptedAt).toBe(phone.getInspection(id).acceptedAt);
  expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
});
