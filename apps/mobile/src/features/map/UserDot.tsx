import type { Coordinates } from '@trail-camera/contract/locations';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../platform/mapView';
import { radius } from '../../ui';

export function createUserMarker(coordinates: Coordinates, label: string): MapMarker {
  return { id: 'user', coordinates, label, content: <View style={styles.dot} /> };
}

// Every maps app shows its user as a blue dot, so these are not theme colours.
const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F7DF6',
    boxShadow: '0 0 0 8px rgba(47, 125, 246, 0.22)',
  },
});
