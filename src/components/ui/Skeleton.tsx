import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTranslation } from '../../i18n';
import { radii, usePalette } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width }: SkeletonProps): ReactElement {
  const t = useTranslation();
  const backgroundColor = usePalette().control;
  const opacity = useSharedValue(0.5);

  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t.common.loading}
      style={{ height, width, opacity, backgroundColor, borderRadius: radii.md }}
    />
  );
}
