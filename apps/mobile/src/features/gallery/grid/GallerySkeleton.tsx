import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, spacing } from '../../../ui';
import { CELL_PADDING, COLUMN_COUNT, TILE_ASPECT_RATIO } from './gridLayout';

const TILE_COUNT = 12;

export function GallerySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <Skeleton width={96} height={18} style={styles.heading} />
      <View style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton style={styles.tile} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  heading: { marginLeft: spacing.lg, marginTop: 14, marginBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: CELL_PADDING },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  tile: { aspectRatio: TILE_ASPECT_RATIO },
});
