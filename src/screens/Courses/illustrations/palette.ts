import { useTheme } from '../../../../libs/styles';

const LIGHT_MATERIALS = {
  robe: '#168575',
  robeShade: '#0B6457',
  sleeve: '#3AA794',
  softAccent: '#83CABD',
  skin: '#EDC19C',
  skinShade: '#C48E66',
  nail: '#F8E0CB',
  hair: '#4A3A34',
  cap: '#EBD7A4',
  gold: '#D39B26',
  mat: '#E6C87F',
  clay: '#9A6540',
  sand: '#D9BF94',
  wetSkin: '#A5D8F6',
  dustySkin: '#DFB163',
  flame: '#FFFFFF',
  water: '#45AEEA',
  arrow: '#173F7A',
  arrowOutline: '#FFFFFF',
};

const DARK_MATERIALS: typeof LIGHT_MATERIALS = {
  robe: '#259C89',
  robeShade: '#187566',
  sleeve: '#4CC2AC',
  softAccent: '#2B8575',
  skin: '#E2B48E',
  skinShade: '#AE7A55',
  nail: '#F1D5BD',
  hair: '#6A544A',
  cap: '#E6D3A3',
  gold: '#E9C46A',
  mat: '#7C6832',
  clay: '#C08A5C',
  sand: '#7F6A48',
  wetSkin: '#8CC8EE',
  dustySkin: '#C99A4B',
  flame: '#FFFDF5',
  water: '#4DB4EE',
  arrow: '#FFFFFF',
  arrowOutline: '#14304F',
};

export type Palette = typeof LIGHT_MATERIALS & {
  accent: string;
  surface: string;
};

export function usePalette(): Palette {
  const { colors, isDark } = useTheme();
  return {
    ...(isDark ? DARK_MATERIALS : LIGHT_MATERIALS),
    accent: colors.accent,
    surface: colors.surface,
  };
}
