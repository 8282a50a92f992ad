import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapCanvasProps, MapMarker, MapView } from '@trail-camera/mobile/src/platform/mapView';
import { showToast } from '@trail-camera/mobile/src/ui';
import { Map as MapLibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

// The dev runner and the test harness both serve the stand-in style of dev/mapStyle here.
const STYLE_URL = process.env.EXPO_PUBLIC_MAP_STYLE_URL || '/map/style.json';
const OVERLAY_LAYER_ID = 'overlay';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const { anchor } = marker;
  const { lat, lng } = marker.coordinates;

  useEffect(() => {
    const mapMarker = new Marker({ element, anchor }).setLngLat([lng, lat]).addTo(map);
    return () => void mapMarker.remove();
  }, [map, element, anchor, lat, lng]);

  return createPortal(
    <div role={marker.onPress ? 'button' : 'img'} aria-label={marker.label} onClick={marker.onPress}>
      {marker.content}
    </div>,
    element,
  );
}

function BrowserMapCanvas(props: MapCanvasProps): ReactNode {
  const { viewport, markers, overlayColor } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const map = new MapLibreMap({
      container: containerRef.current as HTMLDivElement,
      style: STYLE_URL,
      ...getProps().viewport,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.on('load', () => {
      const paint = { 'background-color': getProps().overlayColor };
      setLoadedMap(map.addLayer({ id: OVERLAY_LAYER_ID, type: 'background', paint }));
    });
    map.on('click', ({ lngLat }) => getProps().onPress?.(lngLat.wrap()));
    map.on('zoomend', () => getProps().onZoomChange?.(map.getZoom()));
    map.on('error', () => getProps().onLoadError());
    return () => map.remove();
  }, []);

  useEffect(() => void loadedMap?.easeTo(viewport), [loadedMap, viewport]);

  useEffect(
    () => void loadedMap?.setPaintProperty(OVERLAY_LAYER_ID, 'background-color', overlayColor),
    [loadedMap, overlayColor],
  );

  return (
    <div ref={containerRef} data-testid="map" aria-busy={!loadedMap} style={{ flex: 1 }}>
      {loadedMap &&
        markers.map((marker) => <BrowserMarker key={marker.id} map={loadedMap} marker={marker} />)}
    </div>
  );
}

export const previewMapView: MapView = {
  MapCanvas: BrowserMapCanvas,
  attribution: 'Stand-in map',
  openInMapsApp: async ({ lat, lng }) => showToast(`A phone opens its maps app at ${lat}, ${lng}`),
};
