import { authRoutes } from '@rackmates/core/models/auth';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { UsersService } from '../users/service';
import { createAuthAttemptLimits, type AuthService } from './service';

interface AuthRouteDependencies extends Pick<Infrastructure, 'database' | 'pool'> {
  auth: AuthService;
  users: UsersService;
}

export function registerAuthRoutes(
  { addRoute }: Router,
  { auth, database, pool, users }: AuthRouteDependencies,
): void {
  const { limitCodeRequest, limitCodeAttempt, limitPasswordAttempt } =
    createAuthAttemptLimits(pool);

  addRoute(authRoutes.requestCode, async ({ body: { email }, request }) => {
    await limitCodeRequest({ subject: email, ipAddress: request.ip }, () => auth.sendCode(email));
    return {};
  });

  addRoute(authRoutes.verifyCode, ({ body, request }) =>
    limitCodeAttempt({ subject: body.email, ipAddress: request.ip }, () =>
      auth.signInWithCode(body),
    ),
  );

  addRoute(authRoutes.resetPassword, ({ body, request }) =>
    limitCodeAttempt({ subject: body.email, ipAddress: request.ip }, () =>
      auth.signInWithCode(body, body.password),
    ),
  );

  addRoute(authRoutes.signUp, ({ body }) => auth.signUp(body));

  addRoute(authRoutes.signIn, ({ body, request }) =>
    limitPasswordAttempt({ subject: body.email, ipAddress: request.ip }, () =>
      auth.signInWithPassword(body),
    ),
  );

  addRoute(authRoutes.changePassword, async ({ userId, sessionId, body, request }) => {
    const user = await users.getUser(database, userId);
    const limitAttempt = body.code === undefined ? limitPasswordAttempt : limitCodeAttempt;
    return limitAttempt({ subject: user.email, ipAddress: request.ip }, () =>
      auth.changePassword(user, sessionId, body),
    );
  });

  addRoute(authRoutes.signOut, async ({ body }) => {
    await auth.revokeSession(body.sessionId);
    return {};
  });
}
