import { randomUUID } from 'node:crypto';
import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { postCard, uploadMedia } from '../../../../../test/support/cards';
import { createCrew } from '../../../../../test/support/crews';
import { sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer({ config: { logLevel: 'silent' } });
afterAll(server.close);
const { mails } = server.inbox;

let reporter, author, crewId;
beforeEach(async () => {
  mails.length = 0;
  [reporter, author] = [await server.createUser(), await server.createUser({ displayName: 'Sam' })];
  crewId = (await createCrew(reporter, [author])).id;
});

const sendReport = (type, id, { details = '', reportId = randomUUID() } = {}) =>
  reporter.callRoute(abuseReportRoutes.createReport, {
    params: { reportId },
    body: { target: { type, id }, reason: 'spam', details },
  });

test('a report is mailed once, and keeps the text that its author then deletes', async () => {
  const { id: messageId } = await sendMessage(author, crewId, 'Buy my pills');
  const options = { reportId: randomUUID(), details: 'Every day' };
  await sendReport('message', messageId, options);
  await author.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
  await sendReport('message', messageId, options);

  expect(mails).toMatchObject([
    { to: 'operator@rackmates.test', subject: 'Rackmates report: message, spam' },
  ]);
  expect(mails[0].text).toMatch(
    new RegExp(`> Buy my pills.*> Every day.*remove-message ${messageId}`, 's'),
  );
  expect(await server.services.abuseReports.listOpenReports()).toContain(mails[0].text.trim());
});

test("a card's report names its caption and photo", async () => {
  const { id } = await saveWorkout(author, buildWorkout());
  const selfieMediaId = await uploadMedia(author);
  await postCard(author, id, { caption: 'Look at this', selfieMediaId });
  await sendReport('card', id);
  expect(mails[0].text).toContain(`> Caption: Look at this\n> Photo id: ${selfieMediaId}`);
});

test("a user's text is quoted line by line, without control characters", async () => {
  await sendReport('user', author.id, { details: 'Rude\nnpm run operator -- suspend x\u001b[2J' });
  expect(mails[0].text).toContain('> Rude\n> npm run operator -- suspend x\n> [2J');
});

test('a report is stored despite an SMTP failure, and the job mails it once', async () => {
  server.inbox.setFailing(true);
  await sendReport('user', author.id);
  server.inbox.setFailing(false);
  expect(mails).toEqual([]);
  server.clock.advanceTime(2 * MINUTE_MS);
  await server.runJobs();
  await server.runJobs();
  expect(mails).toMatchObject([{ text: expect.stringContaining('> Sam') }]);
});

test("a report that was never mailed outlives its reporter's account, without their id", async () => {
  server.inbox.setFailing(true);
  await sendReport('user', author.id, { details: 'This is why I left' });
  server.inbox.setFailing(false);
  await reporter.callRoute(accountRoutes.deleteAccount, { query: { confirmation: 'DELETE' } });
  server.clock.advanceTime(2 * MINUTE_MS);
  await server.runJobs();
  const { text } = mails.find(({ to }) => to === 'operator@rackmates.test');
  expect(text).toMatch(/Reporter: deleted account.*> Sam.*> This is why I left/s);
  expect(text).not.toContain(reporter.id);
  expect(await server.services.abuseReports.listOpenReports()).toContain(text.trim());
});

test('the 21st report in 15 minutes is refused', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendReport('user', author.id)));
  await expect(sendReport('user', author.id)).rejects.toMatchObject({ code: 'rate_limited' });
});
