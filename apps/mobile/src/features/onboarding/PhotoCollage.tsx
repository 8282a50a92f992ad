import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import badgerPhoto from '../../../assets/onboarding/badger.jpg';
import foxPhoto from '../../../assets/onboarding/fox.jpg';
import roeDeerPhoto from '../../../assets/onboarding/roeDeer.jpg';
import { radius, spacing, useTheme } from '../../ui';

/** `scale` and `shift` are fractions of the collage's height. The last photo lies on top. */
const PHOTOS = [
  { source: foxPhoto, scale: 0.72, shift: -0.45, rotate: '-9deg' },
  { source: badgerPhoto, scale: 0.72, shift: 0.45, rotate: '9deg' },
  { source: roeDeerPhoto, scale: 0.92, shift: 0, rotate: '-1.5deg' },
];
const MAX_HEIGHT = 210;
/** The width of the fanned-out photos by the collage's height. */
const ASPECT_RATIO = 1.72;
/** What the steps and buttons need. A short phone gives the collage the rest. */
const RESERVED_HEIGHT = 530;

export function PhotoCollage(): ReactNode {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const fittingHeight = Math.min(
    window.height - RESERVED_HEIGHT,
    (window.width - 2 * spacing.lg) / ASPECT_RATIO,
  );
  const height = Math.max(100, Math.min(MAX_HEIGHT, fittingHeight));

  return (
    <View aria-hidden style={[styles.collage, { height }]}>
      {PHOTOS.map(({ source, scale, shift, rotate }) => (
        <View
          key={rotate}
          style={[
            styles.frame,
            { width: height * scale, height: height * scale, backgroundColor: colors.onPicture },
            { transform: [{ translateX: height * shift }, { rotate }] },
          ]}
        >
          <Image source={source} style={styles.photo} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    padding: 4,
    borderRadius: radius.card + 4,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.22)',
  },
  photo: { flex: 1, borderRadius: radius.card },
});
