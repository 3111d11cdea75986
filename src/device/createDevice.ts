import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Appearance, Linking, Share } from 'react-native';

import { ExpoCamera } from './ExpoCamera';
import { fileStore } from './fileStore';
import { locationProvider } from './locationProvider';
import { createNetworkMonitor } from './networkMonitor';
import { createPermission } from './permission';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';
import type { Device } from './types';
import { uploadFile } from './uploadFile';

const HAPTIC_PLAYERS = {
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** `PinMap` is a parameter, because the dev entry cannot bundle react-native-maps for a browser. */
export function createDevice(apiUrl: string, PinMap: Device['PinMap']): Device {
  return {
    apiUrl,
    keyValueStore: AsyncStorage,
    tokenStore,
    files: fileStore,
    network: createNetworkMonitor(),
    crypto: {
      getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
      computeSha256: (bytes) =>
        Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
    },
    uploadFile,
    Camera: ExpoCamera,
    cameraPermission: createPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    location: locationProvider,
    PinMap,
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    openSystemSettings: () => void Linking.openSettings(),
    shareFile,
    shareText: async (message) => void (await Share.share({ message })),
  };
}
