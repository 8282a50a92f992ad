import { findSpecies, getSpeciesName } from '@trail-camera/contract/species';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { OptionRow, Text } from '../../ui';

type SpeciesOptionsProps = {
  heading?: string;
  speciesCodes: readonly string[];
  selectedCodes: readonly string[];
  role: 'radio' | 'checkbox';
  /** Shows the German and the hunters' name, which explains why a search found the row. */
  hasOtherNames?: boolean;
  onPress: (speciesCode: string) => void;
};

export function SpeciesOptions({
  heading,
  speciesCodes,
  selectedCodes,
  role,
  hasOtherNames = false,
  onPress,
}: SpeciesOptionsProps): ReactNode {
  const language = useLanguage();
  if (speciesCodes.length === 0) {
    return null;
  }

  function getOtherNames(speciesCode: string): string | undefined {
    const species = findSpecies(speciesCode);
    const title = getSpeciesName(speciesCode, language);
    const names = [species?.nameDe, species?.hunterTermDe].filter((name) => name && name !== title);
    return hasOtherNames && names.length > 0 ? names.join(' · ') : undefined;
  }

  return (
    <View>
      {heading !== undefined && (
        <Text role="heading" variant="caption" weight="semibold" color="textMuted">
          {heading}
        </Text>
      )}
      {speciesCodes.map((speciesCode) => (
        <OptionRow
          key={speciesCode}
          role={role}
          title={getSpeciesName(speciesCode, language)}
          subtitle={getOtherNames(speciesCode)}
          isSelected={selectedCodes.includes(speciesCode)}
          onPress={() => onPress(speciesCode)}
        />
      ))}
    </View>
  );
}
