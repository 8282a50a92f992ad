import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table locations (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      note text not null,
      timezone text not null,
      created_at timestamptz not null
    );
    create index on locations (owner_id);

    create table memberships (
      location_id uuid not null references locations on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'manager', 'viewer')),
      joined_at timestamptz not null,
      primary key (location_id, user_id)
    );
    create index on memberships (user_id);

    -- Holds open invites only: accepting or revoking deletes the row, and a sweep deletes expired ones.
    create table invites (
      id uuid primary key default gen_random_uuid(),
      location_id uuid not null references locations on delete cascade,
      token_hash text not null unique,
      role text not null check (role in ('manager', 'viewer')),
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on invites (location_id);
  `.execute(database);
}
