import { randomUUID } from 'node:crypto';
import { buildSessionToken } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import { hashSecret } from '../../infrastructure/hash';
import {
  createAccountDeletedError,
  type AuthenticateToken,
} from '../../infrastructure/http/session';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { generateSecret } from './secrets';
import * as repository from './sessionRepository';

/** Revoking a session also closes its sockets. */
export interface Sessions {
  authenticateToken: AuthenticateToken;
  /** Returns the new session's token, which is stored only as a hash. */
  createSession: (database: Database, userId: string) => Promise<string>;
  revokeSession: (sessionId: string) => Promise<void>;
  revokeUserSessions: (
    transaction: Transaction,
    userId: string,
    keptSessionId: string | null,
  ) => Promise<void>;
  /** Closes the sockets and keeps the sessions. */
  disconnectUser: (transaction: Transaction, userId: string) => Promise<void>;
}

export type SessionDependencies = Pick<Infrastructure, 'clock' | 'database' | 'realtime'>;

export function createSessions({ clock, database, realtime }: SessionDependencies): Sessions {
  return {
    async authenticateToken(token) {
      const session = token && (await repository.findSession(database, hashSecret(token)));
      if (!session) throw new ApiError('unauthorized', 'The session token is missing or revoked');
      if (session.userId === null) throw createAccountDeletedError();
      return { sessionId: session.id, userId: session.userId };
    },

    async createSession(database, userId) {
      const id = randomUUID();
      const token = buildSessionToken(id, generateSecret());
      await repository.insertSession(database, {
        id,
        userId,
        tokenHash: hashSecret(token),
        createdAt: new Date(clock.now()),
      });
      return token;
    },

    async revokeSession(sessionId) {
      if (await repository.deleteSession(database, sessionId)) {
        realtime.disconnectSessions([sessionId]);
      }
    },

    async revokeUserSessions(transaction, userId, keptSessionId) {
      const sessionIds = await repository.deleteUserSessions(
        transaction.database,
        userId,
        keptSessionId,
      );
      transaction.runAfterCommit(() => realtime.disconnectSessions(sessionIds));
    },

    async disconnectUser(transaction, userId) {
      const sessionIds = await repository.detachUserSessions(transaction.database, userId);
      transaction.runAfterCommit(() => realtime.disconnectSessions(sessionIds));
    },
  };
}
