import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, radius, Skeleton, spacing } from '../../ui';
import { THUMBNAIL_SIZE } from './CameraThumbnail';

const SKELETON_ROW_COUNT = 4;

export function CameraListSkeleton(): ReactNode {
  return (
    <View style={styles.list}>
      <Skeleton width={120} height={20} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.summary}>
            <Skeleton {...THUMBNAIL_SIZE} />
            <View style={styles.texts}>
              <Skeleton width="55%" height={18} />
              <Skeleton width="75%" height={14} />
            </View>
          </View>
          <Divider />
          <Skeleton width="85%" height={18} />
        </Card>
      ))}
    </View>
  );
}

export function CameraDetailSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={240} borderRadius={radius.card} />
      <Skeleton width={140} height={20} />
      <Skeleton height={120} borderRadius={radius.card} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
