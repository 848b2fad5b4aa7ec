import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as DefaultPaperTheme } from 'react-native-paper';

import { fonts, type Theme } from './theme';

/**
 * Derives React Native Paper's theme from the app's. Importing `MD3LightTheme` or `MD3DarkTheme`
 * would bundle all of Paper, because its Babel plugin maps neither.
 */
export function getPaperTheme({ isDark, colors }: Theme) {
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.primary,
      onSurface: colors.text,
      onSurfaceDisabled: colors.inputBorder,
      backdrop: colors.backdrop,
      elevation: { ...DefaultPaperTheme.colors.elevation, level3: colors.surface },
    },
  };
}

/** Derives React Navigation's theme from the app's. */
export function getNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  // Each family holds one weight; any other `fontWeight` makes Android fall back to the system font.
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const semiBold = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    fonts: { regular, medium: semiBold, bold: semiBold, heavy: semiBold },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
