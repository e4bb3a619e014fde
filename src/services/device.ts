import * as SplashScreen from 'expo-splash-screen';
import { Appearance, BackHandler, PixelRatio, Share } from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Device } from '../../libs/platform';

/** Holds the splash screen until `hideSplashScreen` is called. */
export function createDevice(): Device {
  SplashScreen.preventAutoHideAsync().catch(console.warn);

  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
    uses24HourClock,
    usesMetricSystem,
    getFontScale: () => PixelRatio.getFontScale(),
    setColorScheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplashScreen: SplashScreen.hide,
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
