import { useEffect, useState } from 'react';

import { useDevice, useServices } from '../contexts/AppContext';
import { watchForChanges } from '../services/sync/watchForChanges';
import { useForegroundEffect } from './useForegroundEffect';

/** Runs the services while the UI is mounted. Returns whether the stored state has loaded. */
export function useServiceLifecycle(): boolean {
  const services = useServices();
  const device = useDevice();
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    services.loadStoredState().then(() => setIsLoaded(true), setLoadError);
  }, [services]);

  useEffect(
    () => (isLoaded ? watchForChanges(services, device) : undefined),
    [services, device, isLoaded],
  );

  useForegroundEffect(() => void services.synchronize());

  if (loadError) throw loadError;
  return isLoaded;
}
