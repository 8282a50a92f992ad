import type { ActivityQuery } from '@trail-camera/contract/activity';
import type { Location } from '@trail-camera/contract/locations';
import { getSpeciesName } from '@trail-camera/contract/species';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Chip, ChipGroup, OptionRow, Sheet } from '../../ui';
import { LocationPickerSheet } from '../locations/LocationPickerSheet';
import { SpeciesPickerSheet } from '../species/SpeciesPickerSheet';
import { PERIOD_DAY_COUNTS, YEAR_DAY_COUNT } from './activityQuery';

type ActivityFilterBarProps = {
  query: ActivityQuery;
  locations: Location[];
  onChange: (query: ActivityQuery) => void;
};

export function ActivityFilterBar({ query, locations, onChange }: ActivityFilterBarProps): ReactNode {
  const { t } = useTranslation('activity');
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'species' | 'locations' | 'period'>();
  const { speciesCode, locationIds, dayCount } = query;
  const closeSheet = (): void => setOpenSheet(undefined);

  const getPeriodLabel = (count: number): string =>
    count === YEAR_DAY_COUNT ? t('filter.year') : t('filter.dayCount', { count });

  function getLocationsLabel(): string {
    if (locationIds.length > 1) {
      return t('filter.locationCount', { count: locationIds.length });
    }
    return locations.find(({ id }) => id === locationIds[0])?.name ?? t('filter.allLocations');
  }

  function changeAndClose(change: Partial<ActivityQuery>): void {
    onChange({ ...query, ...change });
    closeSheet();
  }

  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          icon={PawPrint}
          label={speciesCode ? getSpeciesName(speciesCode, language) : t('filter.allSpecies')}
          isSelected={speciesCode !== undefined}
          onPress={() => setOpenSheet('species')}
        />
        <Chip
          label={getLocationsLabel()}
          isSelected={locationIds.length > 0}
          onPress={() => setOpenSheet('locations')}
        />
        <Chip label={getPeriodLabel(dayCount)} onPress={() => setOpenSheet('period')} />
      </ChipGroup>
      <SpeciesPickerSheet
        isOpen={openSheet === 'species'}
        onClose={closeSheet}
        title={t('filter.species')}
        mode="single"
        selectedCodes={speciesCode ? [speciesCode] : []}
        onSelect={(code) => onChange({ ...query, speciesCode: code })}
        header={
          <OptionRow
            role="radio"
            title={t('filter.allSpecies')}
            subtitle={t('filter.allSpeciesHint')}
            isSelected={speciesCode === undefined}
            onPress={() => changeAndClose({ speciesCode: undefined })}
          />
        }
      />
      <LocationPickerSheet
        isOpen={openSheet === 'locations'}
        onClose={closeSheet}
        selectedIds={locationIds}
        onChange={(selectedIds) => onChange({ ...query, locationIds: selectedIds })}
      />
      <Sheet isOpen={openSheet === 'period'} onClose={closeSheet} title={t('filter.period')}>
        <View role="radiogroup">
          {PERIOD_DAY_COUNTS.map((count) => (
            <OptionRow
              key={count}
              role="radio"
              title={getPeriodLabel(count)}
              isSelected={count === dayCount}
              onPress={() => changeAndClose({ dayCount: count })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
