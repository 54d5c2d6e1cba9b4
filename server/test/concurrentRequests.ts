/** Sends `requestCount` requests at once, and returns the number of responses by status. */
export async function sendConcurrentRequests(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );

  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}
