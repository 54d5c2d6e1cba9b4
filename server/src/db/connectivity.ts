import pg from 'pg';
import { getErrorMessage, InputError } from '../InputError.js';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

function formatAddress(databaseUrl: string): string {
  const { protocol, username, host, pathname } = new URL(databaseUrl);
  return `${protocol}//${username ? `${username}@` : ''}${host}${pathname}`;
}

/** Opens one connection, or throws an InputError that names the address without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    // A host name with several addresses fails with one error for each.
    const cause: unknown =
      error instanceof AggregateError ? error.errors[0] : error;
    throw new InputError(
      `Cannot connect to PostgreSQL at ${formatAddress(databaseUrl)} (${getErrorMessage(cause)}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}

export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
