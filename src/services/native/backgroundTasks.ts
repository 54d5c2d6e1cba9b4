import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTaskService } from '../interfaces';

const FETCH_CONFIG = {
  // In minutes; neither platform allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

export const backgroundTasks: BackgroundTaskService = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    // Android calls this when the app is not running.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );

    // configure rejects when the user has switched background refresh off.
    Promise.allSettled([
      BackgroundFetch.configure(FETCH_CONFIG, runTask, BackgroundFetch.finish),
    ]);
  },
};
