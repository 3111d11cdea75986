import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InspectionNotFound } from '../../components/inspection/InspectionNotFound';
import { MediaScreen } from '../../components/inspection/MediaScreen';
import { findFirstEmptySlot, isSlotLocked } from '../../domain/inspection';
import { parseSlot, SLOTS } from '../../domain/slots';
import { useInspection } from '../../hooks/useInspections';
import { CameraPermissionGate } from './CameraPermissionGate';
import { CaptureSequence } from './CaptureSequence';

export function CaptureScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; slot?: string }>();
  const inspection = useInspection(params.id);
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!inspection) return <InspectionNotFound />;

  const requestedSlot = parseSlot(params.slot);
  const slot =
    requestedSlot && !isSlotLocked(inspection, requestedSlot)
      ? requestedSlot
      : (findFirstEmptySlot(inspection) ?? SLOTS[0]);
  return (
    <MediaScreen plate={inspection.plate} slot={slot}>
      {/* Android releases the camera only when its view unmounts. */}
      <CameraPermissionGate>
        {isFocused && <CaptureSequence inspection={inspection} slot={slot} />}
      </CameraPermissionGate>
    </MediaScreen>
  );
}
