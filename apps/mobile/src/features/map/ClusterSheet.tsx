import type { Location } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../ui';
import { LocationRow } from './LocationRow';

type ClusterSheetProps = {
  isOpen: boolean;
  locations: Location[];
  onClose: () => void;
  onSelect: (location: Location) => void;
};

export function ClusterSheet({ isOpen, locations, onClose, onSelect }: ClusterSheetProps): ReactNode {
  const { t } = useTranslation('map');

  function selectLocation(location: Location): void {
    onClose();
    onSelect(location);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('cluster', { count: locations.length })}>
      <View>
        {locations.map((location) => (
          <LocationRow key={location.id} location={location} onPress={() => selectLocation(location)} />
        ))}
      </View>
    </Sheet>
  );
}
