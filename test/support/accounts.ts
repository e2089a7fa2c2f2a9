import { randomUUID } from 'node:crypto';
import {
  accountRoutes,
  DELETE_CONFIRMATION,
  type ProfileChanges,
} from '@rackmates/core/models/accounts';
import { authRoutes, type LinkCredentials, type SignUp } from '@rackmates/core/models/auth';
import { bootstrapRoutes, type Bootstrap } from '@rackmates/core/models/bootstrap';
import type { AccountBootstrap, User } from '@rackmates/core/models/users';
import type { ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createServerConnection } from '@rackmates/mobile/src/services/serverConnection';
import type { DevServer } from '../../dev/server/devServer';
import { connectTestUser, type TestUser } from './testUser';

type MailingServer = Pick<DevServer, 'url' | 'inbox'>;

export const generateEmail = (): string => `${randomUUID()}@rackmates.test`;

export const getWrongCode = (code: string): string => (code === '000000' ? '000001' : '000000');

export function createAnonymousClient(serverUrl: string): ApiClient {
  return createServerConnection(serverUrl).apiClient;
}

/** Requests a code and returns it from the inbox. */
export async function requestCode({ url, inbox }: MailingServer, email: string): Promise<string> {
  await createAnonymousClient(url).callRoute(authRoutes.requestCode, { body: { email } });
  return inbox.findLatestCode(email)!;
}

export function findLinkCredentials({ inbox }: MailingServer, email: string): LinkCredentials {
  return Object.fromEntries(new URL(inbox.findLatestLink(email)!).searchParams) as LinkCredentials;
}

export async function requestLink(server: MailingServer, email: string): Promise<LinkCredentials> {
  await requestCode(server, email);
  return findLinkCredentials(server, email);
}

/** Returns the error code, or else the response's `status`, or else "success". */
export function getOutcome(response: Promise<object>): Promise<string> {
  return response.then(
    ({ status = 'success' }: { status?: string }) => status,
    ({ code }: { code: string }) => code,
  );
}

async function verifyEmail(server: MailingServer, email: string) {
  const body = { email, code: await requestCode(server, email) };
  return createAnonymousClient(server.url).callRoute(authRoutes.verifyCode, { body });
}

/** Verifies an address without an account, and returns a valid sign-up for it. */
export async function prepareSignUp(server: MailingServer, email: string): Promise<SignUp> {
  const result = await verifyEmail(server, email);
  if (result.status !== 'noAccount') throw new Error(`${email} already has an account`);
  return {
    email,
    signUpToken: result.signUpToken,
    displayName: 'Alex',
    unit: 'kg',
    bodyweightKg: 80,
    timeZone: 'UTC',
    password: null,
    hasAcceptedTerms: true,
  };
}

export async function signUp(server: MailingServer, email: string): Promise<TestUser> {
  const body = await prepareSignUp(server, email);
  const { user, token } = await createAnonymousClient(server.url).callRoute(authRoutes.signUp, {
    body,
  });
  return connectTestUser(server.url, user, token);
}

/** Returns a client with a new session. The caller disconnects its socket. */
export async function signInWithCode(server: MailingServer, email: string): Promise<TestUser> {
  const result = await verifyEmail(server, email);
  if (result.status !== 'signedIn') throw new Error(`${email} has no account`);
  return connectTestUser(server.url, result.user, result.token);
}

export function getBootstrap(user: TestUser): Promise<Bootstrap> {
  return user.callRoute(bootstrapRoutes.getBootstrap);
}

export function updateProfile(user: TestUser, changes: ProfileChanges): Promise<User> {
  return user.callRoute(accountRoutes.updateProfile, { body: changes });
}

export function blockUser(user: TestUser, blockedId: string): Promise<AccountBootstrap> {
  return user.callRoute(accountRoutes.blockUser, { params: { userId: blockedId } });
}

export async function deleteAccount(user: TestUser): Promise<void> {
  await user.callRoute(accountRoutes.deleteAccount, {
    query: { confirmation: DELETE_CONFIRMATION },
  });
}
