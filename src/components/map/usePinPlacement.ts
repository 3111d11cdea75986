import { useEffect, useEffectEvent, useRef } from 'react';

import type { PinMapProps } from '../../device/types';
import type { GeoPoint } from '../../domain/distance';
import { projectPoint, unprojectPoint, type WorldPoint } from './projection';

/** About 10 cm. */
const DECIMAL_COUNT = 6;
/** In degrees. The parent may round a point before it passes it back. */
const ECHO_TOLERANCE = 1e-5;

/**
 * Returns the function that reports a pin placed on the map. Calls `onExternalPoint` only for a
 * `point` from elsewhere, so that the map does not move under the user's finger.
 */
export function usePinPlacement(
  { point, onPointChange }: PinMapProps,
  onExternalPoint: (point: WorldPoint) => void,
): (point: WorldPoint) => void {
  const reportedPointRef = useRef(point);
  const handlePoint = useEffectEvent((nextPoint: GeoPoint) => {
    const reportedPoint = reportedPointRef.current;
    reportedPointRef.current = null;
    const isEcho =
      reportedPoint !== null &&
      Math.hypot(nextPoint.lat - reportedPoint.lat, nextPoint.lon - reportedPoint.lon) <
        ECHO_TOLERANCE;
    if (!isEcho) onExternalPoint(projectPoint(nextPoint));
  });

  const { lat, lon } = point ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) handlePoint({ lat, lon });
  }, [lat, lon]);

  return (worldPoint) => {
    const exactPoint = unprojectPoint(worldPoint);
    reportedPointRef.current = {
      lat: Number(exactPoint.lat.toFixed(DECIMAL_COUNT)),
      lon: Number(exactPoint.lon.toFixed(DECIMAL_COUNT)),
    };
    onPointChange(reportedPointRef.current);
  };
}
