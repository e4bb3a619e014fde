declare module 'magvar' {
  /** Declination in degrees, positive to the east. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: number | Date,
  ): number;
}
