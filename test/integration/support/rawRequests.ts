import type { ClientEventDefinition, RouteDefinition } from '@rackmates/core/models/api';
import { ERROR_STATUS_BY_CODE } from '@rackmates/core/models/errors';
import { io, type Socket } from 'socket.io-client';

const TIMEOUT_MS = 20_000;

export type Definition = RouteDefinition | ClientEventDefinition;

/** `body` is also the payload of a socket event. */
export interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as is, in place of `body`. */
  encodedBody?: Blob | FormData;
}

export interface RawResponse {
  status: number;
  text: string;
}

export function getDefinitionName(definition: Definition): string {
  return 'path' in definition ? `${definition.method} ${definition.path}` : definition.name;
}

/** `encodeURIComponent` throws on a lone surrogate, which is therefore sent as invalid UTF-8. */
function encodeUrlValue(value: unknown): string {
  const text = String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

async function sendHttpRequest(
  serverUrl: string,
  token: string | undefined,
  { method, path }: RouteDefinition,
  { params, query = {}, body, encodedBody }: RawInput,
): Promise<RawResponse> {
  const pathname = path.replace(/:(\w+)/g, (_, name) => encodeUrlValue(params[name]));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeUrlValue(value)}`))
    .join('&');
  const jsonBody =
    body === undefined ? undefined : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const response = await fetch(`${serverUrl}${pathname}?${queryString}`, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: encodedBody ?? jsonBody,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}

/** Rejects with an error whose message is the API's error code. */
export function openRawSocket(serverUrl: string, token: unknown): Promise<Socket> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', (error) => {
      socket.disconnect();
      reject(error);
    });
  });
}

async function sendSocketEvent(
  serverUrl: string,
  token: string | undefined,
  name: string,
  payload: unknown,
): Promise<RawResponse> {
  const socket = await openRawSocket(serverUrl, token).catch((error: Error) => error);
  if (socket instanceof Error) return { status: ERROR_STATUS_BY_CODE[socket.message], text: '' };
  const acknowledgement = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(name, payload)
    .finally(() => socket.disconnect());
  return {
    status: acknowledgement.error ? ERROR_STATUS_BY_CODE[acknowledgement.error.code] : 200,
    text: JSON.stringify(acknowledgement),
  };
}

/** Sends input that the app's typed clients would not. A socket error is given its HTTP status. */
export function sendRawRequest(
  serverUrl: string,
  token: string | undefined,
  definition: Definition,
  input: RawInput,
): Promise<RawResponse> {
  return 'path' in definition
    ? sendHttpRequest(serverUrl, token, definition, input)
    : sendSocketEvent(serverUrl, token, definition.name, input.body);
}
