import { buildAccount } from '../../testing/accounts';
import { captureAndAccept, captureDraft } from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { DAY_MS, TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await TestPhone.start('none');
  id = await captureAndAccept(phone.services);
});

test('a day offline costs no attempt', async () => {
  await phone.advanceTime(DAY_MS);

  expect(phone.getDelay(id)).toMatchObject({ reason: 'offline', attempts: 0 });
});

describe('with Wi-Fi-only', () => {
  beforeEach(() => phone.services.preferencesStore.setState({ isWifiOnly: true }));

  test('cellular data carries no photo, of a draft either', async () => {
    await captureDraft(phone.services, 1);

    await phone.setConnection('cellular');

    expect(phone.server.uploads).toEqual([]);
    expect(phone.getDelay(id)).toMatchObject({ reason: 'wifiOnly', attempts: 0 });
  });

  test('the hold also applies after a restart', async () => {
    await phone.restart();
    await phone.setConnection('cellular');

    expect(phone.server.uploads).toEqual([]);
  });

  test('Wi-Fi releases the photos', async () => {
    await phone.setConnection('cellular');
    await phone.setConnection('wifi');

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('turning the option off on cellular data releases the photos', async () => {
    await phone.setConnection('cellular');

    phone.services.preferencesStore.setState({ isWifiOnly: false });
    await phone.advanceTime();

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('leaving Wi-Fi aborts the running uploads, also with no screen mounted', async () => {
    const uploadFile = jest.spyOn(phone.device, 'uploadFile');
    const sendResponses = phone.deferResponses(UPLOAD_ROUTE);
    await phone.setConnection('wifi');

    phone.device.setConnection('cellular');
    await sendResponses();

    expect(new Set(uploadFile.mock.calls.map(([{ signal }]) => signal.aborted))).toEqual(
      new Set([true]),
    );
  });
});

describe.each(['sign-out', 'unauthenticated', 'removedFromStation'] as const)(
  'after the session ends with %s',
  (cause) => {
    beforeEach(async () => {
      if (cause === 'sign-out') await phone.services.session.signOut();
      else phone.routes[UPSERT_ROUTE] = () => createProblemResponse(401, cause);
      await phone.setConnection('wifi');
      phone.restoreRoutes();
    });

    test('the photos stay on the phone, and no attempt is counted', async () => {
      await phone.advanceTime(30 * DAY_MS);
      await phone.restart();
      await phone.synchronize();

      expect(await phone.listPhotoFiles()).toHaveLength(8);
      expect(phone.getDelay(id)).toMatchObject({ reason: 'signedOut', attempts: 0 });
    });

    test("a colleague's sign-in sends them under the original author", async () => {
      await phone.signIn(buildAccount({ user: { id: 'user-2', role: 'expert' } }));
      await phone.advanceTime();

      expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
      expect(phone.server.inspections.get(id)?.expertId).toBe('user-1');
    });

    test('a member of another station neither sends nor deletes them', async () => {
      await phone.signIn(buildAccount({ user: { id: 'user-2' }, station: { id: 'station-2' } }));
      await phone.synchronize();

      expect(phone.server.inspections.size).toBe(0);
      expect(await phone.listPhotoFiles()).toHaveLength(8);
    });
  },
);

test('an unreadable token, as on a locked phone, neither signs out nor costs an attempt', async () => {
  const readToken = jest.spyOn(phone.device.tokenStore, 'readToken');
  readToken.mockRejectedValue(new Error('User interaction is not allowed'));
  await phone.restart();
  await phone.setConnection('wifi');
  expect(phone.requestLog).toEqual([]);

  readToken.mockRestore();
  await phone.synchronize();

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
});
