import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';

import type { Inspection } from '../../domain/inspection';
import { formatUtcOffset, toStationTime } from '../../domain/stationTime';

export type ExifFields = Pick<Inspection, 'lat' | 'lon' | 'utcOffsetMinutes'> & { takenAt: string };

/** piexifjs predates this tag of EXIF 2.31. */
const OFFSET_TIME_ORIGINAL = 36881;
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_ORIGINAL]: { name: 'OffsetTimeOriginal', type: 'Ascii' },
});

const UPRIGHT_ORIENTATION = 1;
const MARKER_LENGTH = 2;
const START_OF_SCAN_MARKER = 0xffda;
/** piexifjs works on strings with one character per byte. */
const IS_LATIN1 = true;

/** Returns `jpeg` with its EXIF replaced by the station's time and registered point. */
export function insertExif(
  jpeg: Uint8Array,
  { takenAt, utcOffsetMinutes, lat, lon }: ExifFields,
): Uint8Array {
  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: UPRIGHT_ORIENTATION },
    Exif: {
      [piexif.ExifIFD.ExifVersion]: '0231',
      [piexif.ExifIFD.DateTimeOriginal]: toStationTime(takenAt, utcOffsetMinutes).format(
        'YYYY:MM:DD HH:mm:ss',
      ),
      [OFFSET_TIME_ORIGINAL]: formatUtcOffset(utcOffsetMinutes),
    },
    GPS: {
      [piexif.GPSIFD.GPSVersionID]: [2, 3, 0, 0],
      [piexif.GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
      [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(lat),
      [piexif.GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
      [piexif.GPSIFD.GPSLongitude]: piexif.GPSHelper.degToDmsRational(lon),
      // The first eight bytes name the text's encoding.
      [piexif.GPSIFD.GPSProcessingMethod]: 'ASCII\0\0\0MANUAL',
    },
  });
  // Converting the image data to a string and back would block the UI for several frames.
  const dataOffset = findImageDataOffset(jpeg);
  const header = piexif.insert(exif, strFromU8(jpeg.subarray(0, dataOffset), IS_LATIN1));
  const result = new Uint8Array(header.length + jpeg.length - dataOffset);
  result.set(strToU8(header, IS_LATIN1));
  result.set(jpeg.subarray(dataOffset), header.length);
  return result;
}

/** Returns the offset after the start-of-scan marker, where piexifjs stops parsing. */
function findImageDataOffset(jpeg: Uint8Array): number {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  let offset = MARKER_LENGTH;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER)
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  return offset + MARKER_LENGTH;
}
