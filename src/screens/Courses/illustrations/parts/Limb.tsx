import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  calculateAngle,
  createCirclePath,
  offsetPoint,
  type Point,
} from '../geometry';

interface LimbProps {
  /** Shoulder, elbow and wrist. */
  joints: readonly [Point, Point, Point];
  color: string;
  /** The radius at the shoulder. The limb tapers to a flat cuff. */
  radius?: number;
}

function createSegmentPath(
  from: Point,
  fromRadius: number,
  to: Point,
  toRadius: number,
): string {
  const angle = calculateAngle(from, to);
  const corners = [
    offsetPoint(from, fromRadius, angle + 90),
    offsetPoint(to, toRadius, angle + 90),
    offsetPoint(to, toRadius, angle - 90),
    offsetPoint(from, fromRadius, angle - 90),
  ];
  return `M${corners.join('L')}Z${createCirclePath(from, fromRadius)}`;
}

export function Limb({
  joints: [shoulder, elbow, wrist],
  color,
  radius = 6.5,
}: LimbProps): ReactElement {
  const elbowRadius = radius * 0.82;
  return (
    <G fill={color}>
      <Path d={createSegmentPath(shoulder, radius, elbow, elbowRadius)} />
      <Path d={createSegmentPath(elbow, elbowRadius, wrist, radius * 0.62)} />
    </G>
  );
}
