import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import type { ScreenProps } from '../../navigation/routes';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { getLoadState } from '../../offline/loadState';
import { useSession } from '../../store/useSession';
import { Button, EmptyState, ErrorNotice, Header, Notice, Screen, Text } from '../../ui';
import { InviteOffer, InviteOfferSkeleton } from './InviteOffer';
import { useAcceptInviteMutation, usePreviewInviteQuery } from './invitesApi';

export function AcceptInviteScreen({ route, navigation }: ScreenProps<'AcceptInvite'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation(['invites', 'common']);
  const { user } = useSession();
  const previewQuery = usePreviewInviteQuery(token);
  const preview = previewQuery.currentData;
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  // Opening another link replaces the token without mounting the screen again.
  const acceptError = acceptance.originalArgs === token ? acceptance.error : undefined;
  const errorCode = toApiError(acceptError ?? previewQuery.error).code;
  const header = <Header title={t('accept.title')} />;

  async function acceptAndOpenLocation(): Promise<void> {
    const { data: location } = await acceptInvite(token);
    if (location) {
      navigation.replace('Location', { locationId: location.id });
    }
  }

  function renderActions(locationId: string, locationName: string): ReactNode {
    if (!user) {
      return (
        <>
          <Text variant="label" weight="regular" color="textMuted" align="center">
            {t('accept.signedOut')}
          </Text>
          <Button label={t('accept.register')} onPress={() => navigation.navigate('Register')} />
          <Button label={t('accept.signIn')} variant="secondary" onPress={() => navigation.popTo('SignIn')} />
        </>
      );
    }
    if (errorCode === 'already_member') {
      return (
        <>
          <Notice
            title={t('accept.alreadyMember', { name: locationName })}
            message={t('accept.alreadyMemberMessage')}
          />
          <Button
            label={t('accept.openLocation')}
            onPress={() => navigation.replace('Location', { locationId })}
          />
        </>
      );
    }
    return (
      <>
        <ErrorNotice error={acceptError} />
        <Button label={t('accept.submit')} isBusy={acceptance.isLoading} onPress={acceptAndOpenLocation} />
        <Button label={t('accept.decline')} variant="secondary" onPress={() => navigation.goBack()} />
      </>
    );
  }

  if (errorCode === 'invite_invalid') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t('accept.invalid')}
          message={t('accept.invalidMessage')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={preview && renderActions(preview.locationId, preview.locationName)}>
      <LoadBoundary
        state={getLoadState(preview !== undefined, previewQuery)}
        skeleton={<InviteOfferSkeleton />}
      >
        {preview && <InviteOffer preview={preview} />}
      </LoadBoundary>
    </Screen>
  );
}
