import type { Location } from '@trail-camera/contract/locations';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../platform/services';
import { List, ListRow, showToast } from '../../../ui';
import { MapSurface } from '../../map/MapSurface';
import { createPositionMarker } from '../../map/PositionPin';
import { LOCATION_ZOOM } from '../../map/viewport';
import { formatCoordinates } from '../coordinates';

export function PositionCard({ location: { name, lat, lng } }: { location: Location }): ReactNode {
  const { t } = useTranslation('locations');
  const { mapView } = useServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const viewport = useMemo(() => ({ center: { lat, lng }, zoom: LOCATION_ZOOM }), [lat, lng]);

  function openInMapsApp(): Promise<void> {
    return mapView.openInMapsApp({ name, lat, lng }).catch(() => showToast(t('detail.noMapsApp'), 'error'));
  }

  return (
    <List>
      {!hasMapFailed && (
        // A map that took gestures would keep the screen from scrolling.
        <View aria-hidden style={styles.inertMap}>
          <MapSurface
            viewport={viewport}
            markers={[createPositionMarker(viewport.center, name)]}
            onLoadError={() => setHasMapFailed(true)}
            style={styles.map}
          />
        </View>
      )}
      <ListRow
        icon={Navigation}
        title={t('detail.openInMaps')}
        subtitle={formatCoordinates({ lat, lng })}
        onPress={openInMapsApp}
      />
    </List>
  );
}

const styles = StyleSheet.create({ inertMap: { pointerEvents: 'none' }, map: { height: 140 } });
