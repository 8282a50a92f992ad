import type { Location } from '@trail-camera/contract/locations';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, Text } from '../../ui';

type LocationChoiceProps = {
  locations: Location[];
  value: string;
  onChange: (locationId: string) => void;
  hint?: string;
};

export function LocationChoice({ locations, value, onChange, hint }: LocationChoiceProps): ReactNode {
  const { t } = useTranslation('cameras');

  return (
    <View role="radiogroup" aria-label={t('form.location')}>
      <Text variant="label">{t('form.location')}</Text>
      <ChipGroup>
        {locations.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            icon={MapPin}
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
