export const DEVELOPMENT_PLANNER_WORKER_URL = new URL(
  'plannerWorker.js',
  import.meta.url,
);
