import { randomBytes } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { ApiError } from '@rackmates/core/models/errors';
import type { User } from '@rackmates/core/models/users';
import type { Database } from '../../infrastructure/database/database';
import { hashSecret } from '../../infrastructure/hash';
import type { AuthenticateToken } from '../../infrastructure/http/session';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { NewUser, UsersService } from '../users/service';
import * as sessionRepository from './sessionRepository';

const TOKEN_BYTE_COUNT = 32;

export interface AuthService {
  authenticateToken: AuthenticateToken;
  /** Creates an account for an address that the caller has verified. */
  createAccount: (database: Database, user: NewUser, password: string | null) => Promise<User>;
  /** Returns the new session's token, which is stored only as a hash. */
  createSession: (database: Database, userId: string) => Promise<string>;
  deleteExpiredCodes: () => Promise<void>;
}

interface AuthDependencies extends Pick<Infrastructure, 'clock' | 'database'> {
  users: UsersService;
}

export function createAuthService({ clock, database: pool, users }: AuthDependencies): AuthService {
  return {
    // PLACEHOLDER(accounts)
    deleteExpiredCodes: () => Promise.resolve(),

    async authenticateToken(token) {
      const session = token && (await sessionRepository.findSession(pool, hashSecret(token)));
      if (!session) throw new ApiError('unauthorized', 'The session token is missing or revoked');
      return session;
    },

    async createAccount(database, user, password) {
      return users.createUser(database, user, password && (await hashPassword(password)));
    },

    async createSession(database, userId) {
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      await sessionRepository.insertSession(database, {
        userId,
        tokenHash: hashSecret(token),
        createdAt: new Date(clock.now()),
      });
      return token;
    },
  };
}
