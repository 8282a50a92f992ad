import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useSession } from '../../store/useSession';
import { LargeHeader, List, ListRow, Screen, Section, Text } from '../../ui';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { VerificationNotice } from './VerificationNotice';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const language = useLanguage();
  const { user, unsentChangeCount } = useSession();
  if (!user) {
    return null;
  }

  return (
    <Screen
      header={
        <>
          <LargeHeader title={t('title')} />
          <OfflineBanner />
        </>
      }
    >
      <ProfileCard user={user} onPress={() => navigate('Profile')} />
      {!user.isEmailVerified && <VerificationNotice />}
      <Section title={t('sections.ground')}>
        <List>
          <ListRow icon={MapPinPlus} title={t('addLocation')} onPress={() => navigate('LocationEdit', {})} />
          <ListRow icon={ScanLine} title={t('scanInvite')} onPress={() => navigate('ScanInvite')} />
        </List>
      </Section>
      <Section title={t('sections.settings')}>
        <List>
          <ListRow icon={Bell} title={t('alerts')} onPress={() => navigate('Alerts')} />
          <ListRow
            icon={Languages}
            title={t('language.title')}
            value={t(`language.${language}`)}
            onPress={() => navigate('Language')}
          />
          <ListRow
            icon={KeyRound}
            title={t('password.title')}
            value={user.hasPassword ? undefined : t('password.notSet')}
            onPress={() => navigate('Password')}
          />
        </List>
      </Section>
      <Section title={t('sections.data')}>
        <List>
          <ListRow
            icon={CloudUpload}
            title={t('pendingChanges')}
            value={unsentChangeCount > 0 ? String(unsentChangeCount) : undefined}
            onPress={() => navigate('PendingChanges')}
          />
          <ListRow icon={Download} title={t('export')} onPress={() => navigate('Export')} />
          <ListRow icon={ShieldCheck} title={t('privacy.title')} onPress={() => navigate('Privacy')} />
          <ListRow icon={ScrollText} title={t('licences.title')} onPress={() => navigate('Licences')} />
          <ListRow
            icon={Trash2}
            title={t('deleteData.title')}
            isDestructive
            onPress={() => navigate('DeleteData')}
          />
        </List>
      </Section>
      <SignOutButton />
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
