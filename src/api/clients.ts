import axios, {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { SECOND_MS } from '../constants/time';
import { getLanguage } from '../i18n';
import { endSession, expireSession, useSessionStore } from '../store/session';
import { measureClockOffset, recordSendTime } from './clockMeasurement';
import { enableConditionalRequests } from './conditionalRequests';
import { toApiError } from './errors';
import { createTypedClient } from './typedClient';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Sends no token, so that positions and searches cannot be linked to a user. */
export const publicClient = createClient();

export const privateClient = createClient();
privateClient.interceptors.request.use(addAuthorizationHeader, null, {
  synchronous: true,
});

export const publicApi = createTypedClient(publicClient);
export const privateApi = createTypedClient(privateClient);

export function setApiBaseUrl(baseUrl: string): void {
  publicClient.defaults.baseURL = baseUrl;
  privateClient.defaults.baseURL = baseUrl;
}

function createClient(): AxiosInstance {
  // React Native sends cookies by default, which a proxy could use to link the two clients.
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    // An array repeats its parameter, without brackets.
    paramsSerializer: { indexes: null },
  });

  // Synchronous, so that a request carries the token of the user who started it.
  client.interceptors.request.use(addLanguageHeader, null, {
    synchronous: true,
  });
  client.interceptors.request.use(recordSendTime, null, { synchronous: true });
  client.interceptors.response.use(measureClockOffset, handleRequestError);
  enableConditionalRequests(client);
  return client;
}

function getAuthorization(): string | null {
  const { token, endedToken } = useSessionStore.getState();
  const bearerToken = token ?? endedToken;
  return bearerToken ? `Bearer ${bearerToken}` : null;
}

function addAuthorizationHeader(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  // A request may name the token of an earlier session.
  config.headers.set('Authorization', getAuthorization(), false);
  return config;
}

function addLanguageHeader(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  config.headers.set('Accept-Language', getLanguage());
  return config;
}

function handleRequestError(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }

  // A late 401 for an earlier token must not end the session that replaced it.
  const hasCurrentToken =
    error.config?.headers.Authorization === getAuthorization();
  if (error.response?.status === 401 && hasCurrentToken) {
    if (error.response.data?.code === 'session_ended') {
      endSession();
    } else {
      expireSession();
    }
  }

  throw toApiError(error);
}
