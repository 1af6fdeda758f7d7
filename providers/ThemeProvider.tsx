import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/common/useTheme';

export interface ThemeProviderProps {
  appearance: 'dark' | 'light' | 'system';
  children: ReactNode;
}

/** Provides the theme for `appearance`, and matches the system's bars and dialogs to it. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
