import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pairings (
      device_id text primary key,
      id uuid not null unique,
      location_id uuid not null references locations on delete cascade,
      user_id uuid not null references users on delete cascade,
      name text not null,
      sim_type text not null check (sim_type in ('own', 'other')),
      expires_at timestamptz not null
    );

    create table device_commands (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      -- A removed camera's commands still time out, which resets the state of their pictures.
      camera_id uuid references cameras on delete set null,
      -- A deleted picture's command stays outstanding, so that its reply is not taken for the next one's.
      picture_id uuid references pictures on delete set null,
      preview_pixel_count integer,
      type text not null check (type in ('applySettings', 'requestHd', 'requestVideo')),
      parameters jsonb not null,
      state text not null check (state in ('queued', 'sent', 'answered', 'timedOut', 'failed')),
      reply_url text,
      expires_at timestamptz not null
    );
    create index on device_commands (camera_id, type, sequence_number);
    create unique index on device_commands (camera_id, type) where state = 'sent';
    create index on device_commands (picture_id);
    create index on device_commands (state, expires_at);

    create table camera_settings (
      camera_id uuid primary key references cameras on delete cascade,
      command_id uuid not null unique,
      mode text not null check (mode in ('photo', 'video', 'both')),
      sensitivity text not null check (sensitivity in ('low', 'medium', 'high')),
      image_size_mp integer not null,
      interval_sec integer not null,
      state text not null check (state in ('pending', 'applied', 'failed')),
      requested_at timestamptz not null
    );

    create table device_messages (
      camera_id uuid not null references cameras on delete cascade,
      message_key text not null,
      received_at timestamptz not null,
      primary key (camera_id, message_key)
    );
    create index on device_messages (received_at);
  `.execute(database);
}
