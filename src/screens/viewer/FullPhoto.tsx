import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VehicleOutline } from '../../components/artwork/VehicleOutline';
import { OverlayLabel } from '../../components/inspection/OverlayLabel';
import { Column, Notice } from '../../components/ui';
import type { Photo } from '../../domain/inspection';
import { getSlotSide } from '../../domain/slots';
import { getCachePolicy, usePhotoSource } from '../../hooks/usePhotoSource';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { mediaPalette, spacing } from '../../theme';
import { ZoomableView } from './ZoomableView';

interface FullPhotoProps {
  inspectionId: string;
  photo: Photo;
  onSwipe(direction: -1 | 1): void;
}

/** Shows the local file, or else the thumbnail until the server's copy has loaded. */
export function FullPhoto({ inspectionId, photo, onSwipe }: FullPhotoProps): ReactElement {
  const t = useTranslation();
  const source = usePhotoSource(inspectionId, photo, 'full');
  const thumbnailSource = usePhotoSource(inspectionId, photo, 'thumbnail');
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [hasThumbnail, setHasThumbnail] = useState(false);
  const needsPlaceholder = !source?.isLocal && loadState !== 'loaded';

  return (
    <Column isFlexible align="center" justify="center">
      {needsPlaceholder && !hasThumbnail && (
        <VehicleOutline
          side={getSlotSide(photo.slot)}
          width={240}
          color={mediaPalette.borderStrong}
        />
      )}
      <ZoomableView label={describeSlot(photo.slot, t)} onSwipe={onSwipe}>
        {needsPlaceholder && (
          <Image
            source={thumbnailSource}
            contentFit="contain"
            accessibilityLabel=""
            onLoad={() => setHasThumbnail(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {loadState !== 'failed' && (
          <Image
            source={source}
            cachePolicy={getCachePolicy(source)}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel=""
            onLoad={() => setLoadState('loaded')}
            onError={() => setLoadState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ZoomableView>
      <View style={styles.message}>
        {source && needsPlaceholder && loadState === 'loading' && (
          <OverlayLabel text={t.viewer.loading} isBusy />
        )}
        {!source && <Notice tone="neutral" title={t.viewer.unavailable} />}
        {loadState === 'failed' && (
          <Notice
            tone="neutral"
            title={hasThumbnail ? t.viewer.thumbnailOnly : t.viewer.unavailable}
            action={{ label: t.common.retry, onPress: () => setLoadState('loading') }}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
});
