import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

const BYTES = Uint8Array.of(1, 2, 3);

test('a written file is the only entry of its new directory', async () => {
  await fileStore.writeFile('written/a.jpg', BYTES);

  expect(await fileStore.listFileNames('written')).toEqual(['a.jpg']);
  expect(await fileStore.readFile('written/a.jpg')).toEqual(BYTES);
});

test('a failed write leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeFile('failed/a.jpg', BYTES)).rejects.toThrow('ENOSPC');
  expect(await fileStore.listFileNames('failed')).toEqual([]);
});

test('a partial write rejects and leaves no file', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    write.call(this, BYTES.slice(0, 2));
  });

  await expect(fileStore.writeFile('partial/a.jpg', BYTES)).rejects.toThrow('Incomplete write');
  expect(await fileStore.listFileNames('partial')).toEqual([]);
});

test('a missing file is null, not an error', async () => {
  await fileStore.deleteFile('missing/a.jpg');

  expect([
    await fileStore.readFile('missing/a.jpg'),
    fileStore.getByteCount('missing/a.jpg'),
  ]).toEqual([null, null]);
});

test('a path is resolved against the current document directory', () => {
  expect(fileStore.getUri('photos/a.jpg')).toBe(Paths.join(Paths.document, 'photos/a.jpg'));
});
