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
import { readResponseChunks } from './responseStream';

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

type ReadBody<Body> = (response: Response) => Body | Promise<Body>;

const getRequestName = ({ method, path }: RouteDefinition): string => `${method} ${path}`;

export interface ApiClient {
  /** Rejects with `ApiError` when the server refuses, and with `NetworkError` when it does not answer. */
  callRoute: <Route extends RouteDefinition>(
    route: Route,
    ...input: RequestArguments<Route>
  ) => Promise<RouteResponse<Route>>;
  /** As `request`, for a route without input whose response is too large to hold at once. */
  openStream: (route: RouteDefinition) => Promise<AsyncIterable<Uint8Array>>;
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

  async function fetchContent(
    { method, path }: RouteDefinition,
    { body, formData, timeoutMs = DEFAULT_TIMEOUT_MS, ...urlParts }: RequestParts & RequestOptions,
    readBody: ReadBody<unknown>,
  ): Promise<{ response: Response; content: unknown }> {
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
      const content: unknown = await (response.ok
        ? readBody(response)
        : response.json().catch(() => null));
      return { response, content };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no JSON response`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  async function sendRequest<Body>(
    route: RouteDefinition,
    input: RequestParts & RequestOptions,
    readBody: ReadBody<Body>,
  ): Promise<Body> {
    const token = credentials.getToken();
    const { response, content } = await fetchContent(route, input, readBody);
    if (response.ok) return content as Body;
    const details = {
      status: response.status,
      retryAfterMs: parseRetryAfterMs(response.headers),
    };
    const error = parseErrorResponse(getRequestName(route), content, details);
    if (error instanceof ApiError) {
      if (isSessionErrorCode(error.code)) credentials.reportRejectedToken(token, error.code);
      if (error.code === 'upgrade_required') setUpgradeRequired?.(true);
    }
    throw error;
  }

  return {
    buildUrl,
    getAuthHeaders,
    async callRoute(route, ...[input]) {
      const json = await sendRequest<unknown>(route, input ?? {}, (response) => response.json());
      return parseResponse<(typeof route)['response']>(getRequestName(route), route.response, json);
    },
    openStream: (route) =>
      sendRequest(route, {}, (response) => readResponseChunks(response, DEFAULT_TIMEOUT_MS)),
  };
}
