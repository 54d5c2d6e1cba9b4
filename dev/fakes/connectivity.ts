import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { privateClient, publicClient } from '../../src/api/clients';
import type { ConnectivityService } from '../../src/services';
import { useFakeDeviceStore } from './device';

export const fakeConnectivity: ConnectivityService = {
  subscribe(listener) {
    listener(!useFakeDeviceStore.getState().isAirplaneMode);
    return useFakeDeviceStore.subscribe(device =>
      listener(!device.isAirplaneMode),
    );
  },
};

/** Makes the app's requests fail with a network error while airplane mode is on. */
export function installAirplaneMode(): void {
  for (const client of [publicClient, privateClient]) {
    client.interceptors.request.use(setFailingAdapter, null, {
      synchronous: true,
      runWhen: () => useFakeDeviceStore.getState().isAirplaneMode,
    });
  }
}

function setFailingAdapter(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  return { ...config, adapter: () => Promise.reject(error) };
}
