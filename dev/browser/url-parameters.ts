import { DEFAULT_PHONE_STATE, type PhoneState } from '../fakes/phone-state';

/** Reads each URL parameter that is named after a field of `PhoneState`. */
export function readPhoneParameters(
  parameters: URLSearchParams,
): Partial<PhoneState> {
  const entries = Object.entries(DEFAULT_PHONE_STATE).flatMap(
    ([name, defaultValue]) => {
      const text = parameters.get(name);
      return text === null
        ? []
        : [[name, typeof defaultValue === 'string' ? text : JSON.parse(text)]];
    },
  );
  return Object.fromEntries(entries);
}
