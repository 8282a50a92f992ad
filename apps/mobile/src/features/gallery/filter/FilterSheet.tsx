import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../../offline/useIsOnline';
import { Button, Section, Sheet, SwitchRow, Text } from '../../../ui';
import { DateOptions } from './DateOptions';
import { LocationOptions } from './LocationOptions';
import { SpeciesOptions } from './SpeciesOptions';
import { EMPTY_GALLERY_FILTER, type GalleryFilter } from './galleryFilter';
import { useGalleryFilter } from './useGalleryFilter';
import { formatCount, usePictureCounts } from './usePictureCounts';

/** A chip opens the sheet with its own dimension only. */
export type FilterScope = 'all' | 'species' | 'location' | 'date';

const RESET_BY_SCOPE: Record<FilterScope, Partial<GalleryFilter>> = {
  all: { ...EMPTY_GALLERY_FILTER, cameraId: undefined },
  species: { speciesCodes: [] },
  location: { locationIds: [] },
  date: { date: { type: 'any' } },
};

/** Leaves room for the other dimensions. */
const MAX_SPECIES_CHIP_COUNT = 6;

const OPTIONS_BY_DIMENSION = { species: SpeciesOptions, location: LocationOptions, date: DateOptions };

function AllOptions(): ReactNode {
  const { t } = useTranslation('gallery');
  const { filter, updateFilter } = useGalleryFilter();
  return (
    <>
      <Section title={t('filter.species')}>
        <SpeciesOptions maxCount={MAX_SPECIES_CHIP_COUNT} />
      </Section>
      <Section title={t('filter.location')}>
        <LocationOptions />
      </Section>
      <Section title={t('filter.date')}>
        <DateOptions />
      </Section>
      <View>
        <SwitchRow
          title={t('filter.favouritesOnly')}
          isOn={filter.favouritesOnly}
          onChange={(favouritesOnly) => updateFilter({ favouritesOnly })}
        />
        <SwitchRow
          title={t('filter.sharedWithMe')}
          isOn={filter.sharedWithMeOnly}
          onChange={(sharedWithMeOnly) => updateFilter({ sharedWithMeOnly })}
        />
      </View>
    </>
  );
}

function ShowPicturesButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('gallery');
  const isOnline = useIsOnline();
  const { totalCount } = usePictureCounts(useGalleryFilter().pictureFilter);
  const label =
    totalCount === 0
      ? t('filter.showNone')
      : t('filter.show', { count: totalCount, total: formatCount(totalCount) });
  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('filter.offlineCounts')}
        </Text>
      )}
      <Button label={label} variant={totalCount === 0 ? 'secondary' : 'primary'} onPress={onPress} />
    </>
  );
}

type Props = { isOpen: boolean; scope: FilterScope; onClose: () => void };

/** Each change applies at once, so that no way of closing the sheet loses it. */
export function FilterSheet({ isOpen, scope, onClose }: Props): ReactNode {
  const { t } = useTranslation('gallery');
  const { updateFilter } = useGalleryFilter();
  const Options = scope === 'all' ? AllOptions : OPTIONS_BY_DIMENSION[scope];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(scope === 'all' ? 'filter.title' : `filter.${scope}`)}
      action={
        <Button
          label={t('filter.reset')}
          variant="plain"
          onPress={() => updateFilter(RESET_BY_SCOPE[scope])}
        />
      }
      footer={<ShowPicturesButton onPress={onClose} />}
    >
      <Options />
    </Sheet>
  );
}
