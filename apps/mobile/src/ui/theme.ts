import { createContext, use } from 'react';

const darkColors = {
  background: '#0E120F',
  surface: '#181E19',
  surfaceRaised: '#242C25',
  border: '#2A332B',
  text: '#F3F2EA',
  textMuted: '#A6B0A4',
  accent: '#CBE38C',
  onAccent: '#16200B',
  accentSoft: '#25301B',
  warning: '#F4B860',
  warningSoft: '#332914',
  danger: '#FF8F80',
  dangerSoft: '#38201C',
  favourite: '#FFD35C',
  /** Text and icons on a picture or a scrim. */
  onPicture: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ColorName = keyof typeof darkColors;

const lightColors: typeof darkColors = {
  ...darkColors,
  background: '#F5F3EB',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEADF',
  border: '#E2DFD2',
  text: '#171D17',
  textMuted: '#5B655A',
  accent: '#2C5A35',
  onAccent: '#FFFFFF',
  accentSoft: '#E2EBD6',
  warning: '#935500',
  warningSoft: '#FBEBD0',
  danger: '#B3261E',
  dangerSoft: '#FBE3DF',
};

export type Theme = {
  colors: typeof darkColors;
  isDark: boolean;
};

export const darkTheme: Theme = { colors: darkColors, isDark: true };
export const lightTheme: Theme = { colors: lightColors, isDark: false };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 10, control: 14, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
/** Text follows the system's font size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const fontFamilies = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fontFamilies.title, fontSize: 32, lineHeight: 39, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  smallTitle: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const SystemThemeContext = createContext(lightTheme);

/** Overrides the system's theme for a subtree: `<ThemeOverride value={darkTheme}>`. */
export const ThemeOverride = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = use(SystemThemeContext);
  return use(ThemeOverride) ?? systemTheme;
}
