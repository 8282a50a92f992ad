import { Camera, type CameraRef, Layer, Map as MapLibreMap, Marker } from '@maplibre/maplibre-react-native';
import type { Coordinates } from '@trail-camera/contract/locations';
import { type ComponentType, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Linking, Platform, View } from 'react-native';

export type Viewport = {
  center: Coordinates;
  /** MapLibre's zoom: the world is 512 × 2^zoom points wide. */
  zoom: number;
};

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  /** The point of `content` that lies on `coordinates`. Defaults to its centre. */
  anchor?: 'bottom';
  /** Must have a fixed size. */
  content: ReactElement;
  label: string;
  onPress?: () => void;
};

export type MapCanvasProps = {
  /** The map moves whenever this is a new object. In between, the user pans and zooms freely. */
  viewport: Viewport;
  markers: MapMarker[];
  /** A translucent colour between the map and its markers. */
  overlayColor: string;
  onPress?: (coordinates: Coordinates) => void;
  onZoomChange?: (zoom: number) => void;
  /** The style could not be loaded. */
  onLoadError: () => void;
};

export type MapView = {
  /** Fills its parent. North is always up. */
  MapCanvas: ComponentType<MapCanvasProps>;
  /** The credit that the map provider requires on every map. */
  attribution: string;
  openInMapsApp: (destination: Coordinates & { name: string }) => Promise<void>;
};

const DEFAULT_STYLE_URL = 'https://sgx.geodatenzentrum.de/gdz_basemapde_vektor/styles/bm_web_top.json';
const DEFAULT_ATTRIBUTION = `© GeoBasis-DE / BKG (${new Date().getFullYear()}) CC BY 4.0`;

const customStyleUrl = process.env.EXPO_PUBLIC_MAP_STYLE_URL;

function toCameraOptions({ center, zoom }: Viewport): { center: [number, number]; zoom: number } {
  return { center: [center.lng, center.lat], zoom };
}

function NativeMapCanvas({
  viewport,
  markers,
  overlayColor,
  onPress,
  onZoomChange,
  onLoadError,
}: MapCanvasProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);

  // The camera mounts after the map's first layout, and then starts at `initialViewState`.
  useEffect(() => {
    cameraRef.current?.easeTo(toCameraOptions(viewport));
  }, [viewport]);

  return (
    <MapLibreMap
      mapStyle={customStyleUrl || DEFAULT_STYLE_URL}
      // Android's default surface view ignores rounded corners and screen transitions.
      androidView="texture"
      // Another provider's credits are in its style, which MapLibre shows behind this button.
      attribution={Boolean(customStyleUrl)}
      attributionPosition={{ bottom: 8, left: 8 }}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lat: lngLat[1], lng: lngLat[0] })}
      onRegionDidChange={({ nativeEvent }) => onZoomChange?.(nativeEvent.zoom)}
      onDidFailLoadingMap={() => onLoadError()}
    >
      <Camera ref={cameraRef} initialViewState={toCameraOptions(viewport)} />
      <Layer id="overlay" type="background" paint={{ 'background-color': overlayColor }} />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          lngLat={[marker.coordinates.lng, marker.coordinates.lat]}
          anchor={marker.anchor}
          onPress={marker.onPress}
        >
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={marker.onPress}
          >
            {marker.content}
          </View>
        </Marker>
      ))}
    </MapLibreMap>
  );
}

export const nativeMapView: MapView = {
  MapCanvas: NativeMapCanvas,
  attribution: customStyleUrl ? '' : DEFAULT_ATTRIBUTION,
  openInMapsApp: async ({ lat, lng, name }) => {
    // Android takes the label in parentheses, which `encodeURIComponent` leaves as they are.
    const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
        : `geo:0,0?q=${lat},${lng}(${label})`,
    );
  },
};
