import type { PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getResizeTarget } from '../domain/photoFormat';
import type { CapturedImage } from './types';

/** Scales `picture` to the photo format, and releases its full-size bitmap of about 48 MB. */
export async function scalePicture(picture: PictureRef): Promise<CapturedImage> {
  const context = ImageManipulator.manipulate(picture);
  try {
    const resizeTarget = getResizeTarget(picture);
    if (resizeTarget) context.resize(resizeTarget);
    const image = await context.renderAsync();
    return { encodeJpeg: (quality) => encodeJpeg(image, quality), release: () => image.release() };
  } finally {
    context.release();
    picture.release();
  }
}

async function encodeJpeg(image: ImageRef, quality: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const cacheFile = new File(uri);
  const bytes = await cacheFile.bytes();
  cacheFile.delete();
  return bytes;
}
