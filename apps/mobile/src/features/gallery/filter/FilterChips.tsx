import { getSpeciesName } from '@trail-camera/contract/species';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHourRange } from '../../../i18n/clockHours';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useCamera } from '../../../offline/useCameras';
import { useLocations } from '../../../offline/useLocations';
import { Chip, ChipGroup } from '../../../ui';
import type { FilterScope } from './FilterSheet';
import { getLastDay } from './dateFilter';
import type { DateFilter } from './galleryFilter';
import { useGalleryFilter } from './useGalleryFilter';

/** "Fox", "Fox +2", or undefined without names. */
function summarizeNames([firstName, ...otherNames]: string[]): string | undefined {
  return otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName;
}

function useDateLabel(date: DateFilter): string {
  const { t } = useTranslation('gallery');
  const { formatShortDate } = useFormat();
  if (date.type !== 'range') {
    return t(date.type === 'any' ? 'filter.date' : `filter.${date.type}`);
  }
  const firstDay = date.from && formatShortDate(date.from);
  const lastDay = date.to && formatShortDate(getLastDay(date.to));
  if (firstDay && lastDay) {
    return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  }
  return firstDay ? t('filter.since', { date: firstDay }) : t('filter.until', { date: lastDay });
}

/** One chip per dimension, showing its active value. */
export function FilterChips({ onOpenSheet }: { onOpenSheet: (scope: FilterScope) => void }): ReactNode {
  const { t } = useTranslation('gallery');
  const language = useLanguage();
  const { filter, updateFilter } = useGalleryFilter();
  const { locations } = useLocations();
  const { camera } = useCamera(filter.cameraId);
  const dateLabel = useDateLabel(filter.date);
  const speciesNames = filter.speciesCodes.map((code) => getSpeciesName(code, language));
  const locationNames = locations.filter(({ id }) => filter.locationIds.includes(id)).map(({ name }) => name);

  return (
    <ChipGroup isScrollable>
      {filter.cameraId !== undefined && (
        <Chip
          role="checkbox"
          isSelected
          icon={X}
          label={camera?.name ?? t('filter.camera')}
          onPress={() => updateFilter({ cameraId: undefined })}
        />
      )}
      {filter.hours.length > 0 && (
        <Chip
          role="checkbox"
          isSelected
          icon={X}
          label={t('filter.hours', { range: formatHourRange(filter.hours) })}
          onPress={() => updateFilter({ hours: [] })}
        />
      )}
      <Chip
        icon={PawPrint}
        label={summarizeNames(speciesNames) ?? t('filter.species')}
        isSelected={speciesNames.length > 0}
        onPress={() => onOpenSheet('species')}
      />
      <Chip
        icon={MapPin}
        label={summarizeNames(locationNames) ?? t('filter.location')}
        isSelected={filter.locationIds.length > 0}
        onPress={() => onOpenSheet('location')}
      />
      <Chip
        icon={Calendar}
        label={dateLabel}
        isSelected={filter.date.type !== 'any'}
        onPress={() => onOpenSheet('date')}
      />
      <Chip
        role="checkbox"
        icon={Star}
        label={t('filter.favourites')}
        isSelected={filter.favouritesOnly}
        onPress={() => updateFilter({ favouritesOnly: !filter.favouritesOnly })}
      />
      <Chip
        role="checkbox"
        icon={Users}
        label={t('filter.sharedWithMe')}
        isSelected={filter.sharedWithMeOnly}
        onPress={() => updateFilter({ sharedWithMeOnly: !filter.sharedWithMeOnly })}
      />
    </ChipGroup>
  );
}
