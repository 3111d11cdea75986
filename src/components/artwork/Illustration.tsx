import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../../theme';
import { DecorativeSvg } from './DecorativeSvg';
import { BACKGROUND_LAYERS, ILLUSTRATION_LAYERS } from './illustrationLayers';

export type IllustrationName = keyof typeof ILLUSTRATION_LAYERS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 200 }: IllustrationProps): ReactElement {
  const palette = usePalette();
  const layers = BACKGROUND_LAYERS.concat(ILLUSTRATION_LAYERS[name]);
  return (
    <DecorativeSvg width={width} height={width * 0.75} viewBox="-100 -75 200 150">
      {layers.map(({ path, fill, stroke }) => (
        <Path
          key={path}
          d={path}
          fill={fill ? palette[fill] : 'none'}
          stroke={stroke ? palette[stroke] : 'none'}
          strokeWidth={2.5}
        />
      ))}
    </DecorativeSvg>
  );
}
