import type { ServerEvents } from '@rackmates/core/models/serverEvents';

/** A node then receives 100 connections and bootstraps a second. */
const WINDOW_MS_PER_SOCKET = 10;
/** Fewer clients than this window stands for can all return at once. */
const MIN_WINDOW_MS = 1000;
const MAX_WINDOW_MS = 30_000;

interface Recipients {
  emit: (name: 'reconnect:window', payload: ServerEvents['reconnect:window']) => unknown;
}

/** Sent on connecting, in case the node crashes, and again with the current count at shutdown. */
export function announceReconnectWindow(recipients: Recipients, socketCount: number): void {
  const windowMs = Math.min(socketCount * WINDOW_MS_PER_SOCKET, MAX_WINDOW_MS);
  if (windowMs >= MIN_WINDOW_MS) recipients.emit('reconnect:window', { windowMs });
}
