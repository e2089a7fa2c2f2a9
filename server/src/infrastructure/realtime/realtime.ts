import type {
  Acknowledgement,
  ClientEventDefinition,
  ClientEventPayload,
  ClientEventResponse,
} from '@rackmates/core/models/api';
import { ApiError, createErrorBody } from '@rackmates/core/models/errors';
import { MAX_JSON_BODY_BYTES, MAX_SOCKETS_PER_USER } from '@rackmates/core/models/limits';
import type { ServerEventName, ServerEvents } from '@rackmates/core/models/serverEvents';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { createBusyError, type Admission } from '../admission';
import { convertToApiError, createSizeError } from '../http/errors';
import type { AuthenticatedSession, AuthenticateToken, Session } from '../http/session';
import { createInputParser } from '../http/validation';
import type { Logger } from '../logger';
import type { ConsumeQuota } from '../quotas';
import { HANDSHAKE_TIMEOUT_MS, limitPendingConnections } from './pendingConnections';
import { announceReconnectWindow } from './reconnectWindow';
import { getSessionRoom, getUserRoom } from './rooms';
import { batchSocketWrites } from './writeBatching';

/**
 * A WebSocket frame is buffered and parsed whole before it can be answered. Up to this size an oversized event
 * is refused with `payload_too_large`; a larger frame closes its socket with status 1009.
 */
export const MAX_FRAME_BYTES = 2 * MAX_JSON_BODY_BYTES;

export type EmitEvent = <Name extends ServerEventName>(
  userIds: readonly string[],
  name: Name,
  payload: ServerEvents[Name],
) => void;

export interface Realtime {
  /** Emits at once. Inside a transaction, use the transaction's `emitEvent`. */
  emitEvent: EmitEvent;
  addClientEvent: <Event extends ClientEventDefinition>(
    event: Event,
    handleEvent: (
      payload: ClientEventPayload<Event>,
      session: Session,
    ) => Promise<ClientEventResponse<Event>>,
  ) => void;
  /** Every client event added so far. */
  clientEvents: readonly ClientEventDefinition[];
  disconnectSessions: (sessionIds: readonly string[]) => void;
  /** Returns the session of a socket on this node, which a revocation would have disconnected. */
  findSocketSession: (token: string) => AuthenticatedSession | undefined;
  attachServer: (
    httpServer: HttpServer,
    authenticateToken: AuthenticateToken,
    consumeRequestQuota: ConsumeQuota,
    admission: Admission,
  ) => void;
  closeConnections: () => void;
  /** For the entry point, which connects it to other processes. */
  io: Server;
}

type SessionSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  AuthenticatedSession
>;
type EventHandler = (payload: unknown, session: Session, admission: Admission) => Promise<unknown>;

function getToken(socket: SessionSocket): string {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

function measurePayloadBytes(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload ?? null));
  } catch {
    // The nesting depth overflowed the stack.
    return Infinity;
  }
}

export function createRealtime(logger: Logger): Realtime {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, AuthenticatedSession>(
    {
      transports: ['websocket'],
      serveClient: false,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      maxHttpBufferSize: MAX_FRAME_BYTES,
    },
  );
  const clientEvents: ClientEventDefinition[] = [];
  const socketsByToken = new Map<string, SessionSocket>();
  const handlersByName = new Map<unknown, EventHandler>();

  function indexSocket(socket: SessionSocket): void {
    const token = getToken(socket);
    socketsByToken.set(token, socket);
    socket.on('disconnect', () => {
      if (socketsByToken.get(token) === socket) socketsByToken.delete(token);
    });
  }

  async function dispatchEvent(
    getSession: () => Promise<Session>,
    name: unknown,
    payload: unknown,
    consumeRequestQuota: ConsumeQuota,
    admission: Admission,
  ): Promise<Acknowledgement<unknown>> {
    try {
      const session = await getSession();
      await consumeRequestQuota(session.userId);
      const handleEvent = handlersByName.get(name);
      if (!handleEvent) throw new ApiError('not_found', 'No client event has that name');
      if (measurePayloadBytes(payload) > MAX_JSON_BODY_BYTES)
        throw createSizeError('payload', MAX_JSON_BODY_BYTES);
      return { data: await handleEvent(payload, session, admission) };
    } catch (error) {
      const apiError = convertToApiError(error, logger);
      const { status, retryAfterMs } = apiError;
      return { error: { ...createErrorBody(apiError), status, retryAfterMs } };
    }
  }

  return {
    io,
    clientEvents,

    // An empty room list addresses every socket, hence the two length checks below.
    emitEvent(userIds, name, payload) {
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit<string>(name, payload);
    },

    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
    },

    findSocketSession(token) {
      const session = socketsByToken.get(token)?.data;
      return session?.isStale() ? undefined : session;
    },

    addClientEvent(event, handleEvent) {
      const parsePayload = createInputParser<(typeof event)['payload']>(event.payload, 'payload');
      clientEvents.push(event);
      handlersByName.set(event.name, (input, session, { runWithPermit }) => {
        const payload = parsePayload(input);
        return runWithPermit(event.workload ?? 'write', session.userId, () =>
          handleEvent(payload, session),
        );
      });
    },

    attachServer(httpServer, authenticateToken, consumeRequestQuota, admission) {
      function authenticateSocket(
        socket: SessionSocket,
        workload: 'handshake' | 'authentication' = 'handshake',
      ): Promise<AuthenticatedSession> {
        const token = getToken(socket);
        return admission.runWithPermit(workload, token, () =>
          authenticateToken(token, socket.handshake.auth.databaseEpoch),
        );
      }

      async function admitSocket(socket: SessionSocket): Promise<AuthenticatedSession> {
        const session = await authenticateSocket(socket);
        await consumeRequestQuota(session.userId);
        const socketCount = io.sockets.adapter.rooms.get(getUserRoom(session.userId))?.size ?? 0;
        if (socketCount < MAX_SOCKETS_PER_USER) return session;
        throw createBusyError(
          'rate_limited',
          `A user can have at most ${MAX_SOCKETS_PER_USER} sockets`,
        );
      }

      io.attach(httpServer);
      limitPendingConnections(io);
      io.use((socket, next) => {
        admitSocket(socket).then(
          (session) => {
            socket.data = session;
            next();
          },
          // The client reads the error code from the message of `connect_error`.
          (error: unknown) => {
            const { code, retryAfterMs } = convertToApiError(error, logger);
            next(Object.assign(new Error(code), { data: { retryAfterMs } }));
          },
        );
      });
      io.on('connection', (socket) => {
        batchSocketWrites(socket);
        indexSocket(socket);
        void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
        // A revocation between the first check and the join above found no socket to disconnect.
        authenticateSocket(socket).catch(() => socket.conn.close());
        announceReconnectWindow(socket, io.engine.clientsCount);
        const getSession = async (): Promise<Session> => {
          if (socket.data.isStale())
            socket.data = await authenticateSocket(socket, 'authentication');
          return socket.data;
        };
        socket.onAny((name: unknown, ...eventArguments: unknown[]) => {
          const acknowledge = eventArguments.pop();
          if (typeof acknowledge !== 'function') return;
          void dispatchEvent(
            getSession,
            name,
            eventArguments[0],
            consumeRequestQuota,
            admission,
          ).then(acknowledge as (acknowledgement: unknown) => void);
        });
      });
    },

    // Closing the transport, unlike disconnecting the socket, lets clients reconnect by themselves.
    closeConnections() {
      announceReconnectWindow(io.local, io.engine.clientsCount);
      io.engine.close();
    },
  };
}
