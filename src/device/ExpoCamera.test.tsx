import { render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { ExpoCamera } from './ExpoCamera';
import type { CameraHandle } from './types';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockGravity = makeMutable({ x: 0, y: -9.8 });
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: () => ({ sensor: mockGravity }),
}));

function renderCamera() {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onError: jest.fn(),
    onRotationChange: jest.fn(),
  };
  render(<ExpoCamera {...props} isTorchOn={false} />);
  return props;
}

async function takePicture(width = 4000, height = 3000) {
  const picture = { width, height, release: jest.fn() };
  const rendered = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => rendered, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const takePictureAsync = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue(picture as never);
  const { ref } = renderCamera();
  return { image: await ref.current!.takePicture(), picture, context, rendered, takePictureAsync };
}

test('the capture has none of the options that leave pixels unrotated', async () => {
  const { takePictureAsync } = await takePicture();

  expect(takePictureAsync).toHaveBeenLastCalledWith({ pictureRef: true, quality: 1 });
});

test('the picture size is limited on Android only, since iOS accepts only its presets', async () => {
  await takePicture();

  expect(screen.UNSAFE_getByType(CameraView).props.pictureSize).toBe(
    Platform.OS === 'android' ? '4160x3120' : undefined,
  );
});

test.each([
  [4000, 3000, [{ width: 1920 }]],
  [3000, 4000, [{ height: 1920 }]],
  [1600, 1200, []],
])('a %d×%d picture is resized with %j', async (width, height, expected) => {
  const { context } = await takePicture(width, height);

  expect(context.resize.mock.calls.flat()).toEqual(expected);
});

test('turning the phone to landscape is reported', async () => {
  const { onRotationChange } = renderCamera();

  mockGravity.set({ x: -9.8, y: 0 });

  await waitFor(() => expect(onRotationChange).toHaveBeenLastCalledWith(90));
});

test('the full-size bitmap is released before encoding', async () => {
  const { picture, context } = await takePicture();

  expect(picture.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('encoding returns the bytes and leaves no cache file', async () => {
  const { image, rendered } = await takePicture();
  const cacheFile = new File(Paths.cache, 'encoded.jpg');
  cacheFile.write(Uint8Array.of(1, 2));
  rendered.saveAsync.mockResolvedValue({ uri: cacheFile.uri });

  expect(await image.encodeJpeg(0.8)).toEqual(Uint8Array.of(1, 2));
  expect(cacheFile.exists).toBe(false);
});
