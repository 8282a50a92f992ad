import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocations } from '../../offline/useLocations';
import { Button, Divider, ListRow, OptionRow, Sheet } from '../../ui';
import { summarizeNames } from './summarizeNames';

interface LocationsRowProps {
  /** Empty means all, including those added later. It can name locations that the user has since lost. */
  locationIds: string[];
  isDisabled: boolean;
  onChange: (locationIds: string[]) => unknown;
}

export function LocationsRow({ locationIds, isDisabled, onChange }: LocationsRowProps): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { locations } = useLocations();
  const [isOpen, setIsOpen] = useState(false);
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const selectedLocations = locations.filter(({ id }) => locationIds.includes(id));
  const selectedNames = summarizeNames(selectedLocations.map(({ name }) => name)) || t('none');

  function openSheet(): void {
    setDraftIds(selectedLocations.map(({ id }) => id));
    setIsOpen(true);
  }

  function toggleLocation(locationId: string): void {
    setDraftIds(
      draftIds.includes(locationId) ? draftIds.filter((id) => id !== locationId) : [...draftIds, locationId],
    );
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
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('locations')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <View>
          <OptionRow
            role="checkbox"
            title={t('allLocations')}
            isEmphasized
            isSelected={draftIds.length === 0}
            onPress={() => setDraftIds([])}
          />
          <Divider />
          {locations.map(({ id, name }) => (
            <OptionRow
              key={id}
              role="checkbox"
              title={name}
              isSelected={draftIds.includes(id)}
              onPress={() => toggleLocation(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
