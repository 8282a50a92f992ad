import type { LocationInput } from '@trail-camera/contract/locations';
import { publishChange } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';

/** Returns the new location's id. */
export function createLocation(
  { database, clock }: Dependencies<'database' | 'clock'>,
  ownerId: string,
  input: LocationInput,
): Promise<string> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('locations')
      .values({ ...input, ownerId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('memberships')
      .values({ locationId: id, userId: ownerId, role: 'owner', joinedAt: now })
      .execute();
    await publishChange(transaction, { locationId: id }, { type: 'location', id });
    return id;
  });
}
