import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapCanvasProps } from '../../platform/mapView';
import { useServices } from '../../platform/services';
import { spacing, Text, useTheme } from '../../ui';

// Map providers offer light styles, which would dazzle at night.
const DARK_OVERLAY_COLOR = 'rgba(6, 20, 10, 0.7)';
const LIGHT_OVERLAY_COLOR = 'rgba(0, 0, 0, 0)';

type MapSurfaceProps = {
  /** Must give the map its size. */
  style: StyleProp<ViewStyle>;
} & Omit<MapCanvasProps, 'overlayColor'>;

/** The map in the current theme, with the provider's attribution. */
export function MapSurface({ style, ...canvasProps }: MapSurfaceProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { MapCanvas, attribution } = useServices().mapView;

  return (
    <View style={[styles.surface, { backgroundColor: colors.surfaceRaised }, style]}>
      <MapCanvas {...canvasProps} overlayColor={isDark ? DARK_OVERLAY_COLOR : LIGHT_OVERLAY_COLOR} />
      <View style={styles.attribution}>
        <Text variant="small" maxFontSizeMultiplier={1}>
          {attribution}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  attribution: { position: 'absolute', left: spacing.md, bottom: 6, opacity: 0.85, pointerEvents: 'none' },
});
