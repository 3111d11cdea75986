import { randomUUID } from 'expo-crypto';
import { File, Paths, type UploadOptions } from 'expo-file-system';

import { deleteIfPresent, getDocumentFile, writeAllBytes } from './fileStore';
import type { Device, FileUpload } from './types';

/** Uploads natively: unlike `fetch`, that reports progress and keeps the bytes out of JavaScript. */
export async function uploadFile({
  url,
  headers,
  path,
  offset,
  signal,
  onProgress,
}: FileUpload): ReturnType<Device['uploadFile']> {
  const file = getDocumentFile(path);
  // iOS does not check this, and may send an empty body.
  if (!file.exists) throw new Error(`File does not exist: path=${path}`);
  const options: UploadOptions = {
    headers,
    signal,
    // An iOS background session would ignore Wi-Fi-only, and lose its result when the app ends.
    sessionType: 'foreground',
    // An upload that completes despite its cancellation still reports a last progress event.
    onProgress: ({ bytesSent }) => {
      if (!signal.aborted) onProgress(bytesSent);
    },
  };
  if (offset === 0) return file.upload(url, options);

  // The native upload takes no byte range, so the remainder goes through a temporary file.
  const remainder = (await file.bytes()).slice(offset);
  const remainderFile = new File(Paths.cache, `${randomUUID()}.part`);
  try {
    writeAllBytes(remainderFile, remainder);
  } catch {
    // A phone with a full disk must still deliver its photos, if without progress events.
    deleteIfPresent(remainderFile);
    const response = await fetch(url, { method: 'POST', headers, body: remainder, signal });
    return { status: response.status, body: await response.text() };
  }
  return remainderFile.upload(url, options).finally(() => deleteIfPresent(remainderFile));
}
