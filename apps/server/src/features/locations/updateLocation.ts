import type { LocationInput } from '@trail-camera/contract/locations';
import { publishChange } from '../../changes/publishChange';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/apiError';

export function updateLocation(database: Database, locationId: string, input: LocationInput): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const previous = await transaction
      .selectFrom('locations')
      .select('timezone')
      .where('id', '=', locationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction.updateTable('locations').set(input).where('id', '=', locationId).execute();
    if (input.timezone !== previous.timezone) {
      // The summaries count by local hour.
      await transaction.insertInto('activityChanges').values({ locationId }).execute();
    }
    await publishChange(transaction, { locationId }, { type: 'location', id: locationId });
  });
}
