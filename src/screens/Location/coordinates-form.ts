import { findNearestCity, type City } from '../../../libs/core/cities';
import { normalizeSearchText, parseDecimal } from '../../../libs/core/search';
import { listTimeZones } from '../../../libs/core/time-zone';

export const MAX_PLACE_NAME_LENGTH = 60;

const MAX_ZONE_SUGGESTION_COUNT = 5;

export interface CoordinatesForm {
  name: string;
  latitude: string;
  longitude: string;
  timeZone: string;
}

export type CoordinatesError =
  | 'notANumber'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'unknownZone'
  | 'nameTooLong';
export type CoordinatesErrors = Partial<
  Record<keyof CoordinatesForm, CoordinatesError>
>;

function findTimeZone(text: string): string | undefined {
  const key = normalizeSearchText(text);
  return listTimeZones().find(zone => normalizeSearchText(zone) === key);
}

/** Lists zones whose name contains `text`, unless it already names one. */
export function suggestTimeZones(text: string): string[] {
  const key = normalizeSearchText(text);
  if (!key || findTimeZone(text)) {
    return [];
  }
  return listTimeZones()
    .filter(zone => normalizeSearchText(zone).includes(key))
    .slice(0, MAX_ZONE_SUGGESTION_COUNT);
}

function findDegreesError(
  value: number | undefined,
  limit: number,
  rangeError: CoordinatesError,
): CoordinatesError | undefined {
  if (value === undefined) {
    return 'notANumber';
  }
  return Math.abs(value) > limit ? rangeError : undefined;
}

/** An empty name or zone is taken from the nearest city. */
export function parseCoordinatesForm(form: CoordinatesForm): {
  city?: City;
  errors: CoordinatesErrors;
} {
  const latitude = parseDecimal(form.latitude);
  const longitude = parseDecimal(form.longitude);
  const name = form.name.trim();
  const timeZone = findTimeZone(form.timeZone);
  const errors: CoordinatesErrors = {
    name: name.length > MAX_PLACE_NAME_LENGTH ? 'nameTooLong' : undefined,
    latitude: findDegreesError(latitude, 90, 'latitudeRange'),
    longitude: findDegreesError(longitude, 180, 'longitudeRange'),
    timeZone: form.timeZone.trim() && !timeZone ? 'unknownZone' : undefined,
  };
  if (
    latitude === undefined ||
    longitude === undefined ||
    Object.values(errors).some(Boolean)
  ) {
    return { errors };
  }
  const nearest = findNearestCity({ latitude, longitude });
  return {
    errors,
    city: {
      ...nearest,
      ...(name ? { name, localNames: {} } : undefined),
      id: `${latitude},${longitude}`,
      latitude,
      longitude,
      timeZone: timeZone ?? nearest.timeZone,
    },
  };
}
