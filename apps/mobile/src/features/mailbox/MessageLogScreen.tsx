import { MESSAGE_RETENTION_DAYS } from '@trail-camera/contract/messageLog';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { getLoadState } from '../../offline/loadState';
import { EmptyState, Header, List, radius, Screen, Section, Skeleton, spacing } from '../../ui';
import { MessageRow } from './MessageRow';
import { useGetMessageLogQuery } from './mailboxApi';

const SKELETON_ROW_COUNT = 5;

function MessageLogSkeleton(): ReactNode {
  return (
    <List>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <Skeleton width="60%" height={20} />
        </View>
      ))}
    </List>
  );
}

export function MessageLogScreen({ route, navigation }: ScreenProps<'MessageLog'>): ReactNode {
  const { cameraId } = route.params;
  const { t } = useTranslation('mailbox');
  const query = useGetMessageLogQuery(cameraId);
  const entries = query.currentData;

  return (
    <Screen
      header={
        <>
          <Header title={t('log.title')} />
          {entries && <OfflineBanner />}
        </>
      }
      onRefresh={query.refetch}
    >
      <LoadBoundary state={getLoadState(entries !== undefined, query)} skeleton={<MessageLogSkeleton />}>
        {entries?.length ? (
          <Section footnote={t('log.footnote', { count: MESSAGE_RETENTION_DAYS })}>
            <List>
              {entries.map((entry, index) => (
                <MessageRow
                  key={entry.id}
                  cameraId={cameraId}
                  entry={entry}
                  isExpandedByDefault={index === 0 && entry.isProcessed && entry.pictureIds.length === 0}
                />
              ))}
            </List>
          </Section>
        ) : (
          <EmptyState
            icon={Inbox}
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
            action={{ label: t('log.backToCamera'), onPress: () => navigation.goBack() }}
          />
        )}
      </LoadBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
