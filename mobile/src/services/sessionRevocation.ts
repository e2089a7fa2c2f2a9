import { authRoutes, getSessionId } from '@rackmates/core/models/auth';
import type { AppServices } from './appServices';

const KEY_PREFIX = 'signedOutSession:';

type Dependencies = Pick<AppServices, 'apiClient' | 'keyValueStorage'>;

/** Stores the session's id, never its token, until the server has confirmed the revocation. */
export function queueSessionRevocation(
  { keyValueStorage }: Dependencies,
  token: string,
): Promise<void> {
  return keyValueStorage.setItem(KEY_PREFIX + getSessionId(token), 'pending');
}

/** A revocation that fails stays queued for the next call. */
export async function flushSessionRevocations({
  apiClient,
  keyValueStorage,
}: Dependencies): Promise<void> {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.allSettled(
    keys.map(async (key) => {
      const sessionId = key.slice(KEY_PREFIX.length);
      await apiClient.request(authRoutes.signOut, { body: { sessionId } });
      await keyValueStorage.removeItem(key);
    }),
  );
}
