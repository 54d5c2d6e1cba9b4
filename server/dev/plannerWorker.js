// Worker threads do not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();

export const { confirmStartup, planTrip, refreshItinerary } =
  await import('../src/runtime/plannerWorker.ts');
