import type { User } from '@trail-camera/contract/accounts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Icon, Text, Touchable } from '../../ui';

export function ProfileCard({ user, onPress }: { user: User; onPress: () => void }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Touchable aria-label={`${t('profile.title')}: ${user.displayName}, ${user.email}`} onPress={onPress}>
      <Card style={styles.card}>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="label" weight="regular" color="textMuted" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
