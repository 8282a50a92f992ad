import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { TestServer } from './testServer';

/** Returns every row of every table and of the job queue, as "table: row". Tables come from the catalogue. */
export async function listAllRows({ pool }: TestServer): Promise<string[]> {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', table_schema, table_name) as name
    from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema in ('public', 'graphile_worker')
  `);
  const results = await Promise.all(
    tables.map(({ name }) =>
      pool.query(`select $1 || ': ' || to_jsonb(stored) as text from ${name} stored`, [name]),
    ),
  );
  return results.flatMap(({ rows }) => rows.map((row) => row.text)).sort();
}

/** Returns the key of every file in the file store. */
export async function listAllFileKeys({ fileDirectory }: TestServer): Promise<string[]> {
  const entries = await readdir(fileDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(fileDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the rows and file keys that contain any of `values`. */
export async function findStoredData(server: TestServer, values: string[]): Promise<string[]> {
  const entries = [...(await listAllRows(server)), ...(await listAllFileKeys(server))];
  return entries.filter((entry) => values.some((value) => entry.includes(value)));
}
