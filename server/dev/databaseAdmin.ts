import pg from 'pg';
import { connectClient } from '../src/db/connectivity.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/rivelac';
const MAINTENANCE_DATABASE_NAME = 'postgres';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
  );
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(databaseUrl, 'select 1');
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${name} with (force)`,
  );
}
