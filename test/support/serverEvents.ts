import type { ServerEventName, ServerEvents } from '@rackmates/core/models/serverEvents';
import type { TestUser } from './testUser';

/** Resolves the payload of the next such event on the user's socket. */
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
