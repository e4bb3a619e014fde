export const METHOD_IDS = ['jafari', 'tehran', 'fajr18'] as const;
export type MethodId = (typeof METHOD_IDS)[number];

/** Depressions of the sun's centre below the horizon, in degrees. */
export interface Method {
  fajrAngle: number;
  maghribAngle: number;
  ishaAngle: number;
}

export const METHODS: Record<MethodId, Method> = {
  // Leva Research Institute, Qom.
  jafari: { fajrAngle: 16, maghribAngle: 4, ishaAngle: 14 },
  // Institute of Geophysics, University of Tehran.
  tehran: { fajrAngle: 17.7, maghribAngle: 4.5, ishaAngle: 14 },
  fajr18: { fajrAngle: 18, maghribAngle: 4, ishaAngle: 14 },
};
