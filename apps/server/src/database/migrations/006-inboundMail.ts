import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table mailboxes (
      camera_id uuid primary key references cameras on delete cascade,
      local_part text not null unique
    );
  `.execute(database);
}
