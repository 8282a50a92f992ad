import type { MapCanvasProps } from '@trail-camera/mobile/src/platform/mapView';
import { Pressable, View } from 'react-native';

/** Tests drive it through `fireEvent(screen.getByTestId('map'), 'press' | 'zoomChange' | 'loadError', …)`. */
function FakeMapCanvas({ markers }: MapCanvasProps) {
  return (
    <View testID="map">
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeMapView() {
  return { MapCanvas: FakeMapCanvas, attribution: '© Map provider', openInMapsApp: jest.fn(async () => {}) };
}
