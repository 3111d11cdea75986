import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';

import { useDevice, useServices } from '../../contexts/AppContext';
import type { CameraHandle } from '../../device/types';
import type { Inspection } from '../../domain/inspection';
import type { Picture } from '../../domain/inspectionChanges';
import type { Slot } from '../../domain/slots';
import { usePreference } from '../../hooks/usePreference';

export type ShutterState =
  | { step: 'aiming'; hasSaveFailed?: boolean }
  | { step: 'countdown'; secondsLeft: number }
  | { step: 'saving' }
  | { step: 'preview' | 'keeping'; picture: Picture; hasSaveFailed?: boolean };

export interface ShutterOptions {
  inspection: Inspection;
  slot: Slot;
  onKept(): void;
  onCameraError(): void;
}

interface Shutter {
  state: ShutterState;
  pressShutter(): void;
  keepPicture(): void;
  /** Stops the countdown, or discards the previewed picture. */
  returnToAiming(): void;
}

/** One photo's way from the shutter, through the self-timer and the preview, to Keep. */
export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  { inspection, slot, onKept, onCameraError }: ShutterOptions,
): Shutter {
  const { playHaptic } = useDevice();
  const { editor, photoFiles } = useServices();
  const [selfTimerSeconds] = usePreference('selfTimerSeconds');
  const [state, setState] = useState<ShutterState>({ step: 'aiming' });

  async function countDown(secondsLeft: number): Promise<void> {
    if (secondsLeft > 0) return setState({ step: 'countdown', secondsLeft });
    setState({ step: 'saving' });
    playHaptic('shutter');
    try {
      const picture = await editor.capturePicture(inspection, () => {
        const image = cameraRef.current!.takePicture();
        image.catch(onCameraError);
        return image;
      });
      setState({ step: 'preview', picture });
    } catch {
      playHaptic('warning');
      setState({ step: 'aiming', hasSaveFailed: true });
    }
  }

  async function keepPicture(): Promise<void> {
    if (state.step !== 'preview') return;
    setState({ step: 'keeping', picture: state.picture });
    try {
      await editor.keepPicture(inspection.id, slot, state.picture);
    } catch {
      playHaptic('warning');
      return setState({ ...state, hasSaveFailed: true });
    }
    onKept();
    setState({ step: 'aiming' });
  }

  function returnToAiming(): void {
    if (state.step === 'preview') void photoFiles.deleteFiles([state.picture.localPath]);
    if (state.step === 'preview' || state.step === 'countdown') setState({ step: 'aiming' });
  }

  const handleTick = useEffectEvent(countDown);
  useEffect(() => {
    if (state.step !== 'countdown') return;
    const timer = setTimeout(() => handleTick(state.secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [state]);

  const handleBackPress = useEffectEvent(() => {
    returnToAiming();
    return state.step !== 'aiming';
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return {
    state,
    pressShutter: () => void countDown(selfTimerSeconds),
    keepPicture,
    returnToAiming,
  };
}
