import type { ComponentType, Ref } from 'react';

import type { GeoPoint, LocationFix } from '../domain/distance';

/** What the services need. None of it draws, so it also serves the background task. */
export interface HeadlessDevice {
  apiUrl: string;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  files: FileStore;
  network: NetworkMonitor;
  crypto: CryptoProvider;
  /** Sends a POST request, and resolves for any HTTP status. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}

/** The phone's capabilities. An entry point builds one and passes it to `App`. */
export interface Device extends HeadlessDevice {
  Camera: ComponentType<CameraProps>;
  cameraPermission: Permission;
  location: LocationProvider;
  PinMap: ComponentType<PinMapProps>;
  playHaptic(kind: 'shutter' | 'success' | 'warning'): void;
  /** Applies to what the system draws for the app: the keyboard, menus and the share sheet. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  openSystemSettings(): void;
  shareFile(fileName: string, bytes: Uint8Array): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  /** May reject while the phone is locked. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Every `path` is relative to the document directory, whose location can change between launches. */
export interface FileStore {
  /** Creates the file whole, or not at all. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  deleteFile(path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** Returns null when the file does not exist. */
  getByteCount(path: string): number | null;
  getUri(path: string): string;
  getFreeByteCount(): number | null;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** The body is the file's content from this byte on. */
  offset: number;
  signal: AbortSignal;
  /** `sentByteCount` counts from `offset`. */
  onProgress(sentByteCount: number): void;
}

export type Connection = 'none' | 'wifi' | 'cellular';

export interface NetworkMonitor {
  getConnection(): Promise<Connection>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (connection: Connection) => void): () => void;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export interface LocationProvider {
  permission: Permission;
  /** Needs the permission. Resolves to null when no fix arrives within a few seconds. */
  getFix(): Promise<LocationFix | null>;
}

/** A picture in memory: upright, and already scaled to the photo format. */
export interface CapturedImage {
  encodeJpeg(quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface CameraHandle {
  takePicture(): Promise<CapturedImage>;
}

/** The clockwise rotation that makes the portrait-locked screen's content upright for the user. */
export type RotationDegrees = 0 | 90 | 180 | 270;

/** The preview fills its parent. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
  onRotationChange(rotationDegrees: RotationDegrees): void;
}

/** The map fills its parent. */
export interface PinMapProps {
  point: GeoPoint | null;
  onPointChange(point: GeoPoint): void;
}
