import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { VehicleSide } from '../../domain/slots';
import { DecorativeSvg } from './DecorativeSvg';
import { VEHICLE_DRAWINGS } from './vehicleDrawings';

const ASPECT_RATIO = 4 / 3;
const VEHICLE_CENTER_Y = -74;
const FEATURES_MIN_WIDTH = 72;
const DETAILS_MIN_WIDTH = 180;

interface VehicleOutlineProps {
  side: VehicleSide;
  width: number;
  color: string;
  /** In dp, at any `width`. */
  strokeWidth?: number;
}

export function VehicleOutline({
  side,
  width,
  color,
  strokeWidth = 1.5,
}: VehicleOutlineProps): ReactElement {
  const { viewBoxWidth, contour, simplifiedFeatures, features, details } = VEHICLE_DRAWINGS[side];
  const viewBoxHeight = viewBoxWidth / ASPECT_RATIO;
  const viewBoxTop = VEHICLE_CENTER_Y - viewBoxHeight / 2;
  const scaledStrokeWidth = (strokeWidth * viewBoxWidth) / width;

  return (
    <DecorativeSvg
      width={width}
      height={width / ASPECT_RATIO}
      viewBox={`${-viewBoxWidth / 2} ${viewBoxTop} ${viewBoxWidth} ${viewBoxHeight}`}
    >
      <G stroke={color} transform={side === 'right' ? 'scale(-1 1)' : undefined}>
        <Path
          d={`${contour} ${width < FEATURES_MIN_WIDTH ? simplifiedFeatures : features}`}
          strokeWidth={scaledStrokeWidth}
        />
        {width >= DETAILS_MIN_WIDTH && <Path d={details} strokeWidth={scaledStrokeWidth * 0.6} />}
      </G>
    </DecorativeSvg>
  );
}
