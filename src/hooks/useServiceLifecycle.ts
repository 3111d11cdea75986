import { useEffect, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Runs the services while the UI is mounted. Returns whether the stored state has loaded. */
export function useServiceLifecycle(): boolean {
  const services = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    services.loadStoredState().then(() => setIsLoaded(true), setLoadError);
  }, [services]);

  useEffect(() => {
    if (!isLoaded) return;
    void services.synchronize();
    return services.startWatching();
  }, [services, isLoaded]);

  useForegroundEffect(() => void services.synchronize());

  if (loadError) throw loadError;
  return isLoaded;
}
