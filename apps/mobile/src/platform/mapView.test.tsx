import { Camera, Map as MapLibreMap, Marker } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';
import { nativeMapView } from './mapView';

// MapLibre's components need their native half. Host components of the same names keep their props.
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
}));

const COORDINATES = { lat: 50.62, lng: 9.31 };

function renderCanvas() {
  const handlers = { onPress: jest.fn(), onLoadError: jest.fn() };
  render(
    <nativeMapView.MapCanvas
      viewport={{ center: COORDINATES, zoom: 14 }}
      markers={[{ id: 'pin', coordinates: COORDINATES, label: 'Pin', content: <View /> }]}
      overlayColor="transparent"
      {...handlers}
    />,
  );
  return handlers;
}

test('passes MapLibre the longitude first', () => {
  renderCanvas();

  expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({ center: [9.31, 50.62], zoom: 14 });
  expect(screen.UNSAFE_getByType(Marker).props.lngLat).toEqual([9.31, 50.62]);
});

test('reports the coordinates of a press', () => {
  const { onPress } = renderCanvas();

  fireEvent(screen.UNSAFE_getByType(MapLibreMap), 'press', { nativeEvent: { lngLat: [9.31, 50.62] } });

  expect(onPress).toHaveBeenCalledWith(COORDINATES);
});

test('reports a style that fails to load', () => {
  const { onLoadError } = renderCanvas();

  fireEvent(screen.UNSAFE_getByType(MapLibreMap), 'didFailLoadingMap');

  expect(onLoadError).toHaveBeenCalled();
});

test('credits the default provider', () => {
  expect(nativeMapView.attribution).toMatch(/^© GeoBasis-DE \/ BKG \(\d{4}\) CC BY 4\.0$/);
});

test("keeps a name as text in the maps app's URL", async () => {
  await nativeMapView.openInMapsApp({ ...COORDINATES, name: 'Oak & ash (old)' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=50.62,9.31&q=Oak%20%26%20ash%20%28old%29',
      android: 'geo:0,0?q=50.62,9.31(Oak%20%26%20ash%20%28old%29)',
    }),
  );
});
