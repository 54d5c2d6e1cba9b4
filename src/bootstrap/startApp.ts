import type { Services, Unsubscribe } from '../services';
import { runBackgroundTasks } from './backgroundTasks';
import { initializeApp } from './initializeApp';

/** Called once by each entry, outside React. Returns the result of initializeApp. */
export function startApp(services: Services): Promise<Unsubscribe> {
  const initialization = initializeApp(services);

  services.backgroundTasks.register(async () => {
    await initialization;
    await runBackgroundTasks(services);
  });

  return initialization;
}
