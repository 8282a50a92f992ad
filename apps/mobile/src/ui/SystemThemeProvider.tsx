import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, SystemThemeContext } from './theme';

/** Subscribes to the system's colour scheme once for the whole app. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <SystemThemeContext value={theme}>{children}</SystemThemeContext>;
}
