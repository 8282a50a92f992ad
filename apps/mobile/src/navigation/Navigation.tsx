import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocaleSync } from '../features/account/useLocaleSync';
import { PushRegistration } from '../features/alerts/PushRegistration';
import { useAppSelector } from '../store/hooks';
import { ConfirmProvider } from '../ui/ConfirmProvider';
import { CrashScreen } from '../ui/CrashScreen';
import { useTheme } from '../ui/theme';
import { RootNavigator } from './RootNavigator';
import { PendingLinkContext } from './pendingLink';
import type { RootStackParams } from './routes';
import { useLinking } from './useLinking';

export function Navigation({ apiUrl }: { apiUrl: string }): ReactNode {
  const { colors, isDark } = useTheme();
  const sessionToken = useAppSelector((state) => state.session.current?.token);
  const isSignedIn = sessionToken !== undefined;
  const navigation = useNavigationContainerRef<RootStackParams>();
  const { linking, setPendingLink } = useLinking(navigation, apiUrl, sessionToken);
  useLocaleSync();
  useEffect(() => hideSplashScreen(), []);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <PendingLinkContext value={setPendingLink}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ConfirmProvider>
            <BottomSheetModalProvider>
              <RootNavigator isSignedIn={isSignedIn} />
              {isSignedIn && <PushRegistration />}
            </BottomSheetModalProvider>
          </ConfirmProvider>
        </ErrorBoundary>
      </PendingLinkContext>
    </NavigationContainer>
  );
}
