import { authRoutes } from '@rackmates/core/models/auth';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createAuthAttemptLimits, type AuthService } from './service';

export function registerAuthRoutes(
  { addRoute }: Router,
  { auth, pool }: Pick<Infrastructure, 'pool'> & { auth: AuthService },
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

  addRoute(authRoutes.changePassword, ({ userId, sessionId, body, request }) =>
    limitPasswordAttempt({ subject: userId, ipAddress: request.ip }, () =>
      auth.changePassword({ userId, sessionId }, body),
    ),
  );

  addRoute(authRoutes.signOut, async ({ body }) => {
    await auth.revokeSession(body.sessionId);
    return {};
  });
}
