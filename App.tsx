import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './src/bootstrap/AppProviders';
import { CrashScreen } from './src/bootstrap/CrashScreen';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';

interface AppProps {
  services: Services;
  /** From startApp, which the entry calls because background tasks run without any UI. */
  initialization: Promise<unknown>;
}

export function App({ services, initialization }: AppProps): ReactElement {
  const [isInitialized, setIsInitialized] = useState(false);
  // The URL that launched the app may lead to the screen that crashed.
  const [hasCrashed, setHasCrashed] = useState(false);

  useEffect(() => {
    initialization.then(() => setIsInitialized(true));
  }, [initialization]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onReset={() => setHasCrashed(true)}
      >
        {isInitialized && <RootNavigator shouldOpenInitialUrl={!hasCrashed} />}
      </ErrorBoundary>
    </AppProviders>
  );
}
