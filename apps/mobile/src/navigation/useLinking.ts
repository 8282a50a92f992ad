import { getStateFromPath, type LinkingOptions, type NavigationContainerRef } from '@react-navigation/native';
import { APP_LINK_SCHEME } from '@trail-camera/contract/links';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { getLinkConfig } from './linkConfig';
import type { RootStackParams } from './routes';

const PUBLIC_ROUTE_NAMES = ['SignIn', 'Register', 'MagicLink', 'Privacy'];

interface Linking {
  linking: LinkingOptions<RootStackParams>;
  setPendingLink: (path: string) => void;
}

/** Resolves links to screens. A link that was opened while signed out is opened again after sign-in. */
export function useLinking(
  navigation: NavigationContainerRef<RootStackParams>,
  apiUrl: string,
  sessionToken: string | undefined,
): Linking {
  const isSignedIn = sessionToken !== undefined;
  const pendingPath = useRef<string>(undefined);
  const setPendingLink = useCallback((path: string) => {
    pendingPath.current = path;
  }, []);

  useEffect(() => {
    if (sessionToken === undefined || pendingPath.current === undefined) {
      return;
    }
    const state = getStateFromPath(pendingPath.current, getLinkConfig(true));
    pendingPath.current = undefined;
    if (state) {
      navigation.resetRoot(state);
    }
  }, [sessionToken, navigation]);

  const linking = useMemo<LinkingOptions<RootStackParams>>(
    () => ({
      prefixes: [`${APP_LINK_SCHEME}://`, apiUrl],
      config: getLinkConfig(isSignedIn),
      getStateFromPath: (path, config) => {
        const state = getStateFromPath(path, config);
        const routeName = state?.routes.at(-1)?.name;
        if (isSignedIn || routeName === undefined || PUBLIC_ROUTE_NAMES.includes(routeName)) {
          return state;
        }
        setPendingLink(path);
        return routeName === 'AcceptInvite' ? state : undefined;
      },
    }),
    [apiUrl, isSignedIn, setPendingLink],
  );

  return { linking, setPendingLink };
}
