import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table exports (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      state text not null check (state in ('preparing', 'ready', 'failed')),
      requested_at timestamptz not null,
      expires_at timestamptz not null,
      picture_count integer not null default 0,
      -- Not bigint, which "pg" returns as a string.
      size_bytes double precision not null default 0
    );
    create index on exports (expires_at);
  `.execute(database);
}
