// Worker threads do not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();

export const { planTrip, prepareSearches, refreshItinerary, warmUpPlanner } =
  await import('../src/runtime/plannerWorker.ts');
