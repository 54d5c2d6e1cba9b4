import { createPaymentGateway } from '../../src/features/tickets';
import { createNativeServices } from '../../src/services/native';
import { createFakeBillingClient } from '../fakes/billing';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';

/** Starts the whole app on the native adapters, over the mocks of setupNativeLibraries. */
export function renderNativeApp(
  options?: Omit<RenderAppOptions, 'services'>,
): Promise<RenderedApp> {
  const services = createNativeServices({
    apiBaseUrl: 'https://api.example.org',
    hasAndroidMapsKey: true,
    paymentGateway: createPaymentGateway(createFakeBillingClient()),
  });

  return renderApp({ ...options, services });
}
