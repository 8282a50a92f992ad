import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A token ends with the session that registered it.
    create table push_devices (
      token text primary key,
      session_id uuid not null references sessions on delete cascade,
      platform text not null check (platform in ('ios', 'android'))
    );
    create index on push_devices (session_id);

    -- A user without a row in this table or the next has the default settings.
    create table alert_rules (
      user_id uuid not null references users on delete cascade,
      channel text not null check (channel in ('push', 'email')),
      enabled boolean not null,
      species_codes text[] not null,
      location_ids uuid[] not null,
      is_first_of_series_only boolean not null,
      has_bounced boolean not null default false,
      primary key (user_id, channel)
    );

    create table alert_prefs (
      user_id uuid primary key references users on delete cascade,
      has_quiet_hours boolean not null,
      quiet_start text not null,
      quiet_end text not null,
      always_alert_species_codes text[] not null,
      low_battery_pct integer not null
    );

    -- The primary key is what limits a user to one alert per picture and channel.
    create table alerts (
      picture_id uuid not null references pictures on delete cascade,
      user_id uuid not null references users on delete cascade,
      channel text not null,
      primary key (picture_id, user_id, channel)
    );
    create index on alerts (user_id);

    -- The latest series that a user was alerted to. Like pictures, it has no foreign key to its camera.
    create table alert_series (
      user_id uuid not null references users on delete cascade,
      channel text not null,
      location_id uuid not null references locations on delete cascade,
      camera_id uuid not null,
      species_code text not null,
      first_picture_id uuid not null,
      last_captured_at timestamptz not null,
      last_alerted_at timestamptz not null,
      primary key (user_id, channel, location_id, camera_id, species_code)
    );
    create index on alert_series (location_id);

    -- Ending a membership or deleting a picture withdraws the mails about it.
    create table pending_mails (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null,
      location_id uuid not null,
      picture_id uuid references pictures on delete cascade,
      first_picture_id uuid,
      species_codes text[],
      content jsonb not null,
      foreign key (location_id, user_id) references memberships (location_id, user_id) on delete cascade
    );
    create index on pending_mails (picture_id);

    create table camera_warnings (
      camera_id uuid not null references cameras on delete cascade,
      user_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('lowBattery', 'silent')),
      is_pending boolean not null,
      sent_at timestamptz,
      primary key (camera_id, user_id, kind)
    );
    create index on camera_warnings (user_id);
    create index on camera_warnings (camera_id) where is_pending;
  `.execute(database);
}
