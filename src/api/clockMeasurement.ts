import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { getDeviceTimeMs, recordServerTime } from '../store/clock';

const sendTimesMs = new WeakMap<InternalAxiosRequestConfig, number>();

export function recordSendTime(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  sendTimesMs.set(config, getDeviceTimeMs());
  return config;
}

/** A cache repeats the original Date header. A proxy's cache adds Age (RFC 9111, 5.1); the device's does not. */
function isPossiblyCached({ headers }: AxiosResponse): boolean {
  return 'age' in headers || /max-age/.test(String(headers['cache-control']));
}

export function measureClockOffset(response: AxiosResponse): AxiosResponse {
  const serverTimeMs = Date.parse(response.headers.date);
  const sentAtMs = sendTimesMs.get(response.config);

  if (
    sentAtMs !== undefined &&
    !Number.isNaN(serverTimeMs) &&
    !isPossiblyCached(response)
  ) {
    recordServerTime(serverTimeMs, sentAtMs);
  }
  return response;
}
