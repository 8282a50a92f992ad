import type { Location } from '@trail-camera/contract/locations';
import { hasPermission, type Permission } from '@trail-camera/contract/permissions';
import { useLocations } from '../../offline/useLocations';

export function useLocationsWithPermission(permission: Permission): Location[] {
  return useLocations().locations.filter((location) => hasPermission(location.role, permission));
}

export function useHasPermission(locationId: string, permission: Permission): boolean {
  return useLocationsWithPermission(permission).some((location) => location.id === locationId);
}
