import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createMemoryDevice } from '../../dev/memory/memoryDevice';
import type {
  CameraProps,
  CapturedImage,
  Device,
  PermissionStatus,
  PinMapProps,
} from '../device/types';
import type { LocationFix } from '../domain/distance';

/** The markers of a JPEG, with no picture between them: SOI, an empty DQT, SOS and EOI. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xdb, 0, 2, 0xff, 0xda, 0, 2, 0xff, 0xd9);

export const TEST_IMAGE: CapturedImage = { encodeJpeg: async () => JPEG_BYTES, release: () => {} };

/** A test rotates the phone with `fireEvent(camera, 'rotationChange', rotationDegrees)`. */
function TestCamera({ ref, onReady }: CameraProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => TEST_IMAGE }));
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  return <View testID="camera" />;
}

/** A test places the pin with `fireEvent(map, 'pointChange', point)`. */
function TestPinMap(props: PinMapProps) {
  return <View testID="pin-map" {...props} />;
}

function createGrantedPermission() {
  return {
    getStatus: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    request: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
  };
}

export function createTestDevice() {
  const screenCapabilities = {
    Camera: TestCamera as Device['Camera'],
    cameraPermission: createGrantedPermission(),
    location: {
      permission: createGrantedPermission(),
      getFix: jest.fn(async (): Promise<LocationFix | null> => null),
    },
    PinMap: TestPinMap,
    playHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    openSystemSettings: jest.fn(),
    shareFile: jest.fn(async (_fileName: string, _bytes: Uint8Array) => {}),
    shareText: jest.fn(async (_text: string) => {}),
  };
  return { ...createMemoryDevice('https://api.example.com'), ...screenCapabilities };
}
