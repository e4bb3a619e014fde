import type { Palette } from '../palette';

/** One path on a 48 × 48 grid. It is stroked if it has `strokeWidth`, and filled otherwise. */
export interface Layer {
  color: keyof Palette;
  path: string;
  strokeWidth?: number;
}

export function fillPath(color: keyof Palette, path: string): Layer {
  return { color, path };
}

export function strokePath(
  color: keyof Palette,
  strokeWidth: number,
  path: string,
): Layer {
  return { color, path, strokeWidth };
}
