import type { Coordinates } from '@trail-camera/contract/locations';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import type { ControllerRenderProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { useLocations } from '../../../offline/useLocations';
import { Button, Notice, radius, spacing, Text, TextField } from '../../../ui';
import { MapSurface } from '../../map/MapSurface';
import { PositionNotice } from '../../map/PositionNotice';
import { createPositionMarker } from '../../map/PositionPin';
import { useCurrentPosition } from '../../map/useCurrentPosition';
import { fitViewport, LOCATION_ZOOM } from '../../map/viewport';
import { formatCoordinates, parseCoordinates } from '../coordinates';
import type { locationFormSchema } from './locationFormSchema';

const MAP_HEIGHT = 250;
const FIT_SIZE = { width: 260, height: 170 };
/** Below this zoom a fingertip covers more than a kilometre. */
const MIN_PRECISE_ZOOM = 11;
const TAP_ZOOM_STEP = 3;

type PositionFieldProps = {
  field: ControllerRenderProps<z.input<typeof locationFormSchema>, 'coordinates'>;
  errorType: string | undefined;
};

/** Sets the coordinates by a tap on the map, from the current position, or as text. */
export function PositionField({
  field: { ref, value, onChange, onBlur },
  errorType,
}: PositionFieldProps): ReactNode {
  const { t } = useTranslation(['locations', 'common']);
  const { locations } = useLocations();
  const { status, requestPosition } = useCurrentPosition();
  const pin = parseCoordinates(value);
  // A new location is most likely near the existing ones.
  const [viewport, setViewport] = useState(() =>
    fitViewport(pin ? [pin] : locations, FIT_SIZE, LOCATION_ZOOM),
  );
  const [zoom, setZoom] = useState(viewport.zoom);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function changeTextAndMoveMap(text: string): void {
    onChange(text);
    const center = parseCoordinates(text);
    if (center) {
      setViewport({ center, zoom: LOCATION_ZOOM });
    }
  }

  function placePin(coordinates: Coordinates): void {
    onChange(formatCoordinates(coordinates));
    if (zoom < MIN_PRECISE_ZOOM) {
      setViewport({ center: coordinates, zoom: zoom + TAP_ZOOM_STEP });
    }
  }

  async function movePinToCurrentPosition(): Promise<void> {
    const coordinates = await requestPosition();
    if (coordinates) {
      changeTextAndMoveMap(formatCoordinates(coordinates));
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label">{t('edit.position')}</Text>
        {!hasMapFailed && (
          <Text variant="caption" color="textMuted">
            {t(pin ? 'edit.tapToMove' : 'edit.tapToPlace')}
          </Text>
        )}
      </View>
      {hasMapFailed ? (
        <Notice
          icon={MapIcon}
          title={t('edit.mapUnreachable')}
          message={t('edit.mapUnreachableMessage')}
          action={{ label: t('common:retry'), onPress: () => setHasMapFailed(false) }}
        />
      ) : (
        <MapSurface
          viewport={viewport}
          markers={pin ? [createPositionMarker(pin, t('edit.pin'))] : []}
          onPress={placePin}
          onZoomChange={setZoom}
          onLoadError={() => setHasMapFailed(true)}
          style={styles.map}
        />
      )}
      <PositionNotice status={status} message={t('edit.placeByHand')} />
      <Button
        label={t('edit.useCurrentPosition')}
        variant="secondary"
        icon={LocateFixed}
        isBusy={status === 'locating'}
        onPress={movePinToCurrentPosition}
      />
      <TextField
        ref={ref}
        label={t('edit.coordinates')}
        placeholder={t('edit.coordinatesPlaceholder')}
        value={value}
        onChangeText={changeTextAndMoveMap}
        onBlur={onBlur}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        hint={t('edit.coordinatesHint')}
        errorText={
          errorType && t(errorType === 'too_small' ? 'edit.coordinatesMissing' : 'edit.coordinatesInvalid')
        }
        style={styles.coordinates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  map: { height: MAP_HEIGHT, borderRadius: radius.card },
  coordinates: { marginTop: spacing.sm },
});
