import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useLanguage } from '../../i18n/useLanguage';
import { Button, EmptyState, Sheet, TextField, toggleValue } from '../../ui';
import { SpeciesOptions } from './SpeciesOptions';
import { searchSpecies } from './searchSpecies';

const COMMON_SPECIES_CODES = ['roe_deer', 'wild_boar', 'red_deer', 'fallow_deer', 'fox', 'badger', 'hare'];

type Selection =
  /** Closes after one choice. */
  | { mode: 'single'; onSelect: (speciesCode: string) => void }
  /** Reports every tick at once. */
  | { mode: 'multiple'; onChange: (speciesCodes: string[]) => void };

type SpeciesPickerSheetProps = Selection & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  selectedCodes?: readonly string[];
  /** Shown between the title and the search field. */
  header?: ReactNode;
  footer?: ReactNode;
};

export function SpeciesPickerSheet(props: SpeciesPickerSheetProps): ReactNode {
  const { isOpen, onClose, title, selectedCodes = [], header, footer } = props;
  const { t } = useTranslation(['species', 'common']);
  const language = useLanguage();
  // On a small phone, the keyboard leaves room for the results only without `header` and `footer`.
  const isTyping = useKeyboardState((state) => state.isVisible);
  const [query, setQuery] = useState('');
  // The selection at opening stays on top, so that rows do not move while the user ticks them.
  const [opening, setOpening] = useState({ isOpen, pinnedCodes: selectedCodes });
  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, pinnedCodes: isOpen ? selectedCodes : opening.pinnedCodes });
    setQuery(isOpen ? '' : query);
  }

  function handlePress(speciesCode: string): void {
    if (props.mode === 'single') {
      props.onSelect(speciesCode);
      onClose();
    } else {
      props.onChange(toggleValue(selectedCodes, speciesCode));
    }
  }

  const isSearching = query.trim() !== '';
  const matchingCodes = searchSpecies(query, language).map((species) => species.code);
  const suggestedCodes = [...new Set([...opening.pinnedCodes, ...COMMON_SPECIES_CODES])];
  const optionProps = {
    selectedCodes,
    role: props.mode === 'single' ? 'radio' : 'checkbox',
    hasOtherNames: isSearching || language === 'de',
    onPress: handlePress,
  } as const;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isFullHeight
      header={
        <>
          {!isTyping && header}
          <TextField
            label={t('search')}
            isLabelHidden
            icon={Search}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
          />
        </>
      }
      footer={
        !isTyping &&
        (footer ?? (props.mode === 'multiple' && <Button label={t('common:done')} onPress={onClose} />))
      }
    >
      {isSearching ? (
        <SpeciesOptions {...optionProps} speciesCodes={matchingCodes} />
      ) : (
        <>
          <SpeciesOptions {...optionProps} heading={t('suggested')} speciesCodes={suggestedCodes} />
          <SpeciesOptions
            {...optionProps}
            heading={t('others')}
            speciesCodes={matchingCodes.filter((code) => !suggestedCodes.includes(code))}
          />
        </>
      )}
      {matchingCodes.length === 0 && (
        <EmptyState isCompact icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
      )}
    </Sheet>
  );
}
