import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Share } from 'react-native';
import { createDevice } from './device';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fa-IR' }, { languageTag: 'en-GB' }],
}));

beforeEach(() => jest.clearAllMocks());

test('holds the splash screen when created', () => {
  createDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createDevice().hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('lists language tags in order of preference', () => {
  expect(createDevice().getLanguageTags()).toEqual(['fa-IR', 'en-GB']);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)(
  'maps the %s theme to the %s colour scheme',
  (theme, expectedScheme) => {
    const setColorScheme = jest
      .spyOn(Appearance, 'setColorScheme')
      .mockImplementation(() => {});
    createDevice().setColorScheme(theme);
    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);

test('shares text as a message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  await createDevice().shareText('text');
  expect(share).toHaveBeenCalledWith({ message: 'text' });
});
