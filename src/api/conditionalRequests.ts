import {
  HttpStatusCode,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createMemoryCache } from './memoryCache';

interface TaggedBody {
  etag: string;
  data: unknown;
}

/**
 * Makes `client` repeat a GET with If-None-Match, and resolve a 304 with the earlier body.
 * Responses are `no-store`, because OkHttp and NSURLSession would write their URLs and bodies to disk.
 * Both pass on the 304 of a condition that the caller has set.
 */
export function enableConditionalRequests(client: AxiosInstance): void {
  const bodiesByUrl = createMemoryCache<TaggedBody>();
  // The cache can drop a body while its request is in flight.
  const bodiesByRequest = new WeakMap<InternalAxiosRequestConfig, TaggedBody>();

  function addCondition(
    config: InternalAxiosRequestConfig,
  ): InternalAxiosRequestConfig {
    const body =
      config.method === 'get' && bodiesByUrl.get(client.getUri(config));

    if (body) {
      bodiesByRequest.set(config, body);
      config.headers.set('If-None-Match', body.etag);
      config.validateStatus = status =>
        status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified;
    }
    return config;
  }

  function resolveBody(response: AxiosResponse): AxiosResponse {
    const { config, headers, status, data } = response;
    const body =
      status === HttpStatusCode.NotModified
        ? bodiesByRequest.get(config)
        : { etag: headers.etag, data };

    if (config.method !== 'get' || !body?.etag) {
      return response;
    }
    bodiesByUrl.set(client.getUri(config), body);
    return { ...response, data: body.data };
  }

  client.interceptors.request.use(addCondition, null, { synchronous: true });
  client.interceptors.response.use(resolveBody);
}
