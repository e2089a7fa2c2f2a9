import { savePlannedWorkout } from '../support/plannedWorkouts';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { crewRoutes } from '@rackmates/core/models/crews';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { sendContent, sendMessage } from '../support/messages';
import { startTestServer } from '../support/testServer';
import { saveWorkout } from '../support/workouts';
import { sendRawRequest } from './support/rawRequests';

const SLUR_TEXT = 'you r3tard';
const ZERO_WIDTH_TEXT = '\u200B\u2060\u3164';

const server = await startTestServer();
afterAll(server.close);
const user = await server.createUser();
const { id: crewId } = await createCrew(user, []);

const WRITES: Record<string, (text: string) => Promise<unknown>> = {
  'display name': (displayName) =>
    user.callRoute(accountRoutes.updateProfile, { body: { displayName } }),
  'new crew name': (name) =>
    user.callRoute(crewRoutes.createCrew, {
      params: { crewId: randomUUID() },
      body: { name, weeklyGoal: 3 },
    }),
  'changed crew name': (name) =>
    user.callRoute(crewRoutes.updateCrew, { params: { crewId }, body: { name } }),
  message: (body) => sendMessage(user, crewId, body),
  "planned workout's location": (location) =>
    savePlannedWorkout(user, { threadId: crewId, location }),
  'photo caption': async (body) =>
    sendContent(user, crewId, { body, mediaIds: [await uploadMedia(user)] }),
  'message edit': async (body) =>
    user.callRoute(messageRoutes.editMessage, {
      params: { messageId: (await sendMessage(user, crewId, 'Hi')).id },
      body: { body, editedAt: server.clock.now() },
    }),
};

test.each(Object.entries(WRITES))(
  'a %s may swear, but is refused with a slur or without a visible character',
  async (_, writeText) => {
    await expect(writeText(SLUR_TEXT)).rejects.toMatchObject({ code: 'offensive_text' });
    await expect(writeText(ZERO_WIDTH_TEXT)).rejects.toMatchObject({ code: 'invalid_input' });
    expect(JSON.stringify(await writeText('Fucking snatch & jerk'))).toContain('snatch & jerk');
  },
);

test('a slur is refused as the display name of a new account', async () => {
  const body = { ...user, displayName: SLUR_TEXT, signUpToken: 'token', password: null };
  await expect(
    user.callRoute(authRoutes.signUp, { body: { ...body, hasAcceptedTerms: true } }),
  ).rejects.toMatchObject({ code: 'offensive_text' });
});

test('a refusal has a code that a client of version 1.0.0 knows, and so does not retry', async () => {
  const body = { displayName: SLUR_TEXT };
  const { text } = await sendRawRequest(server.url, user.token, accountRoutes.updateProfile, {
    body,
  });
  expect(JSON.parse(text)).toMatchObject({ code: 'invalid_input', reason: 'offensive_text' });
});

test('a caption is filtered, and the workout is not', async () => {
  const { id, note } = await saveWorkout(user, buildWorkout({ note: SLUR_TEXT }));
  expect(note).toBe(SLUR_TEXT);
  await expect(postCard(user, id, { caption: SLUR_TEXT })).rejects.toMatchObject({
    code: 'offensive_text',
  });
});

test.each([SLUR_TEXT, ZERO_WIDTH_TEXT])(
  'the stored name %j stays readable',
  async (displayName) => {
    const { account } = await getBootstrap(await server.createUser({ displayName }));
    expect(account.user.displayName).toBe(displayName);
  },
);
