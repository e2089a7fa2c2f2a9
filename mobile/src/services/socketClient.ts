import type {
  Acknowledgement,
  ClientEventDefinition,
  ClientEventPayload,
  ClientEventResponse,
} from '@rackmates/core/models/api';
import { isSessionErrorCode, type ErrorDetails } from '@rackmates/core/models/errors';
import {
  serverEventSchemas,
  type ServerEventName,
  type ServerEvents,
} from '@rackmates/core/models/serverEvents';
import { parseTolerantly } from '@rackmates/core/models/tolerantParsing';
import { io, type Socket } from 'socket.io-client';
import { createEmitter, type Subscribe, type Unsubscribe } from '../utils/emitter';
import { addRetryJitter, computeRetryDelayMs } from './backoff';
import type { ClientContext } from './clientContext';
import type { Credentials } from './credentials';
import { NetworkError } from './networkError';
import { parseErrorResponse, parseResponse } from './responseParsing';

export interface SocketClient {
  /** Connects now, and reconnects with backoff until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  /** Also reports `false` after each failed attempt. */
  onConnectionChange: Subscribe<boolean>;
  onServerEvent: <Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ) => Unsubscribe;
  /** Rejects like `ApiClient.request`. Nothing is buffered while disconnected. */
  sendEvent: <Event extends ClientEventDefinition>(
    event: Event,
    payload: ClientEventPayload<Event>,
  ) => Promise<ClientEventResponse<Event>>;
}

interface SocketTiming {
  timeoutMs: number;
  getRetryDelayMs: (failureCount: number) => number;
}

const DEFAULT_TIMING: SocketTiming = { timeoutMs: 10_000, getRetryDelayMs: computeRetryDelayMs };

const isServerEventName = (name: string): name is ServerEventName =>
  Object.hasOwn(serverEventSchemas, name);

export function createSocketClient(
  baseUrl: string,
  credentials: Credentials,
  { timeoutMs, getRetryDelayMs }: SocketTiming = DEFAULT_TIMING,
  { appVersion, setUpgradeRequired }: ClientContext = {},
): SocketClient {
  const connectionChanges = createEmitter<boolean>();
  const serverEvents = createEmitter<{ name: string; payload: unknown }>();
  let socket: Socket | null = null;
  let failureCount = 0;
  let reconnectWindowMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const onServerEvent: SocketClient['onServerEvent'] = (name, listener) =>
    serverEvents.subscribe((event) => {
      if (event.name === name) listener(event.payload as ServerEvents[typeof name]);
    });
  onServerEvent('reconnect:window', ({ windowMs }) => (reconnectWindowMs = windowMs));

  function closeSocket(): void {
    clearTimeout(retryTimer);
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function scheduleReconnect(minDelayMs: number): void {
    closeSocket();
    failureCount += 1;
    retryTimer = setTimeout(openSocket, Math.max(minDelayMs, getRetryDelayMs(failureCount)));
    connectionChanges.emit(false);
  }

  // An event that this version cannot read counts as lost, which the next fetch repairs.
  function receiveEvent(name: string, payload: unknown): void {
    const result = isServerEventName(name) && parseTolerantly(serverEventSchemas[name], payload);
    if (result) serverEvents.emit({ name, payload: result.value });
  }

  // Each attempt has its own socket, so that no packet is carried over to a later connection.
  function openSocket(): void {
    closeSocket();
    const token = credentials.getToken();
    const databaseEpoch = credentials.getDatabaseEpoch();
    socket = io(baseUrl, {
      auth: { token, appVersion, databaseEpoch },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      timeout: timeoutMs,
    })
      .on('connect', () => {
        failureCount = 0;
        reconnectWindowMs = 0;
        setUpgradeRequired?.(false);
        connectionChanges.emit(true);
      })
      .on('connect_error', ({ message, data }: Error & { data?: ErrorDetails }) => {
        scheduleReconnect(addRetryJitter(data?.retryAfterMs));
        if (message === 'upgrade_required') setUpgradeRequired?.(true);
        if (message === 'database_restored') credentials.reportRejectedEpoch(databaseEpoch);
        if (isSessionErrorCode(message)) credentials.reportRejectedToken(token, message);
      })
      // A ping timeout points to this phone's network, which disconnects no other client.
      .on('disconnect', (reason) =>
        scheduleReconnect(reason === 'ping timeout' ? 0 : Math.random() * reconnectWindowMs),
      )
      .onAny(receiveEvent);
  }

  return {
    connect() {
      if (!socket) openSocket();
    },
    disconnect() {
      closeSocket();
      failureCount = 0;
      connectionChanges.emit(false);
    },
    isConnected: () => socket?.connected ?? false,
    onConnectionChange: connectionChanges.subscribe,
    onServerEvent,
    async sendEvent(event, payload) {
      if (!socket?.connected) throw new NetworkError(`${event.name} needs a connected socket`);
      const acknowledgement = (await socket
        .timeout(timeoutMs)
        .emitWithAck(event.name, payload)
        .catch((cause: unknown) => {
          throw new NetworkError(`${event.name} was not acknowledged`, { cause });
        })) as Acknowledgement<unknown>;
      if ('data' in acknowledgement)
        return parseResponse<(typeof event)['response']>(
          event.name,
          event.response,
          acknowledgement.data,
        );
      throw parseErrorResponse(event.name, acknowledgement.error, acknowledgement.error);
    },
  };
}
