import { captureAndAccept } from '../testing/inspections';
import { TestPhone } from '../testing/TestPhone';
import { Services } from './Services';

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await TestPhone.start('none');
  id = await captureAndAccept(phone.services);
  phone.services.queue.stop();
  phone.device.setConnection('wifi');
});

describe('a headless start', () => {
  test('has sent every photo when synchronize resolves', async () => {
    await new Services(phone.device).synchronize();

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('also sends them when AsyncStorage has lost the account', async () => {
    await phone.clearAsyncStorage();

    await new Services(phone.device).synchronize();

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });

  test('ends when the server is unreachable', async () => {
    for (const route of Object.keys(phone.routes)) delete phone.routes[route];

    await expect(new Services(phone.device).synchronize()).resolves.toBeUndefined();
  });

  test('loads the storage again after the files were unreadable', async () => {
    jest.spyOn(phone.device.files, 'listFileNames').mockRejectedValueOnce(new Error('Locked'));
    const services = new Services(phone.device);
    await expect(services.synchronize()).rejects.toThrow('Locked');

    await services.synchronize();

    expect(phone.listReceivedPhotoIds(id)).toHaveLength(8);
  });
});
