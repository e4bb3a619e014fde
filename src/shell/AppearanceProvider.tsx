import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { DirectionView } from '../../libs/components';
import { createLocale, LocaleContext } from '../../libs/localization';
import { useServices } from '../../libs/platform';
import { useSetting } from '../../libs/redux';
import { createTheme, ThemeContext } from '../../libs/styles';

/** Derives the locale, theme and layout direction from the settings. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = useServices();
  const language = useSetting('language');
  const digits = useSetting('digits');
  const hourCycle = useSetting('hourCycle');
  const locale = useMemo(
    () => createLocale({ language, digits, hourCycle }),
    [language, digits, hourCycle],
  );

  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark =
    (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  // The window's dimensions also change with the font scale, which is then read again.
  const { width } = useWindowDimensions();
  const fontScale = device.getFontScale();
  const theme = useMemo(
    () => createTheme(isDark, width, fontScale),
    [isDark, width, fontScale],
  );
  useEffect(() => device.setColorScheme(themeSetting), [device, themeSetting]);

  return (
    <LocaleContext value={locale}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <DirectionView style={{ backgroundColor: theme.colors.background }}>
          {children}
        </DirectionView>
      </ThemeContext>
    </LocaleContext>
  );
}
