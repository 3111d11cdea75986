import type { CapturedImage } from '../../src/device/types';
import { PHOTO_FORMAT } from '../../src/domain/photoFormat';
import { getSlotPhase, getSlotSide, type Slot } from '../../src/domain/slots';
import { renderVehicleScene } from '../scenes/renderVehicleScene';
import { getConditions } from './conditions';

/** Returns the URL of what the stand-in camera sees. */
export function getSceneUrl(plate: string, slot: Slot): string {
  const scene = renderVehicleScene({ plate, side: getSlotSide(slot), phase: getSlotPhase(slot) });
  return getConditions().cameraImageUrl ?? `data:image/svg+xml,${encodeURIComponent(scene)}`;
}

export async function captureImage(imageUrl: string): Promise<CapturedImage> {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const scale = Math.min(1, PHOTO_FORMAT.maxSideLength / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
  canvas
    .getContext('2d', { willReadFrequently: true })!
    .drawImage(image, 0, 0, canvas.width, canvas.height);
  return {
    // `toBlob` waits for an idle period, which can take seconds on a busy page.
    encodeJpeg: async (quality) => (await fetch(canvas.toDataURL('image/jpeg', quality))).bytes(),
    release: () => {},
  };
}
