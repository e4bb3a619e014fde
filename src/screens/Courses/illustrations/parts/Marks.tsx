import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  calculateAngle,
  createTransform,
  offsetPoint,
  type Placement,
  type Point,
} from '../geometry';
import { usePalette } from '../palette';

interface ArrowProps {
  from: Point;
  to: Point;
  /** The control point of a quadratic curve. Without it the arrow is straight. */
  control?: Point;
}

export function Arrow({ from, to, control = from }: ArrowProps): ReactElement {
  const palette = usePalette();
  const angle = calculateAngle(to, control);
  const path = `M${from}Q${control} ${to}M${offsetPoint(to, 9, angle - 38)}L${to}L${offsetPoint(to, 9, angle + 38)}`;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={palette.arrowOutline} strokeWidth={6.5} />
      <Path d={path} stroke={palette.arrow} strokeWidth={3.4} />
    </G>
  );
}

export function WaterDrop(placement: Placement): ReactElement {
  const palette = usePalette();
  return (
    <Path
      transform={createTransform(placement)}
      d="M0-7C2-3 4.5-1 4.5 2.5a4.5 4.5 0 0 1-9 0C-4.5-1-2-3 0-7Z"
      fill={palette.water}
    />
  );
}
