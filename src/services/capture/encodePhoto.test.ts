import { parse as parseExif } from 'exifr';
import sharp from 'sharp';

import { encodePhoto } from './encodePhoto';

const FIELDS = {
  takenAt: '2027-01-09T13:59:30.000Z',
  utcOffsetMinutes: 600,
  lat: 43.115542,
  lon: 131.885494,
};

function createSource() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'red' } }).jpeg();
}

function createImage(
  encodeJpeg: (quality: number) => Promise<Uint8Array> = () => createSource().toBuffer(),
) {
  return { encodeJpeg: jest.fn(encodeJpeg), release: jest.fn() };
}

async function createJpegOfSize(byteCount: number) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(await createSource().toBuffer());
  bytes.set([0xff, 0xd9], byteCount - 2);
  return bytes;
}

function readExif(bytes: Uint8Array) {
  return parseExif(bytes, { reviveValues: false, translateValues: false });
}

test('an independent reader finds the station’s time, offset and position', async () => {
  const exif = await readExif(await encodePhoto(createImage(), FIELDS));

  expect(exif).toMatchObject({
    DateTimeOriginal: '2027:01:09 23:59:30',
    OffsetTimeOriginal: '+10:00',
    latitude: expect.closeTo(FIELDS.lat, 5),
    longitude: expect.closeTo(FIELDS.lon, 5),
  });
  expect(String.fromCharCode(...exif.GPSProcessingMethod)).toBe('ASCII\0\0\0MANUAL');
});

test('a station beyond the 180th meridian keeps the sign of its longitude', async () => {
  const exif = await readExif(await encodePhoto(createImage(), { ...FIELDS, lon: -173.2258 }));

  expect(exif.longitude).toBeCloseTo(-173.2258, 5);
});

test('the encoder’s own EXIF is replaced, and the orientation is 1', async () => {
  const image = createImage(() =>
    createSource()
      .withExif({ IFD0: { Make: 'Phone' } })
      .toBuffer(),
  );

  const exif = await readExif(await encodePhoto(image, FIELDS));

  expect([exif.Make, exif.Orientation]).toEqual([undefined, 1]);
});

test('the quality drops from 0.8 until the file fits 700,000 bytes with its EXIF', async () => {
  const image = createImage((quality) => createJpegOfSize(Math.round(quality * 1_000_000)));

  const bytes = await encodePhoto(image, FIELDS);

  expect(image.encodeJpeg.mock.calls.flat()).toEqual([0.8, 0.7, 0.6]);
  expect(bytes.length).toBeLessThanOrEqual(700_000);
});

test('a truncated JPEG is refused, and the image is still released', async () => {
  const image = createImage(async () => (await createSource().toBuffer()).subarray(0, -2));

  await expect(encodePhoto(image, FIELDS)).rejects.toThrow('JPEG has no end marker');
  expect(image.release).toHaveBeenCalled();
});
