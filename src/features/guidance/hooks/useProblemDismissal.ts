import { useState } from 'react';
import type { GuidanceSnapshot } from '../types';

interface ProblemDismissal {
  /** Without the problem that the user has dismissed. */
  snapshot: GuidanceSnapshot;
  dismissProblem: () => void;
}

export function useProblemDismissal(
  snapshot: GuidanceSnapshot,
): ProblemDismissal {
  const { trip, status } = snapshot;
  const problemKey = JSON.stringify([trip.itinerary.id, status.problem]);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  return {
    snapshot:
      problemKey === dismissedKey
        ? { ...snapshot, status: { ...status, problem: null } }
        : snapshot,
    dismissProblem: () => setDismissedKey(problemKey),
  };
}
