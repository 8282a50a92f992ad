import type { Picture } from '@trail-camera/contract/pictures';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureImage } from '../../offline/media/PictureImage';
import { Icon, radius, useTheme } from '../../ui';

const THUMBNAIL_SIZE = 56;

/** A location's latest picture as a square, or a pin while it has none. */
export function LocationThumbnail({ picture }: { picture: Picture | null }): ReactNode {
  const { colors } = useTheme();

  if (picture) {
    return (
      <PictureImage picture={picture} variant="thumbnail" hasRetryButton={false} style={styles.square} />
    );
  }
  return (
    <View style={[styles.square, styles.centred, { backgroundColor: colors.accentSoft }]}>
      <Icon icon={MapPin} size={24} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
