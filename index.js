// The release entry. Debug builds start from dev/index.tsx.
import { ANDROID_MAPS_API_KEY, API_BASE_URL } from '@env';
import { registerRootComponent } from 'expo';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { startApp } from './src/bootstrap/startApp';
import { createPaymentGateway } from './src/features/tickets';
import { createNativeServices } from './src/services/native';
import { createNativeBillingClient } from './src/services/native/billing';

if (!API_BASE_URL?.startsWith('https://')) {
  throw new Error(
    `API_BASE_URL in .env must be an https URL, got "${API_BASE_URL}"`,
  );
}

const services = createNativeServices({
  apiBaseUrl: API_BASE_URL,
  hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY),
  paymentGateway: createPaymentGateway(createNativeBillingClient()),
});
const initialization = startApp(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} initialization={initialization} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
