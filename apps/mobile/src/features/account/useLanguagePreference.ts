import type { Language } from '@trail-camera/contract/language';
import { useStoredValue } from '../../offline/useStoredValue';

export type LanguagePreference = Language | 'system';

export function useLanguagePreference(): [LanguagePreference, (preference: LanguagePreference) => void] {
  return useStoredValue<LanguagePreference>('account.language', 'system');
}
