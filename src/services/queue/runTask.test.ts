import { captureAndAccept, captureDraft, keepPhoto } from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { MINUTE_MS, TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

const FIFTH_FAILURE_MS = (1 + 2 + 4 + 8) * MINUTE_MS;

const respondWithServerError = () => createProblemResponse(500, 'internal');

/** Returns after the first attempt of an accepted inspection has met `handler`. */
async function startWithFailure(route: string, handler: () => unknown = respondWithServerError) {
  const phone = await TestPhone.start('none');
  const id = await captureAndAccept(phone.services);
  phone.routes[route] = handler;
  await phone.setConnection('wifi');
  return { phone, id };
}

describe.each([UPSERT_ROUTE, UPLOAD_ROUTE])('when %s fails', (route) => {
  test('waits 1, 2, 4, 8 and then always 16 minutes', async () => {
    const { phone, id } = await startWithFailure(route);

    for (const [index, minuteCount] of [1, 2, 4, 8, 16, 16].entries()) {
      await phone.advanceTime(minuteCount * MINUTE_MS - 1);
      expect(phone.getDelay(id)?.attempts).toBe(index + 1);
      await phone.advanceTime(1);
      expect(phone.getDelay(id)?.attempts).toBe(index + 2);
    }
  });

  test('the fifth failure sets the status to error', async () => {
    const { phone, id } = await startWithFailure(route);

    await phone.advanceTime(FIFTH_FAILURE_MS - 1);
    expect(phone.getStatus(id)).toBe('waiting');
    await phone.advanceTime(1);
    expect(phone.getStatus(id)).toBe('error');
  });

  test('the error ends by itself when the server recovers', async () => {
    const { phone, id } = await startWithFailure(route);
    await phone.advanceTime(FIFTH_FAILURE_MS);

    phone.restoreRoutes();
    await phone.advanceTime(16 * MINUTE_MS);

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
    expect(phone.getStatus(id)).toBe('uploading');
  });

  test('Retry tries at once, and resets the count', async () => {
    const { phone, id } = await startWithFailure(route);
    await phone.advanceTime(FIFTH_FAILURE_MS);

    await phone.services.editor.retryInspection(id);
    await phone.advanceTime();

    expect(phone.getDelay(id)?.attempts).toBe(1);
    expect(phone.getStatus(id)).toBe('waiting');
  });

  test('Retry during an attempt resets the count too', async () => {
    const { phone, id } = await startWithFailure(route);
    await phone.advanceTime(FIFTH_FAILURE_MS);
    const sendResponses = phone.deferResponses(route);
    await phone.advanceTime(16 * MINUTE_MS);

    await phone.services.editor.retryInspection(id);
    await sendResponses();

    expect(phone.getDelay(id)?.attempts).toBe(1);
  });

  test('neither a restart nor a new run shortens the backoff', async () => {
    const { phone, id } = await startWithFailure(route);
    phone.restoreRoutes();

    await phone.restart();
    await phone.synchronize();
    expect(phone.listReceivedPhotoIds(id)).toHaveLength(0);
    await phone.advanceTime(MINUTE_MS);
    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('an unreachable server costs no attempt, and the queue resumes by itself', async () => {
    const { phone, id } = await startWithFailure(route, () => Promise.reject(new TypeError()));
    await phone.advanceTime(FIFTH_FAILURE_MS);
    expect(phone.getDelay(id)).toMatchObject({ reason: 'serverUnreachable', attempts: 0 });

    phone.restoreRoutes();
    await phone.advanceTime(30_000);

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });
});

describe.each(['subscriptionExpired', 'storageLimitReached', 'notStationMember'] as const)(
  'the hold %s',
  (code) => {
    const startWithHold = () =>
      startWithFailure(UPSERT_ROUTE, () => createProblemResponse(403, code));

    test('costs no attempt', async () => {
      const { phone, id } = await startWithHold();

      await phone.advanceTime(FIFTH_FAILURE_MS);

      expect(phone.getDelay(id)).toMatchObject({ reason: code, attempts: 0 });
      expect(phone.getStatus(id)).toBe('waiting');
    });

    test('ends by itself within a minute', async () => {
      const { phone, id } = await startWithHold();

      phone.restoreRoutes();
      await phone.advanceTime(MINUTE_MS);

      expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
    });

    test('is tested again at once by a new run', async () => {
      const { phone, id } = await startWithHold();

      phone.restoreRoutes();
      await phone.synchronize();

      expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
    });
  },
);

test('a request without a response for 60 seconds costs an attempt', async () => {
  const { phone, id } = await startWithFailure(UPSERT_ROUTE, () => new Promise(() => {}));

  await phone.advanceTime(MINUTE_MS - 1);
  expect(phone.getDelay(id)).toBeNull();
  await phone.advanceTime(1);
  expect(phone.getDelay(id)?.attempts).toBe(1);
});

test('Retry asks the server to repeat a failed delivery', async () => {
  const phone = await TestPhone.start();
  const id = await captureAndAccept(phone.services);
  await phone.advanceTime();
  const deliveryDelay = { reason: 'cloudFull' as const, attempts: 1, nextAttemptAt: null };
  phone.server.updateInspection(id, { deliveryDelay });
  await phone.synchronize();

  await phone.services.editor.retryInspection(id);
  await phone.advanceTime();

  expect(phone.requestLog.filter((request) => request.endsWith('/retry'))).toHaveLength(1);
  expect(phone.getStatus(id)).toBe('uploading');
});

test("a draft's failed attempts neither delay its acceptance nor make it an error", async () => {
  const phone = await TestPhone.start();
  phone.routes[UPSERT_ROUTE] = respondWithServerError;
  const id = await captureDraft(phone.services, 8);
  await phone.advanceTime(FIFTH_FAILURE_MS);
  phone.restoreRoutes();

  await phone.services.editor.acceptInspection(id);
  await phone.advanceTime();

  expect(phone.getStatus(id)).toBe('uploading');
});

test('a retake does not inherit the failures from before the inspection was uploaded', async () => {
  const { phone, id } = await startWithFailure('GET /inspections/*');
  await phone.synchronize();
  await phone.advanceTime(FIFTH_FAILURE_MS);
  await phone.deliverPhotos(id);

  await keepPhoto(phone.services, id, 'exit-2');
  await phone.advanceTime();

  expect(phone.getStatus(id)).toBe('uploading');
});

test('a failing inspection does not block a later one', async () => {
  const { phone, id } = await startWithFailure(UPSERT_ROUTE);
  phone.restoreRoutes();

  const laterId = await captureAndAccept(phone.services);
  await phone.advanceTime();

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(0);
  expect(phone.listReceivedPhotoIds(laterId)).toHaveLength(8);
});
