import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentSoft,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    secondaryContainer: colors.accentSoft,
    onSecondaryContainer: colors.accent,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.control,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: tones.error.color,
    errorContainer: tones.error.background,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};
