// Worker threads do not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();

export const { confirmStartup, planTrip, prepareSearches, refreshItinerary } =
  await import('../src/runtime/plannerWorker.ts');
