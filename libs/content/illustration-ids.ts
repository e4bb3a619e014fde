/** Drawings that a lesson step can show. */
export const ILLUSTRATION_IDS = [
  'posture-standing',
  'posture-takbir',
  'posture-ruku',
  'posture-sajdah',
  'posture-sitting',
  'posture-qunut',
  'posture-witr-qunut',
  'wudu-intention',
  'wudu-face',
  'wudu-right-arm',
  'wudu-left-arm',
  'wudu-head',
  'wudu-feet',
  'tayammum-strike',
  'tayammum-forehead',
  'tayammum-right-hand',
  'tayammum-left-hand',
] as const;

/** Symbols that stand for a lesson. A step can show one too. */
export const EMBLEM_IDS = [
  'tawhid',
  'adl',
  'nubuwwa',
  'imama',
  'maad',
  'salat',
  'sawm',
  'hajj',
  'zakat',
  'khums',
  'jihad',
  'amr-bil-maruf',
  'nahy-anil-munkar',
  'tawalla',
  'tabarra',
  'qibla',
  'water',
  'earth',
  'minaret',
  'turbah',
  'tasbih',
  'travel',
  'doubt',
  'night',
  'lamp',
  'clock',
  'clothing',
] as const;

export type IllustrationId = (typeof ILLUSTRATION_IDS)[number];
export type EmblemId = (typeof EMBLEM_IDS)[number];
