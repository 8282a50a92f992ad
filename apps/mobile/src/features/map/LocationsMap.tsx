import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { Coordinates, Location } from '@trail-camera/contract/locations';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapMarker, Viewport } from '../../platform/mapView';
import { IconButton, spacing } from '../../ui';
import { ClusterSheet } from './ClusterSheet';
import { MapSurface } from './MapSurface';
import { PhotoPin, PIN_SIZE } from './PhotoPin';
import { PositionNotice } from './PositionNotice';
import { createUserMarker } from './UserDot';
import { type Cluster, clusterLocations } from './clusterLocations';
import { useCurrentPosition } from './useCurrentPosition';
import { useDescribeLatestPicture } from './useDescribeLatestPicture';
import { fitViewport, LOCATION_ZOOM } from './viewport';

const MAX_FIT_ZOOM = 17;
const HEADER_HEIGHT = 60;

type LocationsMapProps = {
  locations: Location[];
  onOpenLocation: (location: Location) => void;
  onLoadError: () => void;
};

export function LocationsMap({ locations, onOpenLocation, onLoadError }: LocationsMapProps): ReactNode {
  const { t } = useTranslation('map');
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const describeLatestPicture = useDescribeLatestPicture();
  const { status, requestPosition, resetStatus } = useCurrentPosition();
  const [viewport, setViewport] = useState(() => fitLocations(locations));
  const [zoom, setZoom] = useState(viewport.zoom);
  const [userPosition, setUserPosition] = useState<Coordinates>();
  const [sheet, setSheet] = useState<{ isOpen: boolean; locations: Location[] }>({
    isOpen: false,
    locations: [],
  });

  function fitLocations(fittedLocations: Location[]): Viewport {
    // The header covers the map's top. The same margin at the bottom keeps the pins centred and off the buttons.
    const size = {
      width: frame.width - PIN_SIZE.width - spacing.xl,
      height: frame.height - tabBarHeight - 2 * (insets.top + HEADER_HEIGHT) - PIN_SIZE.height,
    };
    return fitViewport(fittedLocations, size, fittedLocations.length === 1 ? LOCATION_ZOOM : MAX_FIT_ZOOM);
  }

  /** Zooms in if that separates the cluster's pins, and otherwise lists them. */
  function expandCluster(cluster: Cluster): void {
    const clusterViewport = fitLocations(cluster);
    if (clusterLocations(cluster, clusterViewport.zoom, PIN_SIZE).length > 1) {
      setViewport(clusterViewport);
    } else {
      setSheet({ isOpen: true, locations: cluster });
    }
  }

  function createClusterMarker(cluster: Cluster): MapMarker {
    const [leader] = cluster;
    const isSingle = cluster.length === 1;
    return {
      id: leader.id,
      coordinates: leader,
      content: <PhotoPin cluster={cluster} />,
      label: isSingle
        ? `${leader.name}, ${describeLatestPicture(leader)}`
        : cluster.map(({ name }) => name).join(', '),
      onPress: () => (isSingle ? onOpenLocation(leader) : expandCluster(cluster)),
    };
  }

  async function showUserPosition(): Promise<void> {
    const center = await requestPosition();
    if (center) {
      setUserPosition(center);
      setViewport({ center, zoom: Math.max(zoom, LOCATION_ZOOM) });
    }
  }

  return (
    <>
      <MapSurface
        viewport={viewport}
        markers={[
          ...clusterLocations(locations, zoom, PIN_SIZE).map(createClusterMarker),
          ...(userPosition ? [createUserMarker(userPosition, t('yourPosition'))] : []),
        ]}
        onPress={resetStatus}
        onZoomChange={setZoom}
        onLoadError={onLoadError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <PositionNotice status={status} />
        <View style={styles.buttons}>
          <IconButton
            icon={Scan}
            variant="surface"
            label={t('fitAll')}
            onPress={() => setViewport(fitLocations(locations))}
          />
          <IconButton
            icon={LocateFixed}
            variant="surface"
            label={t('showPosition')}
            isDisabled={status === 'locating'}
            onPress={showUserPosition}
          />
        </View>
      </View>
      <ClusterSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onSelect={onOpenLocation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', alignSelf: 'flex-end' },
});
