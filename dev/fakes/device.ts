import type { Services } from '../../libs/platform';
import { PLACES, simulateSettingsVisit, type Phone } from './phone-state';

type DeviceServices = Pick<
  Services,
  | 'appState'
  | 'clock'
  | 'device'
  | 'haptics'
  | 'headingSource'
  | 'keepAwake'
  | 'locationSource'
>;

/** The fakes that need nothing but the phone's state, and so run in the browser and under Jest. */
export function createFakeDeviceServices(phone: Phone): DeviceServices {
  const { getState, update } = phone;
  const addToCount = (
    name: 'keepAwakeLockCount' | 'compassListenerCount',
    delta: number,
  ): void => update({ [name]: getState()[name] + delta });

  return {
    appState: {
      isActive: () => getState().isActive,
      subscribe: listener =>
        phone.subscribe(
          ({ isActive }) => isActive !== undefined && listener(isActive),
        ),
    },
    clock: { getNow: phone.getNow },
    device: {
      getLanguageTags: () => [getState().deviceLanguage],
      getTimeZone: () => PLACES[getState().place].timeZone,
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
      getFontScale: () => getState().fontScale,
      setColorScheme: () => undefined,
      hideSplashScreen: () => undefined,
      interceptBackButton: () => () => undefined,
      shareText: async text =>
        update({ sharedTexts: [...getState().sharedTexts, text] }),
    },
    haptics: {
      playEffect: effect =>
        update({ hapticEffects: [...getState().hapticEffects, effect] }),
    },
    headingSource: {
      subscribe: listener => {
        const emitSample = (): void => {
          const { hasCompass, heading, accuracy } = getState();
          if (hasCompass) {
            listener({ magneticHeading: heading, accuracy });
          }
        };
        const unsubscribe = phone.subscribe(
          changes =>
            ('heading' in changes || 'accuracy' in changes) && emitSample(),
        );
        addToCount('compassListenerCount', 1);
        emitSample();
        return () => {
          unsubscribe();
          addToCount('compassListenerCount', -1);
        };
      },
    },
    keepAwake: {
      acquireLock: () => {
        addToCount('keepAwakeLockCount', 1);
        return () => addToCount('keepAwakeLockCount', -1);
      },
    },
    locationSource: {
      getCurrentPosition: async () => {
        const { location, place } = getState();
        const { latitude, longitude } = PLACES[place];
        return location === 'found'
          ? { status: 'found', latitude, longitude, elevationM: 0 }
          : { status: location };
      },
      openLocationSettings: async () =>
        simulateSettingsVisit(phone, { location: 'found' }),
    },
  };
}
