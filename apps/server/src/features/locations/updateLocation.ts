import type { LocationInput } from '@trail-camera/contract/locations';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';

export function updateLocation(database: Database, locationId: string, input: LocationInput): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.updateTable('locations').set(input).where('id', '=', locationId).execute();
    await publishChange(transaction, { locationId }, { type: 'location', id: locationId });
  });
}
