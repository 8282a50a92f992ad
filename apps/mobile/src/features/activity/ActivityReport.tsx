import type { Activity, ActivityQuery } from '@trail-camera/contract/activity';
import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Location } from '@trail-camera/contract/locations';
import { getSpeciesName } from '@trail-camera/contract/species';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { List, Section } from '../../ui';
import { useOpenGallery } from '../gallery/useOpenGallery';
import { LocationThumbnail } from '../map/LocationThumbnail';
import { HoursCard } from './HoursCard';
import { RankingRow } from './RankingRow';
import { getNight } from './night';

type ActivityReportProps = {
  activity: Activity;
  query: ActivityQuery;
  locations: Location[];
};

export function ActivityReport({ activity, query, locations }: ActivityReportProps): ReactNode {
  const { t } = useTranslation('activity');
  const { formatDateTime } = useFormat();
  const language = useLanguage();
  const openGallery = useOpenGallery();
  // A stored result can name a location that the user has lost since.
  const locationRanking = activity.locations.flatMap((entry) => {
    const location = locations.find(({ id }) => id === entry.locationId);
    return location ? [{ ...entry, location }] : [];
  });
  const [topEntry] = locationRanking;

  function showPictures(refinement: Partial<PictureFilter>): void {
    const speciesCodes = query.speciesCode ? [query.speciesCode] : [];
    openGallery({ speciesCodes, locationIds: query.locationIds, from: activity.from, ...refinement });
  }

  return (
    <>
      <HoursCard
        activity={activity}
        night={topEntry && getNight(new Date(activity.to), topEntry.location)}
        onPressHours={(hours) => showPictures({ hours })}
      />
      {topEntry && (
        <Section title={t('where')}>
          <List>
            {locationRanking.map(({ location, sequenceCount, latestPicture }) => (
              <RankingRow
                key={location.id}
                title={location.name}
                subtitle={t('lastSeen', { time: formatDateTime(latestPicture.effectiveCapturedAt) })}
                leading={<LocationThumbnail picture={latestPicture} />}
                sequenceCount={sequenceCount}
                maxCount={topEntry.sequenceCount}
                onPress={() => showPictures({ locationIds: [location.id] })}
              />
            ))}
          </List>
        </Section>
      )}
      {activity.species.length > 0 && (
        <Section title={t('speciesMix')} footnote={t('definition')}>
          <List>
            {activity.species.map(({ speciesCode, sequenceCount }, _index, [topSpecies]) => (
              <RankingRow
                key={speciesCode}
                title={getSpeciesName(speciesCode, language)}
                sequenceCount={sequenceCount}
                maxCount={topSpecies?.sequenceCount ?? sequenceCount}
                isMuted={query.speciesCode !== undefined && query.speciesCode !== speciesCode}
                onPress={() => showPictures({ speciesCodes: [speciesCode] })}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}
