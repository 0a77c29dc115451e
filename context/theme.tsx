import { DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';

import {
  COLORS,
  FONT_FAMILIES,
  TEXT_SCALES,
  type TextSize,
  type ThemeColors,
  type ThemeMode,
  type ThemeName,
} from '@/constants/theme';

interface AppTheme {
  name: ThemeName;
  colors: ThemeColors;
  /** The factor on every font size: the larger of the app's setting and the system's. */
  textScale: number;
}

const AppThemeContext = createContext<AppTheme>({ name: 'day', colors: COLORS.day, textScale: 1 });

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

interface AppThemeProviderProps {
  themeMode: ThemeMode;
  textSize: TextSize;
  children: ReactNode;
}

/** Themes the app's own components, Paper, React Navigation and the native root view. */
export function AppThemeProvider({ themeMode, textSize, children }: AppThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'day';
  const name = themeMode === 'auto' ? systemThemeName : themeMode;
  const { fontScale } = useWindowDimensions();
  // The trip screen cannot scroll, so the system's scale is capped at the largest app setting.
  const textScale = Math.max(TEXT_SCALES[textSize], Math.min(fontScale, TEXT_SCALES.largest));

  const theme = useMemo(() => ({ name, colors: COLORS[name], textScale }), [name, textScale]);
  const paperTheme = useMemo(() => createPaperTheme(name), [name]);
  const navigationTheme = useMemo(() => createNavigationTheme(name), [name]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[name].background);
  }, [name]);

  return (
    <AppThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </PaperThemeProvider>
    </AppThemeContext>
  );
}

/** Draws its children in one theme whatever the setting, for a surface that is always dark. */
export function FixedTheme({ name, children }: { name: ThemeName; children: ReactNode }) {
  const { textScale } = useAppTheme();
  const theme = useMemo(() => ({ name, colors: COLORS[name], textScale }), [name, textScale]);
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

function createPaperTheme(name: ThemeName): MD3Theme {
  const baseTheme = name === 'night' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[name];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textPassed,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      errorContainer: colors.errorContainer,
    },
  };
}

function createNavigationTheme(name: ThemeName): Theme {
  const colors = COLORS[name];
  return {
    ...DefaultTheme,
    dark: name === 'night',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.sos,
    },
  };
}
