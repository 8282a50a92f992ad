import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Header, IconBadge, Introduction, Screen, spacing, Text } from '../../ui';

const TOPICS = [
  { key: 'server', icon: Server },
  { key: 'phone', icon: Smartphone },
  { key: 'partners', icon: Users },
  { key: 'alerts', icon: Bell },
  { key: 'map', icon: MapIcon },
  { key: 'deletion', icon: Download },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <Introduction title={t('privacy.heading')} message={t('privacy.introduction')} />
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <View style={styles.heading}>
            <IconBadge icon={icon} size={36} />
            <Text role="heading" weight="semibold" style={styles.title}>
              {t(`privacy.${key}.title`)}
            </Text>
          </View>
          <Text variant="label" weight="regular" color="textMuted">
            {t(`privacy.${key}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
