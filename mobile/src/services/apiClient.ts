import type { RouteDefinition, RouteInput, RouteResponse } from '@rackmates/core/models/api';
import { ApiError, errorBodySchema, isSessionErrorCode } from '@rackmates/core/models/errors';
import type { Credentials } from './credentials';
import { NetworkError } from './networkError';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

interface RequestOptions {
  /** A multipart body, in place of a JSON one. */
  formData?: FormData;
  timeoutMs?: number;
}

type RequestArguments<Route extends RouteDefinition> = keyof RouteInput<Route> extends never
  ? [input?: RequestOptions]
  : [input: RouteInput<Route> & RequestOptions];

export interface ApiClient {
  /** Rejects with `ApiError` when the server refuses, and with `NetworkError` when it does not answer. */
  request: <Route extends RouteDefinition>(
    route: Route,
    ...input: RequestArguments<Route>
  ) => Promise<RouteResponse<Route>>;
  buildUrl: (path: string, parts?: RequestParts) => string;
  getAuthHeaders: () => Record<string, string>;
}

export function createApiClient(
  baseUrl: string,
  credentials: Credentials,
  fetchResponse: typeof fetch = fetch,
): ApiClient {
  function buildUrl(path: string, { params = {}, query = {} }: RequestParts = {}): string {
    const pathname = path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    );
    const queryString = new URLSearchParams(
      Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]): [string, string] => [name, String(value)]),
    ).toString();
    return `${baseUrl}${pathname}${queryString && `?${queryString}`}`;
  }

  function getAuthHeaders(): Record<string, string> {
    const token = credentials.getToken();
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  async function fetchJson(
    { method, path }: RouteDefinition,
    { body, formData, timeoutMs = DEFAULT_TIMEOUT_MS, ...urlParts }: RequestParts & RequestOptions,
  ): Promise<{ isOk: boolean; json: unknown }> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetchResponse(buildUrl(path, urlParts), {
        method,
        headers: {
          ...getAuthHeaders(),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: formData ?? JSON.stringify(body),
        signal: controller.signal,
      });
      return { isOk: response.ok, json: (await response.json()) as unknown };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no JSON response`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    buildUrl,
    getAuthHeaders,
    async request(route, ...[input]) {
      const token = credentials.getToken();
      const { isOk, json } = await fetchJson(route, input ?? {});
      if (isOk) return json as RouteResponse<typeof route>;
      const { data: errorBody } = errorBodySchema.safeParse(json);
      if (!errorBody)
        throw new NetworkError(`${route.method} ${route.path} received an unknown error`);
      if (isSessionErrorCode(errorBody.code))
        credentials.reportRejectedToken(token, errorBody.code);
      throw new ApiError(errorBody.code, errorBody.message);
    },
  };
}
