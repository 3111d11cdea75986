import { randomUUID } from 'expo-crypto';
import { File, Paths, type UploadOptions, type UploadResult } from 'expo-file-system';

import { deleteIfPresent, getDocumentFile, writeAllBytes } from './fileStore';
import type { FileUpload } from './types';

/** Uploads natively: unlike `fetch`, that reports progress and keeps the bytes out of JavaScript. */
export async function uploadFile({
  url,
  headers,
  path,
  offset,
  signal,
  onProgress,
}: FileUpload): Promise<UploadResult> {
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
  const remainderFile = new File(Paths.cache, `${randomUUID()}.part`);
  try {
    writeAllBytes(remainderFile, (await file.bytes()).slice(offset));
    return await remainderFile.upload(url, options);
  } finally {
    deleteIfPresent(remainderFile);
  }
}
