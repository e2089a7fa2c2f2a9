import { randomUUID } from 'node:crypto';
import {
  buildSessionToken,
  SESSION_IDLE_LIMIT_DAYS,
  type SignedInDevice,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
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

/** `lastUsedAt` is written at most this often, which keeps a write off the path of each request. */
const USE_RECORD_INTERVAL_MS = HOUR_MS;

/** Revoking a session also closes its sockets. */
export interface Sessions {
  authenticateToken: AuthenticateToken;
  /** Returns the new session's token, which is stored only as a hash. */
  createSession: (database: Database, userId: string, deviceName?: string) => Promise<string>;
  listDevices: (userId: string, currentSessionId: string) => Promise<SignedInDevice[]>;
  revokeDevice: (userId: string, deviceId: string) => Promise<void>;
  deleteExpiredSessions: () => Promise<void>;
  revokeSession: (sessionId: string) => Promise<void>;
  revokeUserSessions: (
    transaction: Transaction,
    userId: string,
    keptSessionId: string | null,
  ) => Promise<void>;
  /** Closes the sockets, and keeps the sessions without their user and device names. */
  anonymizeUserSessions: (transaction: Transaction, userId: string) => Promise<void>;
}

export type SessionDependencies = Pick<Infrastructure, 'clock' | 'database' | 'realtime'>;

export function createSessions({ clock, database, realtime }: SessionDependencies): Sessions {
  const getIdleCutoff = (): Date => new Date(clock.now() - SESSION_IDLE_LIMIT_DAYS * DAY_MS);

  return {
    async authenticateToken(token) {
      const session = token && (await repository.findSession(database, hashSecret(token)));
      if (!session) throw new ApiError('unauthorized', 'The session token is missing or revoked');
      if (session.userId === null) throw createAccountDeletedError();
      if (session.lastUsedAt <= getIdleCutoff()) {
        throw new ApiError(
          'unauthorized',
          `The session expired after ${SESSION_IDLE_LIMIT_DAYS} days without use`,
        );
      }
      const now = clock.now();
      if (now - session.lastUsedAt.getTime() >= USE_RECORD_INTERVAL_MS) {
        await repository.recordSessionUse(database, session.id, new Date(now));
      }
      const isStale = (): boolean => clock.now() - now >= USE_RECORD_INTERVAL_MS;
      return { sessionId: session.id, userId: session.userId, isStale };
    },

    async createSession(database, userId, deviceName) {
      const now = new Date(clock.now());
      const id = randomUUID();
      const token = buildSessionToken(id, generateSecret());
      await repository.insertSession(database, {
        id,
        userId,
        tokenHash: hashSecret(token),
        deviceName,
        createdAt: now,
        lastUsedAt: now,
      });
      return token;
    },

    async revokeSession(sessionId) {
      realtime.disconnectSessions(await repository.deleteSession(database, { id: sessionId }));
    },

    listDevices: (userId, sessionId) =>
      repository.listDevices(database, { userId, sessionId }, getIdleCutoff()),

    async revokeDevice(userId, deviceId) {
      realtime.disconnectSessions(await repository.deleteSession(database, { userId, deviceId }));
    },

    async deleteExpiredSessions() {
      realtime.disconnectSessions(await repository.deleteIdleSessions(database, getIdleCutoff()));
    },

    async revokeUserSessions(transaction, userId, keptSessionId) {
      const sessionIds = await repository.deleteUserSessions(
        transaction.database,
        userId,
        keptSessionId,
      );
      transaction.runAfterCommit(() => realtime.disconnectSessions(sessionIds));
    },

    async anonymizeUserSessions(transaction, userId) {
      const sessionIds = await repository.anonymizeUserSessions(transaction.database, userId);
      transaction.runAfterCommit(() => realtime.disconnectSessions(sessionIds));
    },
  };
}
