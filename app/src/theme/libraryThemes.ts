import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors } from './colors';
import { radius } from './metrics';
import { fontFamily } from './type';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.md,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand.solid,
    onPrimary: colors.onBrand,
    primaryContainer: colors.brand.tint,
    onPrimaryContainer: colors.brand.dark,
    error: colors.danger.solid,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.outline,
    outlineVariant: colors.line,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand.solid,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.line,
    notification: colors.danger.solid,
  },
};
