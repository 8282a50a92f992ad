import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Chip, darkTheme, spacing, ThemeOverride } from '../../../ui';

export function NewPicturesButton({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation('gallery');
  return (
    <Animated.View entering={FadeInUp} aria-live="polite" style={styles.container}>
      {/* It floats over pictures, most of which are dark. */}
      <ThemeOverride value={darkTheme}>
        <Chip isSelected icon={ArrowUp} label={t('newPictures', { count })} onPress={onPress} />
      </ThemeOverride>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
});
