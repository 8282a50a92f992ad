import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      display_name text not null,
      password_hash text,
      language text not null,
      timezone text not null,
      email_verified_at timestamptz,
      created_at timestamptz not null,
      deleted_at timestamptz
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      expires_at timestamptz not null,
      password_reset_until timestamptz
    );
    create index on sessions (user_id);

    create table magic_links (
      token_hash text primary key,
      email text not null,
      language text not null,
      timezone text not null,
      expires_at timestamptz not null
    );
    create index on magic_links (email);

    create table email_verifications (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on email_verifications (user_id);

    -- The columns are those that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
