import type { ServerEventName, ServerEvents } from '@rackmates/core/models/serverEvents';
import type { TestUser } from './testUser';

/** Returns the payload of the next such event on the user's socket. */
export function waitForServerEvent<Name extends ServerEventName>(
  { socketClient }: TestUser,
  name: Name,
): Promise<ServerEvents[Name]> {
  return new Promise((resolve) => {
    const unsubscribe = socketClient.onServerEvent(name, (payload) => {
      unsubscribe();
      resolve(payload);
    });
  });
}

/** Connects the user, and returns an array to which the payload of each such event is appended. */
export async function recordServerEvents<Name extends ServerEventName>(
  user: TestUser,
  ...names: Name[]
): Promise<ServerEvents[Name][]> {
  const socketClient = await user.connectSocket();
  const payloads: ServerEvents[Name][] = [];
  for (const name of names) socketClient.onServerEvent(name, (payload) => payloads.push(payload));
  return payloads;
}
