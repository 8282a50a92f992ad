import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './theme';

type HeaderProps = {
  title: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
};

/** The header of a pushed screen: back button, centred title, actions. */
export function Header({ title, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      </View>
      {title !== '' && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

/** The header of a tab. Its icon buttons use the `surface` variant. */
export function LargeHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.largeHeader}>
      <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '70%' },
  largeHeader: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  largeTitle: { flex: 1 },
});
