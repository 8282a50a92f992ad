import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { getLoadState } from '../../offline/loadState';
import { useSession } from '../../store/useSession';
import {
  Button,
  ErrorNotice,
  Header,
  Introduction,
  List,
  ListRow,
  radius,
  Screen,
  Section,
  showToast,
  Skeleton,
  useConfirm,
} from '../../ui';
import { useSessionEndingRequest } from '../auth/useSessionEndingRequest';
import { useGetDeletionPreviewQuery } from './accountApi';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactNode {
  const { t } = useTranslation('account');
  const { user, signOut } = useSession();
  const confirm = useConfirm();
  const previewQuery = useGetDeletionPreviewQuery();
  const preview = previewQuery.data;
  const { send, isSending, error } = useSessionEndingRequest();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteData.confirmTitle'),
      message: t('deleteData.confirmMessage', { email: user?.email }),
      confirmLabel: t('deleteData.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && !(await send({ url: '/account', method: 'DELETE' })).error) {
      signOut();
      showToast(t('deleteData.deleted'));
    }
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('deleteData.exportFirst')}
        icon={Download}
        variant="secondary"
        onPress={() => navigation.navigate('Export')}
      />
      <Button
        label={t('deleteData.title')}
        icon={Trash2}
        variant="danger"
        isBusy={isSending}
        isDisabled={!preview}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('deleteData.title')} />} footer={footer}>
      <Introduction title={t('deleteData.heading')} message={t('deleteData.introduction')} />
      <LoadBoundary
        isCompact
        state={getLoadState(preview !== undefined, previewQuery)}
        skeleton={<Skeleton height={180} borderRadius={radius.card} />}
      >
        {preview && preview.ownedLocations.length > 0 && (
          <Section title={t('deleteData.locations')}>
            <List>
              {preview.ownedLocations.map(({ id, name, partnerCount }) => (
                <ListRow
                  key={id}
                  icon={MapPin}
                  title={name}
                  subtitle={
                    partnerCount > 0
                      ? t('deleteData.partners', { count: partnerCount })
                      : t('deleteData.noPartners')
                  }
                />
              ))}
            </List>
          </Section>
        )}
      </LoadBoundary>
    </Screen>
  );
}
