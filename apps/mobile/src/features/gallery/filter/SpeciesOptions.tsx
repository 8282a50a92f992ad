import { getSpeciesName, SPECIES } from '@trail-camera/contract/species';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useLanguage';
import { Chip, ChipGroup, toggleValue } from '../../../ui';
import { SpeciesPickerSheet } from '../../species/SpeciesPickerSheet';
import { useGalleryFilter } from './useGalleryFilter';
import { formatCount, usePictureCounts } from './usePictureCounts';

/** Offers the `maxCount` most frequent species, in a fixed order so that chips do not swap under a finger. */
export function SpeciesOptions({ maxCount = Infinity }: { maxCount?: number }): ReactNode {
  const { t } = useTranslation('gallery');
  const language = useLanguage();
  const { filter, pictureFilter, updateFilter } = useGalleryFilter();
  const { countBySpeciesCode } = usePictureCounts(pictureFilter);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const frequentCodes = Object.entries(countBySpeciesCode)
    .sort(
      ([firstCode, firstCount], [secondCode, secondCount]) =>
        secondCount - firstCount || firstCode.localeCompare(secondCode),
    )
    .slice(0, maxCount)
    .map(([code]) => code);
  const offeredSpecies = SPECIES.filter(
    ({ code }) => frequentCodes.includes(code) || filter.speciesCodes.includes(code),
  );

  return (
    <ChipGroup>
      {offeredSpecies.map(({ code }) => (
        <Chip
          key={code}
          role="checkbox"
          label={getSpeciesName(code, language)}
          detail={formatCount(countBySpeciesCode[code])}
          isSelected={filter.speciesCodes.includes(code)}
          onPress={() => updateFilter({ speciesCodes: toggleValue(filter.speciesCodes, code) })}
        />
      ))}
      <Chip icon={Search} label={t('filter.allSpecies')} onPress={() => setIsPickerOpen(true)} />
      <SpeciesPickerSheet
        mode="multiple"
        isOpen={isPickerOpen}
        title={t('filter.allSpecies')}
        selectedCodes={filter.speciesCodes}
        onChange={(speciesCodes) => updateFilter({ speciesCodes })}
        onClose={() => setIsPickerOpen(false)}
      />
    </ChipGroup>
  );
}
