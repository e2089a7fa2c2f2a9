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

/** Rejects when a revocation fails, which then stays queued. */
export async function flushSessionRevocations({
  apiClient,
  keyValueStorage,
}: Dependencies): Promise<void> {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(
    keys.map(async (key) => {
      const sessionId = key.slice(KEY_PREFIX.length);
      await apiClient.callRoute(authRoutes.signOut, { body: { sessionId } });
      await keyValueStorage.removeItem(key);
    }),
  );
}
