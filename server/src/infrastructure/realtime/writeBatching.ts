import type { Socket } from 'socket.io';

/** Sends the packets of one event loop turn in one system call, which is most of an event's cost. */
export function batchSocketWrites({ conn, request: { socket } }: Socket): void {
  conn.on('packetCreate', () => {
    if (socket.writableCorked > 0) return;
    socket.cork();
    setImmediate(() => socket.uncork());
  });
}
