import type { Location } from '@trail-camera/contract/locations';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { getMainSpeciesName } from './getMainSpeciesName';

/** Returns a function that gives "Wild boar · 4 h ago" for a location. */
export function useDescribeLatestPicture(): (location: Location) => string {
  const { t } = useTranslation('map');
  const { formatRelativeTime } = useFormat();
  const language = useLanguage();
  return ({ latestPicture }) =>
    latestPicture
      ? `${getMainSpeciesName(latestPicture, language)} · ${formatRelativeTime(latestPicture.effectiveCapturedAt)}`
      : t('noPicture');
}
