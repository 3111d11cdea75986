import { createHash, randomBytes } from 'node:crypto';

import sharp from 'sharp';

import type { CapturedImage } from '../src/device/types';

const COMMENT_BYTE_COUNT = 2000;

/** As wide as a thumbnail and one block high, which costs the server the least time. */
const baseJpeg = sharp({ create: { width: 480, height: 8, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();

/** Returns a small JPEG that a random comment segment makes unique. */
export async function takePicture(): Promise<CapturedImage> {
  const jpeg = await baseJpeg;
  const commentHeader = Buffer.of(0xff, 0xfe, 0, 0);
  commentHeader.writeUInt16BE(COMMENT_BYTE_COUNT + 2, 2);
  const comment = randomBytes(COMMENT_BYTE_COUNT);
  const bytes = Buffer.concat([jpeg.subarray(0, 2), commentHeader, comment, jpeg.subarray(2)]);
  return { encodeJpeg: async () => bytes, release: () => {} };
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
