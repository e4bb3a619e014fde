import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const PAGE_MARGIN = 16;
export const TOUCH_TARGET = 44;
/** On a tablet, content is centred at this width. */
export const MAX_CONTENT_WIDTH = 640;
export const RADIUS = {
  hero: 28,
  card: 20,
  control: 16,
  iconBox: 13,
  pill: 999,
};
export const MOTION_MS = 200;

/** Below this width at the user's font scale, side-by-side layouts become one column. */
const MIN_TWO_COLUMN_WIDTH = 290;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  cardShadow: string;
  fontScale: number;
  isSingleColumn: boolean;
}

export function createTheme(
  isDark: boolean,
  windowWidth: number,
  fontScale: number,
): Theme {
  return {
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    isDark,
    cardShadow: `0 2px 8px rgba(18, 26, 36, ${isDark ? 0 : 0.06})`,
    fontScale,
    isSingleColumn:
      Math.min(windowWidth, MAX_CONTENT_WIDTH) / fontScale <
      MIN_TWO_COLUMN_WIDTH,
  };
}

export const ThemeContext = createContext(
  createTheme(false, MAX_CONTENT_WIDTH, 1),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
