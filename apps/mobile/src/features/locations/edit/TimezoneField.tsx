import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTimezoneCity } from '../../../i18n/timezoneCity';
import { useLanguage } from '../../../i18n/useLanguage';
import { List, ListRow, Notice, OptionRow, Section, Sheet, Text, TextField } from '../../../ui';
import { searchTimezones } from './timezones';

const MAX_ROW_COUNT = 60;

type TimezoneFieldProps = {
  timezone: string;
  isInvalid: boolean;
  onChange: (timezone: string) => void;
};

export function TimezoneField({ timezone, isInvalid, onChange }: TimezoneFieldProps): ReactNode {
  const { t } = useTranslation('locations');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const options = searchTimezones(searchText, timezone, language).slice(0, MAX_ROW_COUNT);

  function openSheet(): void {
    setSearchText('');
    setIsOpen(true);
  }

  function selectTimezone(option: string): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <Section footnote={t('timezone.hint')}>
      <List>
        <ListRow
          icon={Clock}
          title={t('timezone.title')}
          value={getTimezoneCity(timezone, language)}
          onPress={openSheet}
        />
      </List>
      {isInvalid && <Notice tone="danger" title={t('timezone.invalid')} />}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('timezone.title')}
        isFullHeight
        header={
          <TextField
            label={t('timezone.search')}
            isLabelHidden
            icon={Search}
            autoCorrect={false}
            onChangeText={setSearchText}
          />
        }
      >
        <View role="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              title={getTimezoneCity(option, language)}
              subtitle={option}
              isSelected={option === timezone}
              onPress={() => selectTimezone(option)}
            />
          ))}
        </View>
        {options.length === 0 && <Text color="textMuted">{t('timezone.noMatch')}</Text>}
      </Sheet>
    </Section>
  );
}
