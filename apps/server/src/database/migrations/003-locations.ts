import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table locations (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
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

    -- An open invite past expires_at is expired. A sweep deletes the rows of every status from then on.
    create table invites (
      id uuid primary key default gen_random_uuid(),
      location_id uuid not null references locations on delete cascade,
      token_hash text not null unique,
      role text not null check (role in ('manager', 'viewer')),
      status text not null default 'open' check (status in ('open', 'used', 'revoked')),
      created_by uuid not null references users on delete cascade,
      used_by uuid references users on delete set null,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on invites (location_id);
  `.execute(database);
}
