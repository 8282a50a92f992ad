import { useNavigation } from '@react-navigation/native';
import type { Camera } from '@trail-camera/contract/cameras';
import { formatDeviceId } from '@trail-camera/contract/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useLocation } from '../../../offline/useLocations';
import { List, ListRow, Section } from '../../../ui';

export function CameraFacts({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation(['cameras', 'devices']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { locationId, kind, lastReportAt, deviceId, simType } = camera;
  const { location } = useLocation(locationId);

  return (
    <Section title={t('detail.about')}>
      <List>
        <ListRow
          title={t('detail.location')}
          value={location?.name}
          onPress={() => navigation.navigate('Location', { locationId }, { pop: true })}
        />
        {lastReportAt && <ListRow title={t('detail.lastReport')} value={formatDateTime(lastReportAt)} />}
        <ListRow title={t('detail.kind')} value={t(`kinds.${kind}`)} />
        {deviceId && <ListRow title={t('devices:pairing.deviceId')} value={formatDeviceId(deviceId)} />}
        {simType && <ListRow title={t('devices:sim.label')} value={t(`devices:sim.${simType}`)} />}
      </List>
    </Section>
  );
}
