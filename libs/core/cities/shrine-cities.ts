/** These cities are suggested in every zone, and rank first among equal search matches. */
export const SHRINE_CITY_IDS = [
  '94824', // Karbala
  '98860', // Najaf
  '124665', // Mashhad
  '119208', // Qom
  '104515', // Mecca
  '109223', // Medina
  'kadhimiya',
  '91597', // Samarra
];
