import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import type { ServerEventName, ServerEvents } from '@rackmates/core/models/serverEvents';
import type { AccountStorage } from '../services/accountStorage';
import { getServices } from '../services/appServices';
import { subscribeToAppState } from '../utils/appState';
import { onBootstrap } from './bootstrapStore';

/** The time from sign-in or start-up to sign-out. Its subscriptions end with it. */
export interface AccountSession {
  userId: string;
  storage: AccountStorage;
  onBootstrap: (listener: (bootstrap: Bootstrap) => void) => void;
  onServerEvent: <Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ) => void;
  onConnectionChange: (listener: (isConnected: boolean) => void) => void;
  onForeground: (listener: () => void) => void;
  onStop: (cleanUp: () => void) => void;
}

export function createAccountSession(
  userId: string,
  storage: AccountStorage,
): { session: AccountSession; stopSession: () => void } {
  const cleanUps: (() => void)[] = [];
  const onStop = (cleanUp: () => void): void => void cleanUps.unshift(cleanUp);
  const { socketClient } = getServices();
  return {
    stopSession: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
    session: {
      userId,
      storage,
      onStop,
      onBootstrap: (listener) => onStop(onBootstrap(listener)),
      onServerEvent: (name, listener) => onStop(socketClient.onServerEvent(name, listener)),
      onConnectionChange: (listener) => onStop(socketClient.onConnectionChange(listener)),
      onForeground: (listener) =>
        onStop(subscribeToAppState((state) => state === 'active' && listener())),
    },
  };
}
