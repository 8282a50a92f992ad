import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { LocationGuard } from './LocationGuard';
import { LocationForm } from './edit/LocationForm';

export function LocationEditScreen({ route, navigation }: ScreenProps<'LocationEdit'>): ReactNode {
  const locationId = route.params?.locationId;

  if (locationId === undefined) {
    return <LocationForm onSaved={({ id }) => navigation.replace('Location', { locationId: id })} />;
  }
  return (
    <LocationGuard locationId={locationId} permission="location:edit">
      {(location) => (
        <LocationForm location={location} onSaved={() => navigation.popTo('Location', { locationId })} />
      )}
    </LocationGuard>
  );
}
