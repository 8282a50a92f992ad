import { getStateFromPath, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getLinkConfig } from '../../../navigation/linkConfig';
import { useServices } from '../../../platform/services';

/** Opens a tapped push's screen above the current one, so that Back returns to what the user was doing. */
export function useOpenedPushes(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.subscribeToOpenedLinks((deepLink) => {
        const route = getStateFromPath(deepLink, getLinkConfig(true))?.routes.at(-1);
        if (route) {
          navigation.dispatch(StackActions.push(route.name, route.params));
        }
      }),
    [push, navigation],
  );
}
