import { userSchema, type User } from '@rackmates/core/models/users';
import {
  closeStorage,
  removeAllData,
  removeSyncedData,
  resetSyncedData,
  type LocalAccount,
} from '../../services/accountCleanup';
import { openAccountStorage, type AccountStorage } from '../../services/accountStorage';
import { getServices } from '../../services/appServices';
import { requeueProfile } from '../../services/outbox/recovery';
import { migrateStorageKeys } from '../../services/storageKeyMigrations';
import { setSession } from '../../stores/account/accountSession';
import { resetAccountStores } from '../../stores/account/accountStore';
import {
  applyUser,
  getCurrentUser,
  useAuthStore,
  type CloseReason,
} from '../../stores/account/authStore';
import { createAccountSession } from '../../stores/account/createAccountSession';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { listImportFileNames } from '../import/importUpload';
import { startFeatures } from './startFeatures';

const SIGNED_IN_USER_ID_KEY = 'signedInUserId';
const USER_KEY = 'user';

let latestAccount: LocalAccount | null = null;
let stopOpenSession: (() => void) | null = null;

function openStorage(userId: string): Promise<AccountStorage> {
  const { keyValueStorage, buildId } = getServices();
  return openAccountStorage(keyValueStorage, userId, { buildId });
}

function startAccount(user: User, storage: AccountStorage): void {
  migrateStorageKeys(storage);
  useAuthStore.setState({ user });
  resetAccountStores(storage);
  const session = createAccountSession(user.id, storage);
  setSession(session);
  stopOpenSession = session.stopSession;
  session.onStop(
    getServices().credentials.onTokenRejected(
      (errorCode) =>
        void endAccountSession(
          errorCode === 'account_deleted' ? 'accountDeleted' : 'sessionExpired',
        ),
    ),
  );
  session.onStop(
    useAuthStore.subscribe((state, previous) => {
      if (state.user !== previous.user) void storage.writeValue(USER_KEY, state.user);
    }),
  );
  session.onStop(getServices().credentials.onEpochRejected(() => restartAfterRestore(storage)));
  session.onBootstrap(({ account }) => applyUser(account.user));
  startFeatures(session);
  const { fileStore, keyValueStorage } = getServices();
  latestAccount = {
    userId: user.id,
    storage,
    outbox: session.outbox,
    replica: session.history.replica,
    fileStore,
    keyValueStorage,
  };
  useAuthStore.setState({ status: 'signedIn', closeReason: null });
}

/** No revision from before the server's restore is valid any more, so nothing in memory is kept. */
function restartAfterRestore(storage: AccountStorage): void {
  stopOpenSession?.();
  resetSyncedData(storage);
  requeueProfile(storage, getCurrentUser());
  const user = { ...getCurrentUser(), revision: 0 };
  void storage.writeValue(USER_KEY, user);
  startAccount(user, storage);
  useAuthStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}

/**
 * Signs in from device storage alone, so that the app starts without a network. Concurrent calls, from
 * the app and the background task, open one session.
 */
export const restoreAccount = coalesceRuns(async () => {
  // Android recreates the activity, and iOS the scene, in the same JavaScript runtime.
  if (stopOpenSession) return;
  const { credentials, keyValueStorage, tokenStore } = getServices();
  // The keychain outlives a reinstall, so a token counts only together with the stored user.
  const userId = await keyValueStorage.getItem(SIGNED_IN_USER_ID_KEY);
  const token = userId && (await tokenStore.readToken());
  const storage = userId && token ? await openStorage(userId) : null;
  const user = storage?.readValue(USER_KEY, () => userSchema);
  if (!storage || !user) return useAuthStore.setState({ status: 'signedOut' });
  credentials.setToken(token);
  startAccount(user, storage);
});

/** Completes a sign-in with the server's response. */
export async function startAccountSession({
  token,
  user,
}: {
  token: string;
  user: User;
}): Promise<void> {
  const { credentials, keyValueStorage, tokenStore } = getServices();
  const storage = await openStorage(user.id);
  const previousUser = storage.readValue(USER_KEY, () => userSchema);
  // Only a restore lowers a revision, and it can end the session before the app has noticed it.
  if (previousUser && previousUser.revision > user.revision) requeueProfile(storage, previousUser);
  await storage.writeValue(USER_KEY, user);
  // An interruption must never pair one user's token with another user's data.
  await keyValueStorage.removeItem(SIGNED_IN_USER_ID_KEY);
  await tokenStore.writeToken(token);
  await keyValueStorage.setItem(SIGNED_IN_USER_ID_KEY, user.id);
  credentials.setToken(token);
  startAccount(user, storage);
}

async function endSession(closeReason: CloseReason): Promise<void> {
  const { credentials, keyValueStorage, tokenStore } = getServices();
  stopOpenSession?.();
  stopOpenSession = null;
  credentials.setToken(null);
  useAuthStore.setState({ status: 'signedOut', closeReason });
  resetAccountStores(null);
  await keyValueStorage.removeItem(SIGNED_IN_USER_ID_KEY);
  // A token without the stored user is never read, so a keychain fault must not prevent the erasure.
  tokenStore.deleteToken().catch(console.warn);
}

/** Ends the session on this device and resets all per-account state. */
export async function endAccountSession(reason: CloseReason): Promise<void> {
  const account = latestAccount;
  // A deletion also erases what an earlier close kept.
  if (!account || (!stopOpenSession && reason !== 'accountDeleted')) return;
  const draftFileNames = listImportFileNames();
  await endSession(reason);
  if (reason === 'accountDeleted') return removeAllData(account);
  // The user did not choose to leave, so everything waits for their next sign-in.
  if (reason === 'sessionExpired') return closeStorage(account);
  await removeSyncedData(account, draftFileNames);
}
