import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '../../contexts/AppContext';
import type { LocationFix } from '../../domain/distance';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';

interface PositionResult {
  isDenied: boolean;
  fix: LocationFix | null;
}

/** Asks for the permission and a fix, and asks again once the system settings have granted it. */
export function useCurrentPosition(
  onFix: (fix: LocationFix) => void,
): UseMutationResult<PositionResult, Error, void> {
  const { location } = useDevice();
  const position = useMutation({
    async mutationFn(): Promise<PositionResult> {
      const isDenied = (await location.permission.request()) !== 'granted';
      return { isDenied, fix: isDenied ? null : await location.getFix() };
    },
    onSuccess({ fix }) {
      if (fix) onFix(fix);
    },
  });

  useForegroundEffect(async () => {
    if (position.data?.isDenied && (await location.permission.getStatus()) === 'granted') {
      position.mutate();
    }
  });

  return position;
}
