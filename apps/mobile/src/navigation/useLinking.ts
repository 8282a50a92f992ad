import { getStateFromPath, type LinkingOptions, type NavigationContainerRef } from '@react-navigation/native';
import { APP_LINK_SCHEME } from '@trail-camera/contract/links';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useServices } from '../platform/services';
import { getLinkConfig } from './linkConfig';
import type { RootStackParams } from './routes';

const PUBLIC_ROUTE_NAMES = ['SignIn', 'Register', 'MagicLink', 'Privacy'];
const PENDING_PATH_KEY = 'pendingPath';

type Linking = {
  linking: LinkingOptions<RootStackParams>;
  setPendingLink: (path: string) => void;
};

/** Resolves links to screens. A link that was opened while signed out is opened again after sign-in. */
export function useLinking(
  navigation: NavigationContainerRef<RootStackParams>,
  apiUrl: string,
  sessionToken: string | undefined,
): Linking {
  const isSignedIn = sessionToken !== undefined;
  const { secureStorage } = useServices();
  const pendingPath = useRef<string | null>(null);
  const setPendingLink = useCallback(
    (path: string) => {
      pendingPath.current = path;
      void secureStorage.setItem(PENDING_PATH_KEY, path);
    },
    [secureStorage],
  );

  // The system may end the app while the user fetches a sign-in link from their mail app.
  useEffect(() => {
    void secureStorage.getItem(PENDING_PATH_KEY).then((path) => (pendingPath.current ??= path));
  }, [secureStorage]);

  useEffect(() => {
    if (sessionToken === undefined || pendingPath.current === null) {
      return;
    }
    const state = getStateFromPath(pendingPath.current, getLinkConfig(true));
    pendingPath.current = null;
    void secureStorage.deleteItem(PENDING_PATH_KEY);
    if (state) {
      navigation.resetRoot(state);
    }
  }, [sessionToken, navigation, secureStorage]);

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
