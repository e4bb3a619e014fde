import { createCirclePath, createStarPath, offsetPoint } from '../geometry';
import { fillPath, strokePath } from './layers';

const BEADS = Array.from({ length: 13 }, (_, index) =>
  createCirclePath(
    offsetPoint([24, 18.5], 13.5, 90 + (index + 1) * (360 / 14)),
    2.7,
  ),
).join('');

export const PRAYER_EMBLEMS = {
  qibla: [
    strokePath('softAccent', 2.8, createCirclePath([24, 27], 17)),
    fillPath('gold', 'M24 2l7 12-7-2.5-7 2.5Z'),
    fillPath('accent', 'M24 18l9 3.5V33l-9 4-9-4V21.5Z'),
    fillPath('gold', 'M15 24l9 3.5 9-3.5v2.6l-9 3.5-9-3.5Z'),
  ],
  water: [
    fillPath(
      'accent',
      'M22 4c5 9 14 16 14 26a14 14 0 0 1-28 0C8 20 17 13 22 4Z',
    ),
    strokePath('surface', 2.2, 'M14 30a8 8 0 0 0 7 8'),
    fillPath('water', 'M38 5c2 4 5 6 5 9.5a5 5 0 0 1-10 0C33 11 36 9 38 5Z'),
  ],
  earth: [
    fillPath('softAccent', 'M18 39c6-7 9-17 15-17s8 10 13 17Z'),
    fillPath('gold', 'M2 39c7-8 10-26 18-26s11 18 18 26Z'),
    strokePath('surface', 2, 'M19 23h.1M15 31h.1M24 29h.1M21 34h.1'),
    strokePath('accent', 2.8, 'M3 39.5h42'),
  ],
  minaret: [
    fillPath('gold', 'M19 12c-1-5 3-6 5-10 2 4 6 5 5 10Z'),
    fillPath('accent', 'M19.5 13h9v8H32l-3 5 1 19H18l1-19-3-5h3.5Z'),
    fillPath(
      'surface',
      'M22.5 21v-4a1.5 1.5 0 0 1 3 0v4ZM22 45v-6a2 2 0 0 1 4 0v6Z',
    ),
    strokePath(
      'softAccent',
      2.2,
      'M12 12q-3 5 0 10M7 9q-5 8 0 16M36 12q3 5 0 10M41 9q5 8 0 16',
    ),
  ],
  turbah: [
    fillPath('clay', 'M5 21h38v8a19 12 0 0 1-38 0Z'),
    fillPath('gold', 'M5 21a19 12 0 0 1 38 0 19 12 0 0 1-38 0Z'),
    strokePath(
      'surface',
      1.2,
      'M10 21a14 8.3 0 0 1 28 0 14 8.3 0 0 1-28 0ZM24 17l6.5 4-6.5 4-6.5-4Z',
    ),
  ],
  tasbih: [
    fillPath('accent', BEADS),
    fillPath('gold', `${createCirclePath([24, 33], 3.2)}M23 36h2l3.5 10h-9Z`),
  ],
  travel: [
    strokePath('accent', 2.6, 'M18 14v-3q0-3 3-3h6q3 0 3 3v3'),
    fillPath('accent', 'M9 14h30q5 0 5 5v17q0 5-5 5H9q-5 0-5-5V19q0-5 5-5Z'),
    fillPath('gold', 'M11 14h4v27h-4ZM33 14h4v27h-4Z'),
  ],
  // A thought bubble.
  doubt: [
    fillPath(
      'accent',
      'M14 32A10 10 0 0 1 12 12.5a11 11 0 0 1 20-3A11.3 11.3 0 0 1 35 32Z',
    ),
    strokePath('surface', 4.2, 'M16 21h.1M24 21h.1M32 21h.1'),
    fillPath(
      'gold',
      createCirclePath([15, 38], 3.4) + createCirclePath([8, 43], 2.2),
    ),
  ],
  night: [
    fillPath('accent', 'M21 5a19 19 0 1 0 21 25A16 16 0 0 1 21 5Z'),
    fillPath('gold', createStarPath([32, 17], 5) + createStarPath([41, 8], 3)),
  ],
  lamp: [
    strokePath('softAccent', 1.5, 'M15 14 24 3l9 11M24 3v11'),
    fillPath(
      'gold',
      'M13 14h22l-5 10c11 4 11 13-1 17l3 4H16l3-4C7 37 7 28 18 24Z',
    ),
    fillPath('flame', 'M24 26c2 3 4 5 4 7.5a4 4 0 0 1-8 0c0-2.5 2-4.5 4-7.5Z'),
    strokePath(
      'accent',
      2.2,
      'M13 14h22M16 45h16M3 32h3M42 32h3M6 22l2.5 2M42 22l-2.5 2',
    ),
  ],
  clock: [
    fillPath('accent', createCirclePath([24, 24], 20)),
    fillPath('surface', createCirclePath([24, 24], 16)),
    strokePath('softAccent', 1.8, 'M24 10.5v1M24 36.5v1M10.5 24h1M36.5 24h1'),
    strokePath('accent', 2.6, 'M24 15v9l7 4'),
    fillPath('gold', createCirclePath([24, 24], 2.8)),
  ],
  clothing: [
    fillPath('softAccent', 'M13 7 4 27l6 2 8-15ZM35 7l9 20-6 2-8-15Z'),
    fillPath('accent', 'M19 4q5 5 10 0l6 3-2 13 2 24H13l2-24-2-13Z'),
    strokePath('gold', 2, 'M19 4.5q5 6 10 0M24 8v12M14.5 40h19'),
  ],
};
