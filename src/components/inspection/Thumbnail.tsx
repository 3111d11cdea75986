import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/inspection';
import { getSlotSide } from '../../domain/slots';
import { getCachePolicy, usePhotoSource } from '../../hooks/usePhotoSource';
import { radii, usePalette } from '../../theme';
import { VehicleOutline } from '../artwork/VehicleOutline';

const MAX_OUTLINE_WIDTH = 96;

interface ThumbnailProps {
  inspectionId: string;
  photo: Photo;
  /** Defaults to the parent's width. */
  width?: number;
}

/** A photo in a 4:3 frame. The slot's outline shows until it loads, or if it cannot. */
export function Thumbnail({ inspectionId, photo, width }: ThumbnailProps): ReactElement {
  const palette = usePalette();
  const source = usePhotoSource(inspectionId, photo, 'thumbnail');
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: width ?? '100%', backgroundColor: palette.control }]}
    >
      <VehicleOutline
        side={getSlotSide(photo.slot)}
        width={width ? width * 0.75 : MAX_OUTLINE_WIDTH}
        color={palette.textSecondary}
      />
      {source && (
        <Image
          source={source}
          cachePolicy={getCachePolicy(source)}
          recyclingKey={photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});
