import type { Database } from '../src/db/database.js';

/** With one open connection, the first request finishes while the others are still connecting. */
async function openAllConnections({ $client: pool }: Database) {
  const connections = await Promise.all(
    Array.from({ length: pool.options.max }, () => pool.connect()),
  );
  connections.forEach(connection => connection.release());
}

/** Sends `requestCount` requests at once, and returns the number of responses by status. */
export async function sendConcurrentRequests(
  database: Database,
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  await openAllConnections(database);
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );

  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}
