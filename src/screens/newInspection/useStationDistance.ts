import { useEffect, useState } from 'react';

import { useDevice } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import type { LocationProvider } from '../../device/types';
import { type GeoPoint, measureStationDistance } from '../../domain/distance';

interface StationDistance {
  /** Null until a fix arrives, and for good without one. */
  distanceMeters: number | null;
  waitForDistance(): Promise<number | null>;
}

/** Starts one measurement when the screen opens. */
export function useStationDistance(): StationDistance {
  const { location } = useDevice();
  const { station } = useMembership();
  const [measurement] = useState(() => measureDistance(location, station));
  const [distanceMeters, setDistanceMeters] = useState<number | null>(null);
  useEffect(() => void measurement.then(setDistanceMeters), [measurement]);
  return { distanceMeters, waitForDistance: () => measurement };
}

async function measureDistance(
  { permission, getFix }: LocationProvider,
  station: GeoPoint,
): Promise<number | null> {
  if ((await permission.getStatus()) === 'denied' || (await permission.request()) !== 'granted')
    return null;
  const fix = await getFix();
  return fix && measureStationDistance(fix, station, Date.now());
}
