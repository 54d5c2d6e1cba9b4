import { useState } from 'react';

/** Why the last finished request failed. A query without data clears its own `error` on every poll. */
export function useLastError({
  error,
  isPending,
}: {
  error: Error | null;
  isPending: boolean;
}): Error | null {
  const [lastError, setLastError] = useState(error);

  if (!isPending && error !== lastError) {
    setLastError(error);
  }
  return lastError;
}
