import type { Location, PartnerRole } from '@trail-camera/contract/locations';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useServices } from '../../platform/services';
import { Button, copyText, ErrorNotice, Header, Screen, Text } from '../../ui';
import { LocationGuard } from '../locations/LocationGuard';
import { RolePicker } from '../locations/RolePicker';
import { InviteQrCode } from './InviteQrCode';
import { useRoleInvite } from './useRoleInvite';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  return (
    <LocationGuard locationId={route.params.locationId} permission="member:manage">
      {(location) => <InviteCreation location={location} />}
    </LocationGuard>
  );
}

function InviteCreation({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation('invites');
  const { systemShare } = useServices();
  const [role, setRole] = useState<PartnerRole>('viewer');
  const { invite, isClosed, isCreating, error, createInvite } = useRoleInvite(location.id, role);

  const footer = invite ? (
    <>
      <Button
        label={t('create.share')}
        icon={Share}
        onPress={() =>
          systemShare.shareText(t('create.shareMessage', { name: location.name, url: invite.url }))
        }
      />
      <Button label={t('create.copy')} variant="secondary" icon={Copy} onPress={() => copyText(invite.url)} />
    </>
  ) : (
    <>
      <ErrorNotice error={error} />
      <Button label={t('create.submit')} isBusy={isCreating} onPress={createInvite} />
    </>
  );

  return (
    <Screen
      header={
        <>
          <Header title={t('create.title')} />
          <OfflineBanner />
        </>
      }
      footer={footer}
    >
      <Text role="heading" variant="smallTitle">
        {t('create.heading', { name: location.name })}
      </Text>
      <RolePicker role={role} onChange={setRole} />
      <InviteQrCode invite={invite} isClosed={isClosed} />
    </Screen>
  );
}
