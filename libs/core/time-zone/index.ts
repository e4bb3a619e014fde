export {
  convertLocalTimeToEpochMs,
  getLocalDate,
  getLocalMinuteOfDay,
} from './local-time';
export {
  getCanonicalTimeZone,
  getUtcOffsetMinutes,
  isKnownTimeZone,
  listTimeZones,
} from './zones';
