import { z } from 'zod';
import { newDisplayNameSchema } from './accounts';
import { defineRoute, emptyResponseSchema } from './api';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { userSchema } from './users';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_LIMIT_DAYS = 180;
/** A password authorizes a change of address only from this age. */
export const MIN_PASSWORD_AGE_DAYS = 7;
export const MAX_DEVICE_NAME_LENGTH = 60;

/** RFC 5321. */
const MAX_EMAIL_LENGTH = 254;
const TOKEN_SEPARATOR = '.';

export const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { error: `must have at most ${MAX_EMAIL_LENGTH} characters`, abort: true })
  .regex(z.regexes.email, 'must be an e-mail address')
  .toLowerCase();

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `must be ${EMAIL_CODE_LENGTH} digits`);

export const passwordSchema = createTextSchema(
  MIN_PASSWORD_LENGTH,
  MAX_PASSWORD_LENGTH,
  z.string(),
);

/** A password that is too short to be anyone's is a wrong password, not invalid input. */
export const passwordAttemptSchema = createTextSchema(1, MAX_PASSWORD_LENGTH, z.string());

export const codeCredentialsSchema = z.object({ email: emailSchema, code: emailCodeSchema });
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;

const TOKEN_PATTERN = /^[\w-]{1,64}$/;
const linkTokenSchema = z.string().regex(TOKEN_PATTERN, 'must be the token of a sign-in link');

export const linkCredentialsSchema = z.object({ email: emailSchema, linkToken: linkTokenSchema });
export type LinkCredentials = z.infer<typeof linkCredentialsSchema>;

/** Either one proves control of the address. */
export type EmailCredentials = CodeCredentials | LinkCredentials;

/** Part of each request that can start a session. */
const deviceShape = { deviceName: createTextSchema(1, MAX_DEVICE_NAME_LENGTH).optional() };

export const passwordCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordAttemptSchema,
});
export type PasswordCredentials = z.infer<typeof passwordCredentialsSchema>;

const signUpSchema = userSchema.pick({ unit: true, bodyweightKg: true, timeZone: true }).extend({
  displayName: newDisplayNameSchema,
  email: emailSchema,
  signUpToken: z.string().regex(TOKEN_PATTERN, 'must be a token from verify-code'),
  password: passwordSchema.nullable(),
  hasAcceptedTerms: z.literal(true),
  ...deviceShape,
});
export type SignUp = z.infer<typeof signUpSchema>;

/** An account that has a password needs `currentPassword`, or else a mailed `code` or `linkToken`. */
const passwordChangeSchema = z.object({
  password: passwordSchema,
  currentPassword: passwordAttemptSchema.optional(),
  code: emailCodeSchema.optional(),
  linkToken: linkTokenSchema.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `email` and `code` are those of the new address. */
const emailChangeSchema = z.union(
  [
    codeCredentialsSchema.extend({ currentCode: emailCodeSchema }),
    codeCredentialsSchema.extend({ currentPassword: passwordAttemptSchema }),
  ],
  { error: 'must have a valid email and code, and either currentCode or currentPassword' },
);
export type EmailChange = z.infer<typeof emailChangeSchema>;

const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  signedInAt: timestampSchema,
  /** Accurate to an hour. */
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

const signedInSchema = z.object({
  status: z.literal('signedIn'),
  token: z.string(),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

const verificationResultSchema = z.discriminatedUnion('status', [
  signedInSchema,
  z.object({ status: z.literal('noAccount'), signUpToken: z.string() }),
]);
export type VerificationResult = z.infer<typeof verificationResultSchema>;

export function buildSessionToken(sessionId: string, secret: string): string {
  return `${sessionId}${TOKEN_SEPARATOR}${secret}`;
}

/** The id is unguessable and permits only revocation, so a device may keep it after an offline sign-out. */
export function getSessionId(token: string): string {
  return token.slice(0, token.indexOf(TOKEN_SEPARATOR));
}

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/v1/auth/request-code',
    summary: 'E-mail a one-time code and link, whether or not the address has an account',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/v1/auth/verify-code',
    summary: 'Sign in with a code, or get a sign-up token for an address without an account',
    isPublic: true,
    body: codeCredentialsSchema.extend(deviceShape),
    response: verificationResultSchema,
  }),
  verifyLink: defineRoute({
    method: 'POST',
    path: '/v1/auth/verify-link',
    summary:
      'As verify-code with the query of a mailed link, or as reset-password given a password',
    isPublic: true,
    body: linkCredentialsSchema.extend({ password: passwordSchema.optional(), ...deviceShape }),
    response: verificationResultSchema,
  }),
  signUp: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Create the account of a verified address',
    isPublic: true,
    body: signUpSchema,
    response: signedInSchema,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Sign in with a password',
    isPublic: true,
    body: passwordCredentialsSchema.extend(deviceShape),
    response: signedInSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/v1/auth/reset-password',
    summary: 'As verify-code, and replace the password and revoke every other session',
    isPublic: true,
    body: codeCredentialsSchema.extend({ password: passwordSchema, ...deviceShape }),
    response: verificationResultSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/v1/auth/password',
    summary: 'Set or change the password, and revoke every other session',
    body: passwordChangeSchema,
    response: userSchema,
  }),
  changeEmail: defineRoute({
    method: 'PUT',
    path: '/v1/auth/email',
    summary: 'Change the e-mail address, and notify the previous one',
    body: emailChangeSchema,
    response: userSchema,
  }),
  listDevices: defineRoute({
    method: 'GET',
    path: '/v1/auth/devices',
    summary: 'List the signed-in devices: the current one, then by last use',
    response: z.object({ devices: z.array(signedInDeviceSchema) }),
  }),
  signOutDevice: defineRoute({
    method: 'DELETE',
    path: '/v1/auth/devices/:deviceId',
    summary: "Revoke the session of one of the user's devices, if it still has one",
    params: z.object({ deviceId: idSchema }),
    response: emptyResponseSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'Revoke a session by its id, which is the part of its token before the dot',
    isPublic: true,
    body: z.object({ sessionId: idSchema }),
    response: emptyResponseSchema,
  }),
};
