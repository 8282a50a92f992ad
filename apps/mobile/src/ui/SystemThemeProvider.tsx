import { type ReactNode, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkTheme, lightTheme, SystemThemeContext, type Theme } from './theme';

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Subscribes to the system's colour scheme once for the whole app, and also catches a change during start-up. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSyncExternalStore(subscribe, getSystemTheme);
  return <SystemThemeContext value={theme}>{children}</SystemThemeContext>;
}
