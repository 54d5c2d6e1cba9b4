// The entry of debug builds: native services, fake billing and the development server.
import { ANDROID_MAPS_API_KEY } from '@env';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { NativeModules } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from '../App';
import { startApp } from '../src/bootstrap/startApp';
import { createPaymentGateway } from '../src/features/tickets';
import { createNativeServices } from '../src/services/native';
import { createDevBillingClient } from './fakes/devBilling';
import { FakePaymentSheet } from './fakes/FakePaymentSheet';
import { DEFAULT_API_PORT, DEFAULT_CONTROL_PORT } from './ports';

// The server runs on the computer whose Metro served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = createNativeServices({
  apiBaseUrl: `http://${hostname}:${DEFAULT_API_PORT}`,
  hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY),
  paymentGateway: createPaymentGateway(
    createDevBillingClient(`http://${hostname}:${DEFAULT_CONTROL_PORT}`),
  ),
});
const initialization = startApp(services);

function DebugRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} initialization={initialization} />
      <FakePaymentSheet />
    </SafeAreaProvider>
  );
}

registerRootComponent(DebugRoot);
