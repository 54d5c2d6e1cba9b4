import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '../api/queryClient';
import { ToastHost } from '../components/ui/Toast';
import { ServicesContext, type Services } from '../services';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          {children}
          <ToastHost />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
