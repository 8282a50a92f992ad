import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Cctv from 'lucide-react-native/icons/cctv';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconBadge, IconButton, Screen, spacing, Text } from '../../ui';
import { PhotoCollage } from './PhotoCollage';

const STEPS = [
  { key: 'location', icon: MapPin },
  { key: 'camera', icon: Cctv },
  { key: 'picture', icon: Bell },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common', 'locations', 'invites']);
  const navigation = useNavigation();

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            icon={CircleUser}
            label={t('common:tabs.Account')}
            color="textMuted"
            onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
          />
        </View>
      }
      footer={
        <>
          <Button label={t('locations:add')} onPress={() => navigation.navigate('LocationEdit')} />
          <Button
            label={t('invites:scan.title')}
            variant="secondary"
            onPress={() => navigation.navigate('ScanInvite')}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <PhotoCollage />
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      {STEPS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.step}>
          <IconBadge icon={icon} />
          <View style={styles.stepTexts}>
            <Text variant="headline">{t(`${key}.title`)}</Text>
            <Text variant="label" weight="regular" color="textMuted">
              {t(`${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.sm },
  content: { justifyContent: 'center', paddingHorizontal: 20 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  stepTexts: { flex: 1, gap: 2 },
});
