import {
  APP_VERSION_HEADER,
  DATABASE_EPOCH_HEADER,
  SERVER_TIME_HEADER,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@rackmates/core/models/api';
import { ApiError, ERROR_STATUS_BY_CODE, isSessionErrorCode } from '@rackmates/core/models/errors';
import { serializeForServer } from '@rackmates/core/models/unknownValues';
import type { ClientContext } from './clientContext';
import type { Credentials } from './credentials';
import { NetworkError } from './networkError';
import { parseErrorResponse, parseResponse, parseRetryAfterMs } from './responseParsing';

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
  { appVersion, clock, setUpgradeRequired }: ClientContext = {},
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
  ): Promise<{ response: Response; json: unknown }> {
    const epoch = credentials.getDatabaseEpoch();
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    const finishSample = clock?.startSample();
    try {
      const response = await fetchResponse(buildUrl(path, urlParts), {
        method,
        headers: {
          ...getAuthHeaders(),
          ...(appVersion && { [APP_VERSION_HEADER]: appVersion }),
          ...(epoch && { [DATABASE_EPOCH_HEADER]: epoch }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: body === undefined ? formData : serializeForServer(body),
        signal: controller.signal,
      });
      if (response.status === ERROR_STATUS_BY_CODE.database_restored)
        credentials.reportRejectedEpoch(epoch);
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      if (serverTime > 0) finishSample?.(serverTime);
      // A proxy's error page is no JSON, but its status and headers still count.
      const json: unknown = await (response.ok
        ? response.json()
        : response.json().catch(() => null));
      return { response, json };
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
      const requestName = `${route.method} ${route.path}`;
      const { response, json } = await fetchJson(route, input ?? {});
      if (response.ok)
        return parseResponse<(typeof route)['response']>(requestName, route.response, json);
      const details = {
        status: response.status,
        retryAfterMs: parseRetryAfterMs(response.headers),
      };
      const error = parseErrorResponse(requestName, json, details);
      if (error instanceof ApiError) {
        if (isSessionErrorCode(error.code)) credentials.reportRejectedToken(token, error.code);
        if (error.code === 'upgrade_required') setUpgradeRequired?.(true);
      }
      throw error;
    },
  };
}
