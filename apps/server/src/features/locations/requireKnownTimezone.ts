import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';

const INVALID_PARAMETER_VALUE = '22023';

/** Activity converts times in SQL, and PostgreSQL can lack a zone name that `Intl` accepts. */
export async function requireKnownTimezone(database: Database, timezone: string): Promise<void> {
  try {
    await sql`select now() at time zone ${timezone}`.execute(database);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INVALID_PARAMETER_VALUE) {
      throw new ApiError('invalid_request', `timezone must be known to PostgreSQL, received "${timezone}"`);
    }
    throw error;
  }
}
