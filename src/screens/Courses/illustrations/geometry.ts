export type Point = readonly [x: number, y: number];

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** `degrees` runs clockwise from the positive x axis. */
export function offsetPoint(
  [x, y]: Point,
  distance: number,
  degrees: number,
): Point {
  const radians = (degrees * Math.PI) / 180;
  const round = (value: number) => Math.round(value * 100) / 100;
  return [
    round(x + distance * Math.cos(radians)),
    round(y + distance * Math.sin(radians)),
  ];
}

export function calculateAngle(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** An eight-pointed star made of two squares. */
export function createStarPath(center: Point, radius: number): string {
  const vertices = Array.from({ length: 16 }, (_, index) =>
    offsetPoint(center, index % 2 ? radius * 0.765 : radius, index * 22.5),
  );
  return `M${vertices.join('L')}Z`;
}

/** The position of a part. Mirroring is applied before rotation. */
export interface Placement {
  origin: Point;
  rotation?: number;
  scale?: number;
  isMirrored?: boolean;
}

export function createTransform({
  origin,
  rotation = 0,
  scale = 1,
  isMirrored = false,
}: Placement): string {
  return `translate(${origin.join(' ')}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scale})`;
}
