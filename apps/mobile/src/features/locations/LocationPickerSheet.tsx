import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocations } from '../../offline/useLocations';
import { Button, Divider, OptionRow, Sheet } from '../../ui';

type LocationPickerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Empty means all locations. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function LocationPickerSheet({
  isOpen,
  onClose,
  selectedIds,
  onChange,
}: LocationPickerSheetProps): ReactNode {
  const { t } = useTranslation(['locations', 'common']);
  const { locations } = useLocations();

  function toggleLocation(locationId: string): void {
    onChange(
      selectedIds.includes(locationId)
        ? selectedIds.filter((id) => id !== locationId)
        : [...selectedIds, locationId],
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('picker.title')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <View>
        <OptionRow
          role="checkbox"
          title={t('picker.all')}
          isEmphasized
          isSelected={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
        <Divider />
        {locations.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleLocation(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
