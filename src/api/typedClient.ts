import type { AxiosInstance, AxiosResponse } from 'axios';
import type { paths } from './schema';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The URL templates, such as `/stops/{id}`, that have an operation for `Method`. */
type UrlTemplate<Method extends HttpMethod> = {
  [Url in keyof paths]: paths[Url][Method] extends undefined ? never : Url;
}[keyof paths];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : never;

/** `path`, `query` and `header`. */
type ParameterOptions<Operation> = Operation extends { parameters: infer Value }
  ? Value
  : never;

/** `body`, which is optional where the operation's `requestBody` is. */
type BodyOption<Operation> = {
  [
    Key in keyof Operation as Key extends 'requestBody' ? 'body' : never
  ]: JsonContent<Operation[Key]>;
};

interface TransportOptions {
  signal?: AbortSignal;
  /** Replaces the token of the current session. */
  token?: string;
}

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options may be omitted when none is required. */
type OptionsArgument<Options> = {} extends Options
  ? [options?: Options]
  : [options: Options];

/** Failures are `application/problem+json`, so only the successes have JSON content. */
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses]>
  : never;

export type TypedClient = {
  [Method in HttpMethod]: <Url extends UrlTemplate<Method>>(
    url: Url,
    ...options: OptionsArgument<RequestOptions<paths[Url][Method]>>
  ) => Promise<AxiosResponse<ResponseBody<paths[Url][Method]>>>;
};

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

function expandUrlTemplate(
  template: string,
  path: Record<string, string>,
): string {
  return template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(path[name]),
  );
}

/** Calls `client` with the URLs, parameters, bodies and responses of the server's OpenAPI file. */
export function createTypedClient(client: AxiosInstance): TypedClient {
  function createMethod(method: HttpMethod) {
    return (template: string, options: UntypedOptions = {}) => {
      const { path = {}, query, header, body, signal, token } = options;

      return client.request({
        method,
        url: expandUrlTemplate(template, path),
        params: query,
        headers: token
          ? { ...header, Authorization: `Bearer ${token}` }
          : header,
        data: body,
        signal,
      });
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
