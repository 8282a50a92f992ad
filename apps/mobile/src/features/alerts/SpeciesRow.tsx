import { getSpeciesName } from '@trail-camera/contract/species';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Button, Divider, ListRow, spacing, Text } from '../../ui';
import { SpeciesPickerSheet } from '../species/SpeciesPickerSheet';
import { applyGroupSelection, getAccompanyingGroupCodes } from './speciesSelection';
import { summarizeNames } from './summarizeNames';

type SpeciesRowProps = {
  title: string;
  /** What an empty list means here, as the row's value and as a sentence in the sheet. */
  emptyLabel: string;
  hint: string;
  speciesCodes: string[];
  isDisabled: boolean;
  /** Called once, when the sheet closes. */
  onChange: (speciesCodes: string[]) => unknown;
};

export function SpeciesRow({
  title,
  emptyLabel,
  hint,
  speciesCodes,
  isDisabled,
  onChange,
}: SpeciesRowProps): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [draftCodes, setDraftCodes] = useState(speciesCodes);
  const getNames = (codes: string[]): string[] => codes.map((code) => getSpeciesName(code, language));
  const groupNames = getNames(getAccompanyingGroupCodes(draftCodes)).join(', ');

  function openSheet(): void {
    setDraftCodes(speciesCodes);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    onChange(draftCodes);
  }

  return (
    <>
      <ListRow
        title={title}
        value={summarizeNames(getNames(speciesCodes)) || emptyLabel}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <SpeciesPickerSheet
        mode="multiple"
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        selectedCodes={draftCodes}
        onChange={(codes) => setDraftCodes(applyGroupSelection(draftCodes, codes))}
        footer={
          <>
            <Divider />
            <Text variant="caption" color="textMuted" aria-live="polite">
              {groupNames ? t('speciesHint.group', { groups: groupNames }) : hint}
            </Text>
            <View style={styles.buttons}>
              <Button
                label={t('clearSpecies')}
                variant="secondary"
                isDisabled={draftCodes.length === 0}
                onPress={() => setDraftCodes([])}
                style={styles.button}
              />
              <Button label={t('common:done')} onPress={closeSheet} style={styles.button} />
            </View>
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
