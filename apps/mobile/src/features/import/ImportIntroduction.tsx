import BellOff from 'lucide-react-native/icons/bell-off';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, Introduction, List, ListRow } from '../../ui';
import { PhotoCollage } from '../onboarding/PhotoCollage';

const FACTS = [
  { key: 'recognition', icon: ScanSearch },
  { key: 'duplicates', icon: CopyCheck },
  { key: 'alerts', icon: BellOff },
] as const;

export function ImportIntroduction({ cameraName }: { cameraName: string }): ReactNode {
  const { t } = useTranslation('import');
  return (
    <>
      <PhotoCollage />
      <Introduction title={t('start.title')} message={t('start.message', { name: cameraName })} />
      <List>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            isEmphasized
            leading={<IconBadge icon={icon} size={40} />}
            title={t(`start.${key}`)}
            subtitle={t(`start.${key}Detail`)}
          />
        ))}
      </List>
    </>
  );
}
