import { languageSchema } from '@trail-camera/contract/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, List, OptionRow, Screen, Section } from '../../ui';
import { type LanguagePreference, useLanguagePreference } from './useLanguagePreference';

const PREFERENCES: LanguagePreference[] = ['system', ...languageSchema.options];

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation('account');
  const [selectedPreference, setPreference] = useLanguagePreference();

  return (
    <Screen header={<Header title={t('language.title')} />}>
      <Section footnote={t('language.note')}>
        <List>
          {PREFERENCES.map((preference) => (
            <OptionRow
              key={preference}
              role="radio"
              title={t(`language.${preference}`)}
              isSelected={preference === selectedPreference}
              onPress={() => setPreference(preference)}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
