import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n/i18n';
import { Navigation } from './navigation/Navigation';
import { type PlatformServices, ServicesContext } from './platform/services';
import { DataProvider } from './store/DataProvider';
import { SystemThemeProvider } from './ui/SystemThemeProvider';
import { useAppFonts } from './ui/fonts';

type AppProps = {
  services: PlatformServices;
  /** The server's origin, without `/api`. */
  apiUrl: string;
};

export function App({ services, apiUrl }: AppProps): ReactNode {
  const areFontsReady = useAppFonts();

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <SystemThemeProvider>
                <DataProvider services={services} serverUrl={apiUrl}>
                  {areFontsReady && <Navigation apiUrl={apiUrl} />}
                </DataProvider>
              </SystemThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
