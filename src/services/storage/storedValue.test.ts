import { TestPhone } from '../../testing/TestPhone';
// What version 1 of the format wrote. Phones hold such data, so it must load unedited for good.
import fixture from './formatVersion1.fixture.json';
import { parseStoredValue } from './storedValue';

const INSPECTION_ID = 'format-1-inspection';

async function loadFixture({ hasAsyncStorage }: { hasAsyncStorage: boolean }) {
  const phone = await TestPhone.start('none');
  const { files, keyValueStore } = phone.device;
  await phone.clearAsyncStorage();
  for (const [key, value] of Object.entries(hasAsyncStorage ? fixture.asyncStorage : {})) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
  for (const [path, content] of Object.entries(fixture.files)) {
    await files.writeFile(path, new TextEncoder().encode(JSON.stringify(content)));
  }
  await phone.restart();
  return phone;
}

describe('format version 1', () => {
  test.each([true, false])(
    'loads and uploads, with hasAsyncStorage=%s',
    async (hasAsyncStorage) => {
      const phone = await loadFixture({ hasAsyncStorage });

      await phone.setConnection('wifi');

      expect(phone.listReceivedPhotoIds(INSPECTION_ID)).toEqual(['retake', 'second']);
      expect(phone.server.inspections.get(INSPECTION_ID)?.plate).toBe('А123ВС 77');
      expect(await phone.listPhotoFiles()).toEqual(['original.jpg', 'retake.jpg', 'second.jpg']);
    },
  );

  test("restores the queue's state", async () => {
    const phone = await loadFixture({ hasAsyncStorage: true });

    expect(phone.getPhoto(INSPECTION_ID, 'entry-2').transferDelay?.attempts).toBe(2);
  });

  test('restores the account and the preferences', async () => {
    const { services } = await loadFixture({ hasAsyncStorage: true });

    expect(services.session.store.getState().account?.station?.id).toBe('station-1');
    expect(services.preferencesStore.getState().isWifiOnly).toBe(true);
  });

  test('continues the log from its cursor', async () => {
    const phone = await loadFixture({ hasAsyncStorage: true });
    const listInspections = jest.fn(phone.server.routes['GET /inspections']);
    phone.routes['GET /inspections'] = listInspections;

    await phone.setConnection('wifi');

    expect(listInspections.mock.calls[0]?.[0].url).toContain('changedSince=42');
  });
});

test.each([null, '', '{"formatVersion":1,"val', 'null', '{"formatVersion":2,"value":{}}'])(
  'parseStoredValue returns null for %p',
  (text) => expect(parseStoredValue(text)).toBeNull(),
);
