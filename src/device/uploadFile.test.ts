import { File, Paths, type UploadOptions } from 'expo-file-system';

import { fileStore } from './fileStore';
import type { FileUpload } from './types';
import { uploadFile } from './uploadFile';

beforeEach(() => fileStore.writeFile('photos/a.jpg', Uint8Array.of(1, 2, 3)));

async function sendUpload(path: string, offset: number, overrides?: Partial<FileUpload>) {
  const sent: { bytes: number[]; options?: UploadOptions }[] = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    this: File,
    _url,
    options,
  ) {
    sent.push({ bytes: [...(await this.bytes())], options });
    return { status: 204, body: '', headers: {} };
  });
  const { signal } = new AbortController();
  await uploadFile({
    url: 'https://api.example.com',
    headers: {},
    path,
    offset,
    signal,
    onProgress: jest.fn(),
    ...overrides,
  });
  return sent;
}

test('a whole file goes through a foreground session', async () => {
  expect(await sendUpload('photos/a.jpg', 0)).toMatchObject([
    { bytes: [1, 2, 3], options: { sessionType: 'foreground' } },
  ]);
});

test('a resumed upload sends only the remainder, and leaves no temporary file', async () => {
  expect(await sendUpload('photos/a.jpg', 2)).toMatchObject([{ bytes: [3] }]);
  expect(Paths.cache.list()).toEqual([]);
});

test('with a full disk, the remainder is sent from memory', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  const fetch = jest.spyOn(globalThis, 'fetch');
  fetch.mockResolvedValueOnce(new Response(null, { status: 204 }));

  await sendUpload('photos/a.jpg', 2);

  expect(fetch.mock.lastCall![1]).toMatchObject({ method: 'POST', body: Uint8Array.of(3) });
});

test('a missing file is never handed to the native upload', async () => {
  await expect(sendUpload('photos/missing.jpg', 0)).rejects.toThrow('File does not exist');
});

test('progress after an abort is not reported', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const [request] = await sendUpload('photos/a.jpg', 0, { signal: controller.signal, onProgress });

  request!.options!.onProgress!({ bytesSent: 1, totalBytes: 3 });
  controller.abort();
  request!.options!.onProgress!({ bytesSent: 3, totalBytes: 3 });

  expect(onProgress.mock.calls).toEqual([[1]]);
});
