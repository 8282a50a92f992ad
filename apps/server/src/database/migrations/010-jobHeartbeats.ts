import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_heartbeats (
      job_id bigint primary key,
      reported_at timestamptz not null
    );
  `.execute(database);
}
