import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

/** Above the time that a handshake can wait for admission. */
export const HANDSHAKE_TIMEOUT_MS = 15_000;
const MAX_HANDSHAKE_BYTES = 32_768;
const MAX_PENDING_CONNECTIONS = 1000;

/**
 * Bounds the number of connections that have not authenticated, and the bytes that each may send.
 * Past `maxCount` the oldest is closed, so that idle connections cannot keep a new client out.
 */
export function limitPendingConnections(io: Server, maxCount = MAX_PENDING_CONNECTIONS): void {
  const closersByConnection = new Map<Connection, () => void>();

  io.engine.on('connection', (connection: Connection) => {
    const { socket } = connection.request;
    function closeConnection(): void {
      closersByConnection.delete(connection);
      socket.destroy();
    }
    if (closersByConnection.size >= maxCount) closersByConnection.values().next().value?.();
    closersByConnection.set(connection, closeConnection);
    connection.once('close', () => closersByConnection.delete(connection));
    socket.on('data', () => {
      if (socket.bytesRead > MAX_HANDSHAKE_BYTES) closersByConnection.get(connection)?.();
    });
  });

  io.on('connection', (socket) => {
    closersByConnection.delete(socket.conn);
    // A connection that outlived its socket would count against no limit.
    socket.once('disconnect', () => socket.conn.close());
  });
}
