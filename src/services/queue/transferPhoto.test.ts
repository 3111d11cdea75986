import { captureAndAccept, keepPhoto } from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { MINUTE_MS, TestPhone, UPLOAD_ROUTE } from '../../testing/TestPhone';

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await TestPhone.start('none');
  id = await captureAndAccept(phone.services);
});

const getPhoto = () => phone.getPhoto(id, 'entry-1');

/** Replaces the handler of the requests that carry the first photo's bytes. */
function interceptUploads(handler: (request: Request) => unknown) {
  const photo = getPhoto();
  phone.routes[UPLOAD_ROUTE] = (request) => {
    const query = new URL(request.url).searchParams;
    const isIntercepted =
      query.get('photoId') === photo.id && Number(query.get('offset')) < photo.byteCount;
    return isIntercepted ? handler(request) : phone.server.receiveBytes(request);
  };
}

function listUploadOffsets() {
  return phone.server.uploads
    .filter(({ photoId }) => photoId === getPhoto().id)
    .map(({ offset }) => offset);
}

test('a broken transfer that advanced resumes at once from its offset', async () => {
  interceptUploads(async (request) => {
    await phone.server.receiveBytes(request, 50);
    throw new TypeError('Connection reset');
  });

  await phone.setConnection('wifi');

  expect(listUploadOffsets().slice(0, 6)).toEqual([0, 50, 100, 150, 200, 250]);
  expect(getPhoto()).toMatchObject({ state: 'stored', transferDelay: null });
});

test('a stalled transfer that advanced resumes after the timeout, at no cost', async () => {
  interceptUploads(async (request) => {
    await phone.server.receiveBytes(request, 50);
    await new Promise(() => {});
  });

  await phone.setConnection('wifi');
  await phone.advanceTime(MINUTE_MS);

  expect(listUploadOffsets()).toEqual([0, 50]);
  expect(getPhoto().transferDelay).toBeNull();
});

test('a transfer without progress for 60 seconds costs an attempt', async () => {
  interceptUploads(() => new Promise(() => {}));

  await phone.setConnection('wifi');
  await phone.advanceTime(MINUTE_MS);

  expect(getPhoto().transferDelay?.attempts).toBe(1);
});

test('a slow transfer that reports progress does not time out', async () => {
  const uploadFile = jest.spyOn(phone.device, 'uploadFile');
  interceptUploads(() => new Promise(() => {}));
  await phone.setConnection('wifi');
  const [upload] = uploadFile.mock.calls[0]!;

  await phone.advanceTime(50_000);
  upload.onProgress(100);
  await phone.advanceTime(50_000);

  expect(upload.signal.aborted).toBe(false);
  expect(phone.services.queue.store.getState().sentByteCounts).toEqual({ [getPhoto().id]: 100 });
});

test('a body that arrives empty is not taken as complete, and its file stays', async () => {
  interceptUploads((request) => phone.server.receiveBytes(request, 0));

  await phone.setConnection('wifi');

  expect(getPhoto()).toMatchObject({ state: 'receiving', receivedBytes: 0 });
  expect(await phone.listPhotoFiles()).toHaveLength(8);
});

test('one photo that never arrives blocks no other, and prevents the status uploaded', async () => {
  interceptUploads(() => Promise.reject(new TypeError('Connection reset')));

  await phone.setConnection('wifi');
  await phone.advanceTime(MINUTE_MS);
  await phone.deliverPhotos(id);

  expect(phone.listReceivedPhotoIds(id)).toHaveLength(7);
  expect(phone.getStatus(id)).not.toBe('uploaded');
});

test('a checksum mismatch costs an attempt, and an intact file is then sent again', async () => {
  interceptUploads(() => createProblemResponse(422, 'checksumMismatch'));
  await phone.setConnection('wifi');
  expect(getPhoto().transferDelay).toMatchObject({ reason: 'transferFailed', attempts: 1 });

  phone.restoreRoutes();
  await phone.advanceTime(MINUTE_MS);

  expect(getPhoto().state).toBe('stored');
});

test('a checksum mismatch of a corrupt file asks for a retake', async () => {
  await phone.device.files.writeFile(getPhoto().localPath!, new Uint8Array(getPhoto().byteCount));
  interceptUploads(() => createProblemResponse(422, 'checksumMismatch'));

  await phone.setConnection('wifi');

  expect(phone.getDelay(id)?.reason).toBe('fileDamaged');
});

test('a file that the server cannot read as a JPEG asks for a retake', async () => {
  interceptUploads(() => createProblemResponse(415, 'unsupportedMediaType'));

  await phone.setConnection('wifi');

  expect(phone.getDelay(id)?.reason).toBe('fileDamaged');
});

describe('when a queued file is missing', () => {
  beforeEach(async () => {
    await phone.device.files.deleteFile(getPhoto().localPath!);
    await phone.setConnection('wifi');
  });

  test('the rest upload, and its slot asks for a retake', () => {
    expect(phone.listReceivedPhotoIds(id)).toHaveLength(7);
    expect(getPhoto().transferDelay?.reason).toBe('fileDamaged');
    expect(phone.getStatus(id)).toBe('error');
  });

  test('a retake completes the inspection', async () => {
    await keepPhoto(phone.services, id, 'entry-1');
    await phone.deliverPhotos(id);

    expect(phone.getStatus(id)).toBe('uploaded');
  });
});

test('uploads four photos at once', async () => {
  phone.deferResponses(UPLOAD_ROUTE);

  await phone.setConnection('wifi');

  expect(phone.server.uploads).toHaveLength(4);
});

test('uploads two photos at once after the link broke', async () => {
  let requestCount = 0;
  phone.routes[UPLOAD_ROUTE] = async (request) => {
    requestCount += 1;
    if (requestCount <= 4) throw new TypeError('Connection reset');
    await phone.server.receiveBytes(request);
    await new Promise(() => {});
  };

  await phone.setConnection('wifi');

  expect(phone.server.uploads).toHaveLength(2);
});
