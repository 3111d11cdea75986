import type { Schemas } from '../../api/types';
import { buildAccount } from '../../testing/accounts';
import { FakeWebSocket } from '../../testing/FakeWebSocket';
import { captureAndAccept } from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { MINUTE_MS, TestPhone, UPLOAD_ROUTE } from '../../testing/TestPhone';
import { watchForChanges } from './watchForChanges';

let phone: TestPhone;
let stopWatching: () => void;

beforeEach(async () => {
  FakeWebSocket.install();
  phone = await TestPhone.start();
  stopWatching = watchForChanges(phone.services, phone.device);
  await phone.advanceTime();
});

async function receiveMessage(type: Schemas['ServerMessage']['type']) {
  FakeWebSocket.getLatest().receiveMessage(type);
  await phone.advanceTime();
}

describe('the phone learns of a delivery', () => {
  let id: string;

  beforeEach(async () => {
    id = await captureAndAccept(phone.services);
    await phone.advanceTime();
    phone.server.deliverPhotos(id);
  });

  test.each(['inspectionsChanged', 'ready'] as const)('from the message %s', async (type) => {
    await receiveMessage(type);

    expect(phone.getStatus(id)).toBe('uploaded');
  });

  test('on a network that blocks WebSockets', async () => {
    FakeWebSocket.getLatest().onclose!();
    await phone.advanceTime();

    expect(phone.getStatus(id)).toBe('uploaded');
  });

  test('at the next heartbeat, when the request for the changes failed', async () => {
    phone.routes['GET /inspections'] = () => createProblemResponse(500, 'internal');
    await receiveMessage('inspectionsChanged');
    phone.restoreRoutes();

    await receiveMessage('heartbeat');

    expect(phone.getStatus(id)).toBe('uploaded');
  });

  test('within five minutes, when the message is lost', async () => {
    for (let minuteCount = 0; minuteCount < 5; minuteCount++) {
      await receiveMessage('heartbeat');
      await phone.advanceTime(MINUTE_MS);
    }

    expect(phone.getStatus(id)).toBe('uploaded');
  });
});

describe('the request for changes that were reported during a transfer', () => {
  let sendResponses: () => Promise<void>;
  const countLogRequests = () =>
    phone.requestLog.filter((route) => route === 'GET /inspections').length;

  beforeEach(async () => {
    sendResponses = phone.deferResponses(UPLOAD_ROUTE);
    await captureAndAccept(phone.services);
    await phone.advanceTime();
    phone.requestLog.length = 0;
    await receiveMessage('inspectionsChanged');
    await phone.advanceTime(10_000);
    await receiveMessage('inspectionsChanged');
  });

  test('does not compete with the photos', () => {
    expect(countLogRequests()).toBe(0);
  });

  test('is sent once when the transfers end', async () => {
    await sendResponses();

    expect(countLogRequests()).toBe(1);
  });

  test('is sent 15 seconds after the first report, if the transfers continue', async () => {
    await phone.advanceTime(5000);

    expect(countLogRequests()).toBe(1);
  });
});

test('a heartbeat causes no request', async () => {
  phone.requestLog.length = 0;

  await receiveMessage('heartbeat');

  expect(phone.requestLog).toEqual([]);
});

test('the message accountChanged refreshes the account', async () => {
  phone.routes['GET /account'] = () => buildAccount({ station: { cloudState: 'full' } });

  await receiveMessage('accountChanged');

  expect(phone.services.session.store.getState().account?.station?.cloudState).toBe('full');
});

test('a lost account is requested again within seconds of a failure', async () => {
  stopWatching();
  await phone.clearAsyncStorage();
  await phone.restart();
  phone.routes['GET /account'] = () => createProblemResponse(500, 'internal');
  watchForChanges(phone.services, phone.device);
  await phone.advanceTime();
  phone.routes['GET /account'] = () => buildAccount();

  await receiveMessage('ready');

  expect(phone.services.session.store.getState().account?.user.id).toBe('user-1');
});

test('the return of the network runs the queue and opens a new socket', async () => {
  phone.device.setConnection('none');
  const id = await captureAndAccept(phone.services);

  phone.device.setConnection('cellular');
  await phone.advanceTime();

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  expect(FakeWebSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('makes no request between the loss of a working socket and the reconnection', async () => {
  await receiveMessage('ready');
  phone.requestLog.length = 0;

  FakeWebSocket.getLatest().onclose!();
  await phone.advanceTime();

  expect(phone.requestLog).toEqual([]);
});

test('sign-out closes the socket', async () => {
  await phone.services.session.signOut();

  expect(FakeWebSocket.getLatest().close).toHaveBeenCalled();
});

test('makes no request after it was stopped', async () => {
  stopWatching();
  phone.requestLog.length = 0;

  await captureAndAccept(phone.services);
  await phone.advanceTime(10 * MINUTE_MS);

  expect(phone.requestLog).toEqual([]);
});
