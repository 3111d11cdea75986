import type { ReactElement } from 'react';

import { radii, type Tone, TONE_COLORS, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  const borderRadius = size < 48 ? radii.sm : radii.md;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Column>
  );
}
