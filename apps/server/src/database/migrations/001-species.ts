import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table species (
      code text primary key,
      name_en text not null,
      name_de text not null,
      taxon_id integer
    );
  `.execute(database);
}
