import { authRoutes } from '@rackmates/core/models/auth';
import type { User } from '@rackmates/core/models/users';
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
  const { limitCodeAttempt, limitPasswordAttempt } = createAuthAttemptLimits(pool);

  addRoute(authRoutes.requestCode, async ({ body: { email }, request }) => {
    await auth.requestCode(email, request.ip);
    return {};
  });

  for (const route of [authRoutes.verifyCode, authRoutes.resetPassword]) {
    addRoute(route, ({ body, request }) =>
      limitCodeAttempt(request.ip, () => auth.signInWithEmail(body)),
    );
  }

  addRoute(authRoutes.verifyLink, ({ body }) => auth.signInWithEmail(body));

  addRoute(authRoutes.signUp, ({ body }) => auth.signUp(body));

  addRoute(authRoutes.signIn, ({ body, request }) =>
    limitPasswordAttempt({ subject: body.email, ipAddress: request.ip }, () =>
      auth.signInWithPassword(body),
    ),
  );

  addRoute(authRoutes.changePassword, async ({ userId, sessionId, body, request }) => {
    const user = await users.getUser(database, userId);
    const changePassword = (): Promise<User> => auth.changePassword(user, sessionId, body);
    if (body.linkToken) return changePassword();
    return body.code
      ? limitCodeAttempt(request.ip, changePassword)
      : limitPasswordAttempt({ subject: user.email, ipAddress: request.ip }, changePassword);
  });

  // The subject is userId, so that an attack on an address cannot keep its owner from leaving it.
  addRoute(authRoutes.changeEmail, ({ userId, body, request }) =>
    limitPasswordAttempt({ subject: userId, ipAddress: request.ip }, () =>
      limitCodeAttempt(request.ip, () => auth.changeEmail(userId, body)),
    ),
  );

  addRoute(authRoutes.listDevices, async ({ userId, sessionId }) => ({
    devices: await auth.listDevices(userId, sessionId),
  }));

  addRoute(authRoutes.signOutDevice, async ({ userId, params }) => {
    await auth.revokeDevice(userId, params.deviceId);
    return {};
  });

  addRoute(authRoutes.signOut, async ({ body }) => {
    await auth.revokeSession(body.sessionId);
    return {};
  });
}
