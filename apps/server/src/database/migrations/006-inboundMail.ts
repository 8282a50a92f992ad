import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table mailboxes (
      camera_id uuid primary key references cameras on delete cascade,
      local_part text not null unique,
      -- Not hashed: the app shows it again, and it grants no more than knowing the address does.
      password text not null
    );

    create table inbound_messages (
      id uuid primary key default gen_random_uuid(),
      location_id uuid not null references locations on delete cascade,
      -- No foreign key: the row outlives its camera, so that the retention sweep still finds its files.
      camera_id uuid not null,
      state text not null check (state in ('receiving', 'queued', 'processed', 'failed', 'refused')),
      received_at timestamptz not null,
      sender text not null,
      summary jsonb
    );
    create index on inbound_messages (camera_id, received_at);
    create index on inbound_messages (camera_id) where state in ('receiving', 'queued');
    create index on inbound_messages (location_id);
    create index on inbound_messages (received_at);
    create index on inbound_messages (received_at) where state = 'receiving';

    create table message_pictures (
      message_id uuid not null references inbound_messages on delete cascade,
      -- Null marks a deleted picture, whose raw message a sweep then deletes.
      picture_id uuid references pictures on delete set null,
      is_duplicate boolean not null,
      unique (message_id, picture_id)
    );
    create index on message_pictures (picture_id);
  `.execute(database);
}
