import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { LinearGradient } from 'expo-linear-gradient';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useIsOnline } from '../../offline/useIsOnline';
import { useLocations } from '../../offline/useLocations';
import {
  ActionMenu,
  EmptyState,
  IconButton,
  LargeHeader,
  List,
  Notice,
  radius,
  Screen,
  Skeleton,
  spacing,
  useTheme,
} from '../../ui';
import { LocationRow } from './LocationRow';
import { LocationsMap } from './LocationsMap';

/** `fallback` is the list after the map failed to load. */
type ViewMode = 'map' | 'list' | 'fallback';

export function MapScreen(): ReactNode {
  const { t } = useTranslation(['map', 'locations', 'invites', 'common']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { locations, ...loadState } = useLocations();
  const [selectedMode, setSelectedMode] = useState<ViewMode>();
  // Offline, a cached style loads without its tiles and reports no error. The user can still ask for the map.
  const mode = selectedMode ?? (isOnline ? 'map' : 'list');
  const isMapShown = mode === 'map' && locations.length > 0;

  const addLocation = (): void => navigation.navigate('LocationEdit');
  const openLocation = ({ id }: Location): void => navigation.navigate('Location', { locationId: id });

  const header = (
    <>
      <LargeHeader
        title={t('title')}
        actions={
          <>
            {locations.length > 0 && (
              <IconButton
                icon={isMapShown ? ListIcon : MapIcon}
                variant="surface"
                label={t(isMapShown ? 'showList' : 'showMap')}
                onPress={() => setSelectedMode(isMapShown ? 'list' : 'map')}
              />
            )}
            <ActionMenu
              icon={Plus}
              variant="surface"
              title={t('addMenu')}
              label={t('addMenu')}
              actions={[
                { label: t('locations:add'), icon: MapPinPlus, onPress: addLocation },
                {
                  label: t('invites:scan.title'),
                  icon: ScanQrCode,
                  onPress: () => navigation.navigate('ScanInvite'),
                },
              ]}
            />
          </>
        }
      />
      <OfflineBanner />
    </>
  );

  function renderList(): ReactNode {
    if (locations.length === 0) {
      return (
        <EmptyState
          icon={MapIcon}
          title={t('empty')}
          message={t('emptyMessage')}
          action={{ label: t('locations:add'), onPress: addLocation }}
        />
      );
    }
    return (
      <>
        {mode === 'fallback' && (
          <Notice
            icon={MapIcon}
            title={t('unreachable')}
            message={t('unreachableMessage')}
            action={{ label: t('common:retry'), onPress: () => setSelectedMode('map') }}
          />
        )}
        <List>
          {locations.map((location) => (
            <LocationRow key={location.id} location={location} onPress={() => openLocation(location)} />
          ))}
        </List>
      </>
    );
  }

  if (!isMapShown) {
    return (
      <Screen header={header} onRefresh={loadState.refresh}>
        <LoadBoundary
          state={loadState}
          skeleton={<Skeleton borderRadius={radius.card} style={styles.skeleton} />}
        >
          {renderList()}
        </LoadBoundary>
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} isEdgeToEdge>
      <LocationsMap
        // A new or moved location may lie outside the viewport; mounting again fits the map to all of them.
        key={locations.map(({ lat, lng }) => [lat, lng]).join()}
        locations={locations}
        onOpenLocation={openLocation}
        onLoadError={() => setSelectedMode('fallback')}
      />
      {/* The gradient keeps the title and the status bar legible above the map's own labels. */}
      <LinearGradient
        colors={[`${colors.background}E6`, `${colors.background}00`]}
        locations={[0.35, 1]}
        style={[styles.header, { paddingTop: insets.top }]}
      >
        {header}
      </LinearGradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
  header: { paddingBottom: spacing.xl, pointerEvents: 'box-none' },
});
