import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** Names the PostgreSQL server. Dev and tests connect to its database only to create and drop their own. */
export function getAdministrationUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdministrationUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runAdministrationQuery<Row extends object>(
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: getAdministrationUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const rows = await runAdministrationQuery<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map((row) => row.datname);
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await runAdministrationQuery(
    `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdministrationQuery(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
}
