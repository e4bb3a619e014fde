import { createCirclePath, createStarPath, offsetPoint } from '../geometry';
import { fillPath, strokePath } from './layers';

const TWELVE_LIGHTS = Array.from({ length: 12 }, (_, index) =>
  createCirclePath(offsetPoint([24, 25], 20, 158.5 + index * (223 / 11)), 1.8),
).join('');

export const ROOT_EMBLEMS = {
  // A star with a single centre.
  tawhid: [
    fillPath('accent', createStarPath([24, 24], 21)),
    strokePath('surface', 1.3, createStarPath([24, 24], 14)),
    fillPath('gold', createCirclePath([24, 24], 5.5)),
  ],
  // Level scales.
  adl: [
    strokePath('softAccent', 1.5, 'M4.5 28 11 13l6.5 15M30.5 28 37 13l6.5 15'),
    strokePath('accent', 2.8, 'M24 8v33M10 13h28M16 41.5h16'),
    fillPath(
      'gold',
      `M3 28h16a8 7 0 0 1-16 0ZM29 28h16a8 7 0 0 1-16 0Z${createCirclePath([24, 7.5], 3.2)}`,
    ),
  ],
  // Scripture on a stand.
  nubuwwa: [
    strokePath('softAccent', 3.2, 'M8 27 36 43M40 27 12 43'),
    fillPath(
      'accent',
      'M23 21c-4-5-10-7-15-7L4 24c7 1 14 4 19 9ZM25 21c4-5 10-7 15-7l4 10c-7 1-14 4-19 9Z',
    ),
    strokePath('gold', 2.4, 'M24 4v9M16 7l2.5 5M32 7l-2.5 5'),
  ],
  // A dome under twelve lights.
  imama: [
    fillPath('gold', `${TWELVE_LIGHTS}M15 31c-5-10 5-13 9-18 4 5 14 8 9 18Z`),
    fillPath('accent', 'M13 32.5h22V44H13Z'),
    fillPath('surface', 'M21 44v-5q0-2 3-4 3 2 3 4v5Z'),
  ],
  // Dry earth comes to life at sunrise.
  maad: [
    fillPath('gold', 'M9 38a15 15 0 0 1 30 0Z'),
    strokePath('gold', 2.2, 'M4 27l3 1.5M44 27l-3 1.5'),
    fillPath('accent', 'M24 21C23 9 30 5 39 5c0 10-5 16-15 16Z'),
    fillPath('softAccent', 'M24 22c-9 1-14-4-14-12 8 0 14 3 14 12Z'),
    strokePath('accent', 2.8, 'M24 38V20M5 38.5h38M14 44h20'),
  ],
};
