import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { radius, spacing, Text, useTheme } from '../../ui';
import { LocationThumbnail } from './LocationThumbnail';
import type { Cluster } from './clusterLocations';
import { getMainSpeciesName } from './getMainSpeciesName';

/** Wide enough for "Wildschwein · 23 Std.". */
export const PIN_SIZE = { width: 148, height: 100 };

/** The cluster's newest picture with its species and age. The size is fixed, so the text does not scale. */
export function PhotoPin({ cluster }: { cluster: Cluster }): ReactNode {
  const { colors } = useTheme();
  const { formatAge } = useFormat();
  const language = useLanguage();
  const [{ name, latestPicture }] = cluster;
  const textProps = { numberOfLines: 1, allowFontScaling: false, weight: 'semibold' } as const;

  return (
    <View style={styles.pin}>
      <View style={[styles.frame, { backgroundColor: colors.onPicture }]}>
        <LocationThumbnail picture={latestPicture} />
      </View>
      {latestPicture && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text {...textProps} variant="small" color="onAccent" style={styles.species}>
            {getMainSpeciesName(latestPicture, language)}
          </Text>
          <Text {...textProps} variant="small" color="onAccent" style={styles.age}>
            · {formatAge(latestPicture.effectiveCapturedAt)}
          </Text>
        </View>
      )}
      <Text {...textProps} variant="caption" style={[styles.name, { textShadowColor: colors.background }]}>
        {name}
      </Text>
      {cluster.length > 1 && (
        <View style={[styles.count, { backgroundColor: colors.text }]}>
          <Text {...textProps} variant="small" color="background">
            +{cluster.length - 1}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE, alignItems: 'center', paddingTop: 6 },
  frame: { padding: 3, borderRadius: radius.control + 3, boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 3,
    marginTop: -10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  species: { flexShrink: 1 },
  age: { flexShrink: 0 },
  name: { maxWidth: '100%', marginTop: 2, textShadowRadius: 3, textShadowOffset: { width: 0, height: 0 } },
  count: {
    position: 'absolute',
    top: 0,
    left: PIN_SIZE.width / 2 + 16,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
