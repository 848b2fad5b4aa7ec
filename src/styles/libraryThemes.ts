import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, type Theme } from './theme';

/** Derives React Native Paper's theme from the app's. */
export function getPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.foreground,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level3: colors.surface },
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
