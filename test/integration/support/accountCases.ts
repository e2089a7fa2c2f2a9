import { randomUUID } from 'node:crypto';
import { abuseReportRoutes, type ReportTarget } from '@rackmates/core/models/abuseReports';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { generateEmail, prepareSignUp, requestCode, requestLink } from '../../support/accounts';
import { CREW, defineCase, ALL_ROLES, SIGNED_IN } from './requestCase';
import { PRIVATE_TEXT, type Scenario } from './scenario';

export const CASE_PASSWORD = 'correct horse';

async function createCodeCredentials({ server }: Scenario) {
  const { email } = await server.createUser();
  return { email, code: await requestCode(server, email) };
}

function buildReportInput(type: ReportTarget['type'], id: string, reportId = randomUUID()) {
  return {
    params: { reportId },
    body: { target: { type, id }, reason: 'spam', details: 'Again' },
  } as const;
}

const { createReport } = abuseReportRoutes;

export const ACCOUNT_CASES = [
  defineCase(authRoutes.requestCode, ALL_ROLES, () => ({ body: { email: generateEmail() } })),
  defineCase(authRoutes.verifyCode, ALL_ROLES, async (scenario) => ({
    body: await createCodeCredentials(scenario),
  })),
  defineCase(authRoutes.resetPassword, ALL_ROLES, async (scenario) => ({
    body: { ...(await createCodeCredentials(scenario)), password: CASE_PASSWORD },
  })),
  defineCase(authRoutes.verifyLink, ALL_ROLES, async ({ server }) => {
    const link = await requestLink(server, (await server.createUser()).email);
    return { body: { ...link, password: CASE_PASSWORD, deviceName: 'iPhone' } };
  }),
  defineCase(authRoutes.signUp, ALL_ROLES, async ({ server }) => ({
    body: { ...(await prepareSignUp(server, generateEmail())), password: CASE_PASSWORD },
  })),
  defineCase(authRoutes.signIn, ALL_ROLES, async ({ server }) => {
    const { email } = await server.createUser({ password: CASE_PASSWORD });
    return { body: { email, password: CASE_PASSWORD } };
  }),
  defineCase(authRoutes.signOut, ALL_ROLES, () => ({ body: { sessionId: randomUUID() } })),
  defineCase(authRoutes.changePassword, SIGNED_IN, async ({ server }, actor) => ({
    body: {
      password: CASE_PASSWORD,
      currentPassword: CASE_PASSWORD,
      code: await requestCode(server, actor.email),
    },
  })),
  defineCase(authRoutes.changeEmail, SIGNED_IN, async ({ server }, actor) => {
    const email = generateEmail();
    const { user } = await actor.callRoute(accountRoutes.getAccount);
    const [code, currentCode] = await Promise.all(
      [email, user.email].map((address) => requestCode(server, address)),
    );
    return { body: { email, code, currentCode } };
  }),
  defineCase(authRoutes.listDevices, SIGNED_IN),
  defineCase(authRoutes.signOutDevice, SIGNED_IN, async ({ server, users }) => {
    const { auth, database } = server.services;
    await auth.createSession(database, users.author.id, PRIVATE_TEXT);
    const { devices } = await users.author.callRoute(authRoutes.listDevices);
    return { params: { deviceId: devices.find(({ name }) => name === PRIVATE_TEXT)!.id } };
  }),

  defineCase(bootstrapRoutes.getBootstrap, SIGNED_IN),
  defineCase(accountRoutes.getAccount, SIGNED_IN),
  defineCase(accountRoutes.updateProfile, SIGNED_IN, () => ({
    body: {
      displayName: 'Sam',
      unit: 'lb',
      bodyweightKg: 70,
      restDefaultSec: 60,
      timeZone: 'Asia/Tokyo',
      healthSync: true,
      rankStandard: 'womens',
      rankStandardChosenAt: Date.parse('2027-01-06'),
    },
  })),
  defineCase(accountRoutes.deleteAccount, SIGNED_IN, () => ({ query: { confirmation: 'DELETE' } })),
  defineCase(accountRoutes.blockUser, CREW, ({ users }, actor) => ({
    params: { userId: actor === users.author ? users.member.id : users.author.id },
  })),
  defineCase(accountRoutes.unblockUser, SIGNED_IN, ({ users }) => ({
    params: { userId: users.author.id },
  })),

  defineCase(
    createReport,
    CREW,
    ({ users }, actor) =>
      buildReportInput('user', actor === users.author ? users.member.id : users.author.id),
    { variant: 'a user' },
  ),
  defineCase(createReport, ['member', 'owner'], ({ card }) => buildReportInput('card', card.id), {
    variant: 'a card',
  }),
  defineCase(
    createReport,
    ['member'],
    ({ directMessage }) => buildReportInput('message', directMessage.id),
    { variant: 'a direct message' },
  ),
  defineCase(
    createReport,
    ['member'],
    async ({ crewMessage, users }) => {
      const input = buildReportInput('message', crewMessage.id, crewMessage.id);
      await users.member.callRoute(createReport, input);
      return input;
    },
    { variant: "another user's report id" },
  ),
];
