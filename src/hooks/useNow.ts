import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

/** Returns the phone's time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useForegroundEffect(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
