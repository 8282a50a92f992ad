import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountScreen } from '../features/account/AccountScreen';
import { ActivityScreen } from '../features/activity/ActivityScreen';
import { CamerasScreen } from '../features/cameras/CamerasScreen';
import { GalleryScreen } from '../features/gallery/GalleryScreen';
import { MapScreen } from '../features/map/MapScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { useLocations } from '../offline/useLocations';
import { TabBar } from './TabBar';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

/** Until the user has a location, Onboarding takes the Gallery's place and fills the screen. */
export function TabNavigator(): ReactNode {
  const { locations, isLoading, error } = useLocations();
  const isOnboarding = locations.length === 0 && !isLoading && !error;

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isOnboarding && props.state.index === 0 ? null : <TabBar {...props} />)}
    >
      <Tab.Screen name="Gallery">
        {() => (isOnboarding ? <OnboardingScreen /> : <GalleryScreen />)}
      </Tab.Screen>
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Cameras" component={CamerasScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
