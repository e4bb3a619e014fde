import { createCirclePath, createStarPath } from '../geometry';
import { fillPath, strokePath } from './layers';

const SPEECH_BUBBLE =
  'M13 6h22a8 8 0 0 1 8 8v13a8 8 0 0 1-8 8H22l-10 8v-8a8 8 0 0 1-7-8V14a8 8 0 0 1 8-8Z';

const WHEAT_GRAINS = [21, 29, 37]
  .map(
    y =>
      `M23 ${y}c-7 0-10-4-10-9 6 0 10 3 10 9ZM25 ${y}c7 0 10-4 10-9-6 0-10 3-10 9Z`,
  )
  .join('');

export const BRANCH_EMBLEMS = {
  // A prayer mat and turbah.
  salat: [
    strokePath('gold', 1.8, 'M13 3v42M18.5 3v42M24 3v42M29.5 3v42M35 3v42'),
    fillPath('accent', 'M11 6h26q2 0 2 2v32q0 2-2 2H11q-2 0-2-2V8q0-2 2-2Z'),
    strokePath(
      'surface',
      1.5,
      'M14.5 37V22c0-6 6-7 9.5-11 3.5 4 9.5 5 9.5 11v15Z',
    ),
    fillPath('gold', createCirclePath([24, 21], 3.4)),
  ],
  // A crescent over a bowl of dates.
  sawm: [
    fillPath('gold', 'M24 3a9.5 9.5 0 1 0 9.5 13A8.5 8.5 0 0 1 24 3Z'),
    strokePath('clay', 5, 'M13 30l4-2M22 27.5h4M31 28l4 2'),
    fillPath('accent', 'M6 31h36c0 6-5 10-11 11.5V45H17v-2.5C11 41 6 37 6 31Z'),
  ],
  // The Ka‘bah and the path of tawaf.
  hajj: [
    strokePath('softAccent', 2.2, 'M7 31c-9 6 1 13 17 13s26-7 17-13'),
    fillPath('accent', 'M24 5l14 5.5V33l-14 6-14-6V10.5Z'),
    fillPath('softAccent', 'M24 5l14 5.5L24 16l-14-5.5Z'),
    fillPath(
      'gold',
      'M10 15l14 5.5L38 15v3.5L24 24l-14-5.5ZM29 26.5l5-2v8l-5 2Z',
    ),
  ],
  // An ear of wheat.
  zakat: [
    fillPath('gold', `${WHEAT_GRAINS}M24 2c5 5 5 9 0 14-5-5-5-9 0-14Z`),
    strokePath('accent', 2.2, 'M24 20v25'),
    fillPath(
      'accent',
      'M24 46C14 46 8 41 6 33c9 2 15 6 18 13 3-7 9-11 18-13-2 8-8 13-18 13Z',
    ),
  ],
  // One share of five.
  khums: [
    fillPath('accent', 'M22 26V8a18 18 0 1 0 17.1 12.4Z'),
    strokePath('surface', 1.2, 'M22 26l10.2 14M22 26 11.8 40M22 26 5.5 20.6'),
    fillPath('gold', 'M24.5 22.5v-18a18 18 0 0 1 17.1 12.4Z'),
  ],
  // A path up a mountain.
  jihad: [
    fillPath('softAccent', 'M22 43l13-22 12 22Z'),
    fillPath('accent', 'M2 43 21 14l19 29Z'),
    strokePath('surface', 1.8, 'M17 42l10-6-10-5 6-5-2-4'),
    fillPath('gold', createStarPath([21, 7], 5.5)),
  ],
  'amr-bil-maruf': [
    fillPath('accent', SPEECH_BUBBLE),
    strokePath('surface', 3.6, 'M16 21l6 6 11-12'),
    fillPath('gold', createStarPath([40, 8], 6.5)),
  ],
  'nahy-anil-munkar': [
    fillPath('accent', SPEECH_BUBBLE),
    fillPath('gold', createCirclePath([24, 20.5], 9.5)),
    strokePath('surface', 3.4, 'M19 20.5h10'),
  ],
  tawalla: [
    fillPath(
      'accent',
      'M24 43C10 33 4 26 4 17 4 6 19 2 24 13 29 2 44 6 44 17c0 9-6 16-20 26Z',
    ),
    fillPath('gold', createStarPath([24, 24], 7.5)),
  ],
  // A broken chain.
  tabarra: [
    strokePath(
      'accent',
      4,
      'M22 15l6-6a7.8 7.8 0 0 1 11 11l-6 6M26 33l-6 6A7.8 7.8 0 0 1 9 28l6-6',
    ),
    strokePath('gold', 2.6, 'M16 6l1 5M6 16l5 1M32 42l-1-5M42 32l-5-1'),
  ],
};
