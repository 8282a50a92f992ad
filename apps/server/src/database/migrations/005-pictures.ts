import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pictures (
      id uuid primary key,
      location_id uuid not null references locations on delete cascade,
      -- No foreign key: a picture outlives its camera, and its sequence still needs the id.
      camera_id uuid not null,
      source text not null check (source in ('mail', 'device', 'import')),
      message_id text,
      file_name text not null,
      content_hash text not null,
      reported_captured_at timestamptz,
      effective_captured_at timestamptz(3) not null,
      received_at timestamptz not null,
      width integer not null,
      height integer not null,
      is_night boolean,
      is_empty boolean not null default false,
      temperature_c double precision,
      analysis_state text not null default 'queued' check (analysis_state in ('queued', 'done', 'failed')),
      person_boxes jsonb not null default '[]',
      original_key text not null,
      preview_key text,
      thumbnail_key text,
      thumbnail_version text,
      hd_key text,
      hd_state text not null check (hd_state in ('none', 'requested', 'available', 'failed')),
      video_key text,
      video_state text not null default 'none'
        check (video_state in ('none', 'requested', 'uploading', 'available', 'failed', 'expired')),
      video_stored_at timestamptz
    );
    create index on pictures (location_id, effective_captured_at, id);
    create index on pictures (camera_id, location_id, effective_captured_at, id);
    create index on pictures (location_id, effective_captured_at, id)
      where not is_empty and analysis_state <> 'queued';
    create index on pictures (camera_id, location_id, effective_captured_at, id)
      where not is_empty and analysis_state <> 'queued';
    create index on pictures (camera_id, content_hash);
    create index on pictures (camera_id, source, received_at) where analysis_state = 'queued';
    create index on pictures (video_stored_at) where video_state = 'available';

    create table detections (
      id uuid primary key default gen_random_uuid(),
      picture_id uuid not null references pictures on delete cascade,
      species_code text not null references species,
      model_species_code text references species,
      confidence double precision,
      box jsonb,
      is_corrected boolean not null default false,
      corrected_by uuid references users on delete set null
    );
    create index on detections (picture_id);
    create index on detections (corrected_by) where corrected_by is not null;

    -- Repeats the pictures' sort key per species, so that a rare species is found by an index scan.
    create table picture_species (
      picture_id uuid not null references pictures on delete cascade,
      species_code text not null,
      location_id uuid not null,
      camera_id uuid not null,
      effective_captured_at timestamptz(3) not null,
      primary key (picture_id, species_code)
    );
    create index on picture_species (location_id, species_code, effective_captured_at, picture_id);
    create index on picture_species (camera_id, location_id, species_code, effective_captured_at, picture_id);

    create table favourites (
      picture_id uuid not null references pictures on delete cascade,
      user_id uuid not null references users on delete cascade,
      location_id uuid not null,
      camera_id uuid not null,
      effective_captured_at timestamptz(3) not null,
      primary key (picture_id, user_id)
    );
    create index on favourites (user_id, location_id, effective_captured_at, picture_id);
    create index on favourites (user_id, camera_id, location_id, effective_captured_at, picture_id);

    -- No foreign key to the membership: deleting a location would cascade to its shares within the request.
    create table picture_shares (
      picture_id uuid not null references pictures on delete cascade,
      user_id uuid not null references users on delete cascade,
      sender_id uuid not null references users on delete cascade,
      note text,
      location_id uuid not null,
      camera_id uuid not null,
      effective_captured_at timestamptz(3) not null,
      primary key (picture_id, user_id)
    );
    create index on picture_shares (user_id, location_id, effective_captured_at, picture_id);
    create index on picture_shares (user_id, camera_id, location_id, effective_captured_at, picture_id);
    create index on picture_shares (sender_id);

    -- This table and the next repeat picture_species for each favourite and each share.
    create table favourite_species (
      user_id uuid not null,
      like picture_species,
      primary key (picture_id, user_id, species_code),
      foreign key (picture_id, user_id) references favourites on delete cascade
    );
    create index on favourite_species (user_id, location_id, species_code, effective_captured_at, picture_id);
    create index on favourite_species
      (user_id, camera_id, location_id, species_code, effective_captured_at, picture_id);

    create table share_species (
      user_id uuid not null,
      like picture_species,
      primary key (picture_id, user_id, species_code),
      foreign key (picture_id, user_id) references picture_shares on delete cascade
    );
    create index on share_species (user_id, location_id, species_code, effective_captured_at, picture_id);
    create index on share_species
      (user_id, camera_id, location_id, species_code, effective_captured_at, picture_id);

    -- Counts one camera's sequences that began in one week, per species. It holds only whole sequences.
    create table activity_summaries (
      location_id uuid not null references locations on delete cascade,
      camera_id uuid not null,
      first_captured_at timestamptz not null,
      last_captured_at timestamptz not null,
      species_code text not null,
      sequence_count integer not null,
      sequence_count_by_hour integer[] not null
    );
    create index on activity_summaries (location_id, last_captured_at);

    -- What activity_summaries does not reflect yet. No foreign key, so that an analysis locks no location.
    create table activity_changes (
      location_id uuid not null,
      camera_id uuid,
      captured_at timestamptz
    );
    create index on activity_changes (location_id);
  `.execute(database);
}
