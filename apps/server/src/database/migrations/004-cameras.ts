import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cameras (
      id uuid primary key default gen_random_uuid(),
      location_id uuid not null references locations on delete cascade,
      name text not null,
      kind text not null check (kind in ('own', 'foreign', 'manual')),
      device_id text unique,
      sim_type text check (sim_type in ('own', 'other')),
      status text check (status in ('waiting', 'online', 'silent')),
      last_report_at timestamptz,
      battery_pct integer,
      signal_bars integer,
      sd_used_mb integer,
      sd_total_mb integer,
      values_reported_at timestamptz,
      created_at timestamptz not null
    );
    create index on cameras (location_id);

    create table status_reports (
      camera_id uuid not null references cameras on delete cascade,
      period_start timestamptz not null,
      reported_at timestamptz not null,
      battery_pct integer,
      signal_bars integer,
      sd_used_mb integer,
      sd_total_mb integer,
      primary key (camera_id, period_start)
    );
  `.execute(database);
}
