import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../../assets/icons/icon.png';
import examplePicture from '../../../../assets/pushExample.jpg';
import { radius, spacing, Text, useTheme } from '../../../ui';

/** An illustration of a push, as the lock screen shows it. */
export function PushExample(): ReactNode {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.accentSoft }]}>
      <View style={[styles.notification, { backgroundColor: colors.surface }]}>
        <Image source={appIcon} style={styles.icon} />
        <View style={styles.texts}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {t('prompt.exampleTitle')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t('prompt.exampleBody')}
          </Text>
        </View>
        <Image source={examplePicture} style={styles.picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl, borderRadius: radius.card },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  icon: { width: 38, height: 38, borderRadius: radius.tile },
  texts: { flex: 1 },
  picture: { width: 56, height: 56, borderRadius: radius.tile },
});
