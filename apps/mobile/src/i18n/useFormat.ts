import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './format';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => createFormatters(language, t, now), [language, t, now]);
}
