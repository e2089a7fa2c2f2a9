import type { SessionErrorCode } from '@rackmates/core/models/errors';
import { createEmitter, type Subscribe } from '../utils/emitter';

/** The session token in memory, shared by the REST and socket clients. */
export interface Credentials {
  getToken: () => string | null;
  setToken: (token: string | null) => void;
  /** Ignored unless `token` is still the current one, since a response can outlive its session. */
  reportRejectedToken: (token: string | null, errorCode: SessionErrorCode) => void;
  onTokenRejected: Subscribe<SessionErrorCode>;
  /** Empty while it is unknown. */
  getDatabaseEpoch: () => string;
  setDatabaseEpoch: (epoch: string) => void;
  /** For `database_restored`. Ignored unless `epoch` is still the current one. */
  reportRejectedEpoch: (epoch: string) => void;
  onEpochRejected: Subscribe<void>;
}

export function createCredentials(initialToken: string | null = null): Credentials {
  let currentToken = initialToken;
  const rejections = createEmitter<SessionErrorCode>();
  let databaseEpoch = '';
  const epochRejections = createEmitter();
  return {
    getDatabaseEpoch: () => databaseEpoch,
    setDatabaseEpoch(epoch) {
      databaseEpoch = epoch;
    },
    reportRejectedEpoch(epoch) {
      if (epoch && epoch === databaseEpoch) epochRejections.emit();
    },
    onEpochRejected: epochRejections.subscribe,
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    reportRejectedToken(token, errorCode) {
      if (token !== null && token === currentToken) rejections.emit(errorCode);
    },
    onTokenRejected: rejections.subscribe,
  };
}
