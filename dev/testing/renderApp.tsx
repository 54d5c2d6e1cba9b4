import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { queryClient } from '../../src/api/queryClient';
import { startApp } from '../../src/bootstrap/startApp';
import type { Services, Unsubscribe } from '../../src/services';
import { clearSession } from '../../src/store/session';
import { updateSettings } from '../../src/store/settings';
import { createFakeServices } from '../fakes';
import {
  FixedSafeAreaProvider,
  PHONE_INSETS,
} from '../fakes/FixedSafeAreaProvider';
import './preloadLibraries';
import type { RenderOptions } from './render';
import { signInTestUser } from './session';
import { advanceTime } from './time';

/** Covers the query persister's throttle. */
const PERSISTENCE_DELAY_MS = 2000;

export interface RenderAppOptions extends RenderOptions {
  hasCompletedOnboarding?: boolean;
  isSignedIn?: boolean;
}

export interface RenderedApp {
  services: Services;
  /** Stops the app and starts it again from what it has stored. */
  restart(): Promise<void>;
}

let stopApp: Unsubscribe | undefined;

afterEach(() => stopApp?.());

/** Starts the whole app on fake services. */
export async function renderApp({
  hasCompletedOnboarding = true,
  isSignedIn = false,
  services: overrides,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = createFakeServices(overrides);

  updateSettings({ hasCompletedOnboarding });
  stopApp = await startApp(services);
  if (isSignedIn) {
    signInTestUser();
  }
  await mountApp(services);

  return { services, restart: () => restartApp(services) };
}

async function restartApp(services: Services): Promise<void> {
  await advanceTime(PERSISTENCE_DELAY_MS);
  await screen.unmountAsync();
  stopApp?.();
  clearSession();
  queryClient.clear();

  stopApp = await startApp(services);
  await mountApp(services);
}

async function mountApp(services: Services): Promise<void> {
  await renderAsync(
    <FixedSafeAreaProvider insets={PHONE_INSETS}>
      <App services={services} initialization={Promise.resolve()} />
    </FixedSafeAreaProvider>,
  );
  await advanceTime(0);
}
