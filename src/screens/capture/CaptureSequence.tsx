import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getCardRoute } from '../../components/inspection/routes';
import { Button } from '../../components/ui';
import { findPhoto, type Inspection, isSlotLocked } from '../../domain/inspection';
import { type Slot, SLOTS } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { CameraSession } from './CameraSession';
import { CaptureMessage } from './CaptureMessage';

interface CaptureSequenceProps {
  inspection: Inspection;
  slot: Slot;
}

/** Leads from slot to slot: through the entry, the question after it, the exit, and to the card. */
export function CaptureSequence({ inspection, slot }: CaptureSequenceProps): ReactElement {
  const t = useTranslation();
  const [view, setView] = useState<'camera' | 'cameraError' | 'entryComplete'>('camera');
  const [isOpenedForRetake] = useState(findPhoto(inspection, slot) !== undefined);

  function openSlot(newSlot: Slot): void {
    router.setParams({ slot: newSlot });
    setView('camera');
  }

  // `inspection` is the value from before Keep here, so the exit is still locked after the last entry photo.
  function handleKept(): void {
    const nextSlot = SLOTS.find((other) => other !== slot && !findPhoto(inspection, other));
    if (!nextSlot || isOpenedForRetake) router.dismissTo(getCardRoute(inspection.id));
    else if (isSlotLocked(inspection, nextSlot)) setView('entryComplete');
    else openSlot(nextSlot);
  }

  switch (view) {
    case 'camera':
      return (
        <CameraSession
          inspection={inspection}
          slot={slot}
          onSelectSlot={openSlot}
          onKept={handleKept}
          onCameraError={() => setView('cameraError')}
        />
      );
    case 'cameraError':
      return (
        <CaptureMessage illustration="failure" {...t.capture.cameraError}>
          <Button label={t.common.retry} icon="refresh" onPress={() => setView('camera')} />
        </CaptureMessage>
      );
    case 'entryComplete': {
      const { shootExit, ...message } = t.capture.entryComplete;
      return (
        <CaptureMessage illustration="entryComplete" {...message}>
          <Button
            label={shootExit}
            icon="camera-outline"
            variant="secondary"
            size="gloved"
            onPress={() => openSlot('exit-1')}
          />
          <Button
            label={t.inspection.backToLog}
            size="gloved"
            onPress={() => router.dismissTo('/')}
          />
        </CaptureMessage>
      );
    }
  }
}
