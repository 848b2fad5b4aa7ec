import { StyleSheet, useColorScheme } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  border: 1,
  focusBorder: 2,
  icon: { xs: 14, sm: 18, md: 22, lg: 28, xl: 44 },
  tile: { sm: 36, md: 48 },
  thumbnail: 76,
  cover: 244,
  illustration: 104,
  multilineInput: 120,
  pickerWheel: 112,
  appIcon: 64,
  avatar: 72,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const pressedCardScale = 0.97;

export const fonts = {
  display: 'Fraunces_600SemiBold',
  semiBold: 'Inter_600SemiBold',
  regular: 'Inter_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

const lightColors = {
  background: '#F5F3F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EBE7E1',
  border: '#E8E4DF',
  inputBorder: '#85898C',
  text: '#2A2A2A',
  textSecondary: '#62666A',
  primary: '#17708A',
  onPrimary: '#FFFFFF',
  success: '#25683F',
  warning: '#7A5C14',
  error: '#B3394A',
  onError: '#FFFFFF',
  star: '#A67C1A',
  skyline: '#B9DCE6',
  sun: '#F0CF7E',
  headerStart: '#6CC5DF',
  headerEnd: '#E8DCC8',
  headerButton: 'rgba(255, 255, 255, 0.82)',
  scrimEnd: 'rgba(255, 255, 255, 0)',
  inverseSurface: '#1B2529',
  onInverseSurface: '#F3F0EA',
  inversePrimary: '#7DCBE3',
  backdrop: 'rgba(18, 25, 28, 0.5)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#12191C',
  surface: '#1B2529',
  surfaceMuted: '#273338',
  border: '#2B383D',
  inputBorder: '#74838A',
  text: '#F3F0EA',
  textSecondary: '#A9B4B8',
  primary: '#7DCBE3',
  onPrimary: '#0B2730',
  success: '#8FD3A6',
  warning: '#E5C46B',
  error: '#F29CA7',
  onError: '#3A1218',
  star: '#E5C46B',
  skyline: '#24444F',
  sun: '#C9AC5E',
  headerStart: '#14566A',
  headerEnd: '#4A4232',
  headerButton: 'rgba(18, 25, 28, 0.72)',
  scrimEnd: 'rgba(18, 25, 28, 0)',
  inverseSurface: '#F3F0EA',
  onInverseSurface: '#1B2529',
  inversePrimary: '#17708A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** A tone is a foreground colour and the tint behind it: one per status and venue category. */
const lightTones = {
  neutral: { foreground: lightColors.text, tint: lightColors.surfaceMuted },
  primary: { foreground: lightColors.primary, tint: '#E3F3F8' },
  success: { foreground: lightColors.success, tint: '#E0F0E4' },
  warning: { foreground: lightColors.warning, tint: '#F7EDD0' },
  error: { foreground: lightColors.error, tint: '#FBE6E8' },
  museum: { foreground: '#17708A', tint: '#DDF0F6' },
  gallery: { foreground: '#A04A2A', tint: '#F8E6DC' },
  theatre: { foreground: '#9C2F4F', tint: '#F7E0E6' },
  music: { foreground: '#5A4A9C', tint: '#E8E4F6' },
  site: { foreground: '#7A5C14', tint: '#F4EBD0' },
  other: { foreground: '#3F6B52', tint: '#E0EEE5' },
};

export type ToneName = keyof typeof lightTones;

const darkTones: typeof lightTones = {
  neutral: { foreground: darkColors.text, tint: darkColors.surfaceMuted },
  primary: { foreground: darkColors.primary, tint: '#173A45' },
  success: { foreground: darkColors.success, tint: '#1B3827' },
  warning: { foreground: darkColors.warning, tint: '#3B3218' },
  error: { foreground: darkColors.error, tint: '#452127' },
  museum: { foreground: '#7DCBE3', tint: '#173A45' },
  gallery: { foreground: '#F0AD8F', tint: '#43291E' },
  theatre: { foreground: '#F2A0B7', tint: '#44202C' },
  music: { foreground: '#BDB1F0', tint: '#2E2850' },
  site: { foreground: '#E5C46B', tint: '#3B3218' },
  other: { foreground: '#9CD0B1', tint: '#1F382A' },
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: {
    card: '0 6px 14px rgba(201, 169, 97, 0.13)',
    floating: '0 4px 14px rgba(42, 42, 42, 0.18)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadows: {
    card: '0 6px 14px rgba(0, 0, 0, 0.2)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.5)',
  },
};

/** Returns the theme for the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
