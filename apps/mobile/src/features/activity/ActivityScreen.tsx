import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { useLocations } from '../../offline/useLocations';
import { useStoredValue } from '../../offline/useStoredValue';
import { EmptyState, LargeHeader, Screen, Text } from '../../ui';
import { ActivityFilterBar } from './ActivityFilterBar';
import { ActivityReport } from './ActivityReport';
import { ActivitySkeleton } from './ActivitySkeleton';
import { DEFAULT_QUERY, WIDEST_QUERY, YEAR_DAY_COUNT } from './activityQuery';
import { useActivity } from './useActivity';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { locations } = useLocations();
  const [storedQuery, setQuery] = useStoredValue('activity.query', DEFAULT_QUERY);
  const query = {
    ...storedQuery,
    locationIds: storedQuery.locationIds.filter((locationId) =>
      locations.some(({ id }) => id === locationId),
    ),
  };
  const { activity, isStale, ...loadState } = useActivity(query);

  function renderEmptyState(): ReactNode {
    const isFiltered = Boolean(query.speciesCode) || query.locationIds.length > 0;
    const isWidestQuery = !isFiltered && query.dayCount === YEAR_DAY_COUNT;
    return (
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t('empty')}
        message={t(isFiltered ? 'emptyFilteredMessage' : 'emptyMessage')}
        action={
          isWidestQuery
            ? { label: t('openCameras'), onPress: () => navigation.navigate('Tabs', { screen: 'Cameras' }) }
            : { label: t('showEverything'), onPress: () => setQuery(WIDEST_QUERY) }
        }
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <LargeHeader title={t('title')} />
          <ActivityFilterBar query={query} locations={locations} onChange={setQuery} />
          <OfflineBanner />
        </>
      }
      onRefresh={loadState.refresh}
    >
      {activity && isStale && (
        <Text variant="caption" color="textMuted" align="center">
          {t('storedAt', { time: formatDateTime(activity.to) })}
        </Text>
      )}
      <LoadBoundary state={loadState} skeleton={<ActivitySkeleton />}>
        {activity && activity.sequenceCount > 0 ? (
          <ActivityReport activity={activity} query={query} locations={locations} />
        ) : (
          renderEmptyState()
        )}
      </LoadBoundary>
    </Screen>
  );
}
