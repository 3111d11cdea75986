import type { ImageProps, ImageSource } from 'expo-image';

import { useDevice, useServices } from '../contexts/AppContext';
import { isOnServer, type Photo } from '../domain/inspection';

type PhotoSource = ImageSource & { isLocal: boolean };

/** Returns this phone's file if it has one, else the server's copy, else null. */
export function usePhotoSource(
  inspectionId: string,
  photo: Photo,
  size: 'full' | 'thumbnail',
): PhotoSource | null {
  const { files } = useDevice();
  const { api, photoFiles } = useServices();
  if (photoFiles.hasExpectedSize(photo))
    return { uri: files.getUri(photo.localPath!), isLocal: true };
  if (!isOnServer(photo)) return null;
  const route = `/inspections/${inspectionId}/photos/${photo.slot}${size === 'thumbnail' ? '/thumbnail' : ''}`;
  return { ...api.getImageSource(`${route}?photoId=${photo.id}`), isLocal: false };
}

/** On iOS, the disk cache would hold a second copy of each local photo. */
export function getCachePolicy(source: PhotoSource | null): ImageProps['cachePolicy'] {
  return source?.isLocal ? 'none' : 'disk';
}
