import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, SwitchRow } from '../../ui';
import { useViewOptions } from './useViewOptions';

export function ViewSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('gallery');
  const [options, setOptions] = useViewOptions();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('view.title')}>
      <View>
        <SwitchRow
          icon={Layers}
          title={t('view.stackSeries')}
          subtitle={t('view.stackSeriesHint')}
          isOn={options.stacksSequences}
          onChange={(stacksSequences) => setOptions({ ...options, stacksSequences })}
        />
        <SwitchRow
          icon={EyeOff}
          title={t('view.hideEmpty')}
          subtitle={t('view.hideEmptyHint')}
          isOn={options.hidesEmptyPictures}
          onChange={(hidesEmptyPictures) => setOptions({ ...options, hidesEmptyPictures })}
        />
      </View>
    </Sheet>
  );
}
