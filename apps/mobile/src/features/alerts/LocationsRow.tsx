import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocations } from '../../offline/useLocations';
import { ListRow } from '../../ui';
import { LocationPickerSheet } from '../locations/LocationPickerSheet';
import { summarizeNames } from './summarizeNames';

type LocationsRowProps = {
  /** Empty means all, including those added later. It can name locations that the user has since lost. */
  locationIds: string[];
  isDisabled: boolean;
  onChange: (locationIds: string[]) => unknown;
};

export function LocationsRow({ locationIds, isDisabled, onChange }: LocationsRowProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { locations } = useLocations();
  const [isOpen, setIsOpen] = useState(false);
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const selectedLocations = locations.filter(({ id }) => locationIds.includes(id));
  const selectedNames = summarizeNames(selectedLocations.map(({ name }) => name)) || t('none');

  function openSheet(): void {
    setDraftIds(selectedLocations.map(({ id }) => id));
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    onChange(draftIds);
  }

  return (
    <>
      <ListRow
        title={t('locations')}
        value={locationIds.length === 0 ? t('all') : selectedNames}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <LocationPickerSheet
        isOpen={isOpen}
        onClose={closeSheet}
        selectedIds={draftIds}
        onChange={setDraftIds}
      />
    </>
  );
}
