import { connectGuidance } from '../features/guidance';
import type { Services, Unsubscribe } from '../services';
import { runBackgroundTasks } from './backgroundTasks';
import { initializeApp } from './initializeApp';

async function connectApp(services: Services): Promise<Unsubscribe> {
  const disconnectApp = await initializeApp(services);
  const disconnectGuidance = await connectGuidance(services);

  return () => {
    disconnectGuidance();
    disconnectApp();
  };
}

/** Called once by each entry, outside React. Resolves to a function that stops the app. */
export function startApp(services: Services): Promise<Unsubscribe> {
  const initialization = connectApp(services);

  services.backgroundTasks.registerTask(async () => {
    await initialization;
    await runBackgroundTasks(services);
  });

  return initialization;
}
