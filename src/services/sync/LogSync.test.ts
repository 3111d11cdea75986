import { buildAccount } from '../../testing/accounts';
import {
  buildLog,
  buildSentInspection,
  captureAndAccept,
  convertToRemote,
} from '../../testing/inspections';
import { TestPhone } from '../../testing/TestPhone';

const ID = 'inspection-1';

let phone: TestPhone;
let queries: string[];

beforeEach(async () => {
  phone = await TestPhone.start('none');
  queries = [];
  phone.routes['GET /inspections'] = (request) => {
    queries.push(new URL(request.url).search);
    return phone.server.routes['GET /inspections'](request);
  };
});

function addToServer(inspections = [buildSentInspection()]) {
  inspections.forEach((inspection) => phone.server.saveInspection(convertToRemote(inspection)));
}

const countInspections = () => phone.services.repository.getInspections().size;

test("shows a colleague's inspection and its progress, without sending anything", async () => {
  await phone.setConnection('wifi');

  addToServer();
  await phone.synchronize();
  expect(phone.getStatus(ID)).toBe('uploading');

  await phone.deliverPhotos(ID);
  expect(phone.getStatus(ID)).toBe('uploaded');
  expect(new Set(phone.requestLog)).toEqual(new Set(['GET /account', 'GET /inspections']));
});

test('a new phone downloads the newest 1,000 inspections', async () => {
  const log = buildLog(1100);
  addToServer(log);

  await phone.setConnection('wifi');

  expect(countInspections()).toBe(1000);
  expect(phone.getInspection(log[999]!.id)).toBeDefined();
});

test('the first download continues after an interruption', async () => {
  const log = buildLog(120);
  addToServer(log);
  const listInspections = phone.routes['GET /inspections']!;
  phone.routes['GET /inspections'] = (request) =>
    queries.length === 0 ? listInspections(request) : Promise.reject(new TypeError());
  await phone.setConnection('wifi');

  phone.routes['GET /inspections'] = listInspections;
  await phone.restart();
  await phone.synchronize();

  expect(countInspections()).toBe(120);
  expect(queries.filter((query) => query === queries[0])).toHaveLength(1);
});

test('after a restart, only changes are requested', async () => {
  addToServer();
  await phone.setConnection('wifi');

  await phone.restart();
  await phone.synchronize();

  expect(queries.slice(1)).toEqual([`?changedSince=${phone.getInspection(ID).revision}`]);
});

test('follows changes beyond one page', async () => {
  await phone.setConnection('wifi');

  addToServer(buildLog(120));
  await phone.synchronize();

  expect(countInspections()).toBe(120);
});

test('any number of calls during a run cause one more run', async () => {
  await phone.setConnection('wifi');
  queries = [];
  const sendResponses = phone.deferResponses('GET /inspections');

  for (let count = 0; count < 5; count++) await phone.synchronize();
  addToServer();
  await sendResponses();

  expect(queries).toHaveLength(2);
  expect(countInspections()).toBe(1);
});

test('a change that could not be stored is fetched again after a restart', async () => {
  await phone.setConnection('wifi');
  jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  addToServer();
  await phone.synchronize();

  await phone.restart();
  await phone.synchronize();

  expect(countInspections()).toBe(1);
});

test('a corrupt cached inspection is fetched again', async () => {
  addToServer();
  await phone.setConnection('wifi');
  await phone.device.keyValueStore.setItem(`inspection:${ID}`, '{');

  await phone.restart();
  await phone.synchronize();

  expect(countInspections()).toBe(1);
});

test('each station has its own cursor', async () => {
  await phone.setConnection('wifi');

  await phone.signIn(buildAccount({ station: { id: 'station-2' } }));
  await phone.synchronize();

  expect(queries).toEqual(['', '']);
});

test('adopts the directory that the server reserved', async () => {
  const id = await captureAndAccept(phone.services);
  await phone.setConnection('wifi');

  phone.server.updateInspection(id, { directoryName: 'А123ВС77_1405_2' });
  await phone.synchronize();

  expect(phone.getInspection(id).directoryName).toBe('А123ВС77_1405_2');
});
