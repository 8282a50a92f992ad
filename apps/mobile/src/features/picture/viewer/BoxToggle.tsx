import Scan from 'lucide-react-native/icons/scan';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredValue } from '../../../offline/useStoredValue';
import { IconButton } from '../../../ui';

export function useBoxVisibility(): [boolean, (hasBoxes: boolean) => void] {
  return useStoredValue('picture.hasBoxes', true);
}

export function BoxToggle(): ReactNode {
  const { t } = useTranslation('picture');
  const [hasBoxes, setHasBoxes] = useBoxVisibility();
  return (
    <IconButton
      variant="surface"
      icon={hasBoxes ? Scan : ScanEye}
      color={hasBoxes ? 'accent' : 'text'}
      label={t(hasBoxes ? 'viewer.hideBoxes' : 'viewer.showBoxes')}
      onPress={() => setHasBoxes(!hasBoxes)}
    />
  );
}
