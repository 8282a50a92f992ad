import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { mutationRemoved, mutationRetried } from '../../offline/queue/mutationQueueSlice';
import type { QueuedMutation } from '../../offline/queue/queuedMutation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, EmptyState, Header, List, Screen, Section, useConfirm } from '../../ui';
import { PendingChangeRow } from './PendingChangeRow';

export function PendingChangesScreen({ navigation }: ScreenProps<'PendingChanges'>): ReactNode {
  const { t } = useTranslation('pendingChanges');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const queue = useAppSelector((state) => state.mutationQueue);
  const refusedMutations = queue.filter((mutation) => mutation.refusalCode !== null);
  const waitingMutations = queue.filter((mutation) => mutation.refusalCode === null);

  async function discardMutations(mutations: QueuedMutation[]): Promise<void> {
    const count = mutations.length;
    const isConfirmed = await confirm({
      title: t('discardTitle', { count }),
      message: t('discardMessage', { count }),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutations.forEach((mutation) => dispatch(mutationRemoved(mutation.id)));
    }
  }

  function renderRows(mutations: QueuedMutation[]): ReactNode {
    return (
      <List>
        {mutations.map((mutation) => (
          <PendingChangeRow
            key={mutation.id}
            mutation={mutation}
            onRetry={() => dispatch(mutationRetried(mutation.id))}
            onDiscard={() => discardMutations([mutation])}
          />
        ))}
      </List>
    );
  }

  return (
    <Screen
      header={
        <>
          <Header title={t('title')} />
          <OfflineBanner />
        </>
      }
    >
      {queue.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Gallery' }),
          }}
        />
      )}
      {refusedMutations.length > 0 && (
        <Section
          title={t('refused')}
          accessory={
            refusedMutations.length > 1 && (
              <Button
                label={t('discardAll')}
                variant="plain"
                onPress={() => discardMutations(refusedMutations)}
              />
            )
          }
        >
          {renderRows(refusedMutations)}
        </Section>
      )}
      {waitingMutations.length > 0 && (
        <Section title={t('waiting')} footnote={t('waitingNote')}>
          {renderRows(waitingMutations)}
        </Section>
      )}
    </Screen>
  );
}
