import type { CapturedImage } from '../../device/types';
import { PHOTO_FORMAT } from '../../domain/photoFormat';
import { type ExifFields, insertExif } from './exif';

/** Returns the photo's final bytes, which never change afterwards, and releases `image`. */
export async function encodePhoto(
  image: CapturedImage,
  exifFields: ExifFields,
): Promise<Uint8Array> {
  try {
    for (const quality of PHOTO_FORMAT.jpegQualities) {
      const jpeg = await image.encodeJpeg(quality);
      // On a full disk, Android's encoder can report success for a truncated file.
      if (jpeg[jpeg.length - 2] !== 0xff || jpeg[jpeg.length - 1] !== 0xd9) {
        throw new Error(`JPEG has no end marker: byteCount=${jpeg.length}`);
      }
      const bytes = insertExif(jpeg, exifFields);
      if (bytes.length <= PHOTO_FORMAT.maxByteCount) return bytes;
    }
    throw new Error(`Photo exceeds maxByteCount=${PHOTO_FORMAT.maxByteCount} at every quality`);
  } finally {
    image.release();
  }
}
