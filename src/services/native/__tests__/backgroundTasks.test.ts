import BackgroundFetch from 'react-native-background-fetch';
import { backgroundTasks } from '../backgroundTasks';

function registerTask(task: () => Promise<void>) {
  backgroundTasks.registerTask(task);

  const [config, handleFetch] = jest.mocked(BackgroundFetch.configure).mock
    .calls[0];
  const [handleHeadlessFetch] = jest.mocked(
    BackgroundFetch.registerHeadlessTask,
  ).mock.calls[0];
  return { config, handleFetch, handleHeadlessFetch };
}

it('keeps fetching after the app is terminated or the device restarts', () => {
  const { config } = registerTask(jest.fn());

  expect(config).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('reports the fetch as finished even when the task fails', async () => {
  const { handleFetch } = registerTask(() =>
    Promise.reject(new Error('offline')),
  );

  await expect(handleFetch('fetch-1')).rejects.toThrow('offline');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('runs the task for a headless fetch', async () => {
  const task = jest.fn();

  await registerTask(task).handleHeadlessFetch({
    taskId: 'fetch-1',
    timeout: false,
  });

  expect(task).toHaveBeenCalledTimes(1);
});

it('only finishes a headless fetch that has timed out', async () => {
  const task = jest.fn();

  await registerTask(task).handleHeadlessFetch({
    taskId: 'fetch-1',
    timeout: true,
  });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});
