import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '../api/queryClient';
import { ToastHost } from '../components/ui/Toast';
import { i18n } from '../i18n';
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
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            {children}
            <ToastHost />
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
