import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { touchSizes, usePalette } from '../../theme';
import { DecorativeSvg } from '../artwork/DecorativeSvg';

/** In dp. The pin fills the upper half, so that its tip is at the centre. */
export const PIN_BOX = { width: touchSizes.minimum, height: 2 * touchSizes.minimum };

export function MapPin(): ReactElement {
  const palette = usePalette();
  return (
    <DecorativeSvg {...PIN_BOX} viewBox="-24 -48 48 96">
      <Ellipse rx={7} ry={2.5} fill={palette.accent} fillOpacity={0.4} />
      <Path
        d="M0,0 C-4,-9 -15,-17 -15,-28 A15,15 0 0 1 15,-28 C15,-17 4,-9 0,0 Z"
        fill={palette.accentFill}
        stroke={palette.onFill}
        strokeWidth={2}
      />
      <Circle cy={-28} r={5.5} fill={palette.onFill} />
    </DecorativeSvg>
  );
}
