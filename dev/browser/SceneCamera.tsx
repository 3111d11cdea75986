import { useLocalSearchParams } from 'expo-router';
import {
  type DragEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import type { CameraProps } from '../../src/device/types';
import type { Slot } from '../../src/domain/slots';
import { useInspection } from '../../src/hooks/useInspections';
import { captureImage, getSceneUrl } from './captureImage';
import { getConditions } from './conditions';

/** The stand-in camera. It sees a drawing of the route's vehicle and slot, or an image dropped on it. */
export function SceneCamera({
  ref,
  isTorchOn,
  onReady,
  onError,
  onRotationChange,
}: CameraProps): ReactElement | null {
  const { id, slot = 'entry-1' } = useLocalSearchParams<{ id: string; slot?: Slot }>();
  const { plate } = useInspection(id)!;
  const [droppedImageUrl, setDroppedImageUrl] = useState<string | null>(null);
  const imageUrl = droppedImageUrl ?? getSceneUrl(plate, slot);
  const { camera, rotationDegrees } = getConditions();

  useImperativeHandle(ref, () => ({ takePicture: () => captureImage(imageUrl) }));

  const reportState = useEffectEvent(camera === 'working' ? onReady : onError);
  useEffect(() => {
    if (camera !== 'starting') reportState();
  }, [camera]);
  useEffect(() => onRotationChange(rotationDegrees), [onRotationChange, rotationDegrees]);

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) setDroppedImageUrl(URL.createObjectURL(file));
  }

  if (camera !== 'working') return null;
  return (
    <img
      alt=""
      src={imageUrl}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: `rotate(${rotationDegrees}deg) scale(${rotationDegrees % 180 === 0 ? 1 : 4 / 3})`,
        // Continues the hall's ceiling and floor above and below the picture.
        background: 'linear-gradient(#15171d, #565c66 22%, #5d646e 78%, #000)',
        filter: isTorchOn ? 'brightness(1.2)' : undefined,
      }}
    />
  );
}
