import { randomUUID } from 'node:crypto';
import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { MAX_REST_SEC } from '@rackmates/core/models/limits';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createScenario, createScenarioCrew, type Scenario } from '../integration/support/scenario';
import { prepareSignUp, requestCode } from '../support/accounts';
import { uploadMedia } from '../support/cards';
import { readAllRows } from '../support/databaseScan';
import { sendContent } from '../support/messages';
import type { TestServer } from '../support/testServer';
import { openDrop } from '../support/weeks';

async function addPinnedReply({ server, crewId, crewMessage, users }: Scenario): Promise<void> {
  const reply = await sendContent(users.member, crewId, {
    body: 'Reply',
    replyToId: crewMessage.id,
  });
  const params = { messageId: reply.id };
  await users.member.callRoute(messageRoutes.editMessage, {
    params,
    body: { body: 'Pinned reply', editedAt: server.clock.now() },
  });
  await users.owner.callRoute(messageRoutes.pinMessage, { params });
}

async function addProfileData({ server, users: { author } }: Scenario): Promise<void> {
  const entityFields = { updatedAt: server.clock.now(), revision: 0 };
  await author.callRoute(PERSONAL_ENTITIES.pinnedLift.saveRoute, {
    params: { id: randomUUID() },
    body: { ...entityFields, exerciseId: 'bench-press' },
  });
  await author.callRoute(PERSONAL_ENTITIES.weeklyGoal.saveRoute, {
    params: { id: randomUUID() },
    body: { ...entityFields, weekStart: '2027-01-04', workoutCount: 4 },
  });
  await author.callRoute(accountRoutes.setPicture, {
    body: { mediaId: await uploadMedia(author) },
  });
}

export async function createServerData(server: TestServer): Promise<Scenario> {
  const scenario = await createScenario(await createScenarioCrew(server));
  const { author, owner } = scenario.users;
  await addPinnedReply(scenario);
  await addProfileData(scenario);
  await openDrop(author, scenario.dropId);
  await author.callRoute(authRoutes.changePassword, { body: { password: TEST_PASSWORD } });
  // The stored rest timer must still be running when a slow test reaches it.
  await author.callRoute(accountRoutes.updateProfile, { body: { restDefaultSec: MAX_REST_SEC } });
  await author.callRoute(accountRoutes.blockUser, { params: { userId: owner.id } });
  await author.callRoute(abuseReportRoutes.createReport, {
    params: { reportId: randomUUID() },
    body: { target: { type: 'user', id: owner.id }, reason: 'spam', details: 'Sells supplements' },
  });
  return scenario;
}

/** A job deletes expired codes and sign-up tokens, so they are added after the last job run. */
export async function addShortLivedRows(server: TestServer): Promise<void> {
  await requestCode(server, 'unverified@rackmates.test');
  await prepareSignUp(server, 'verified@rackmates.test');
}

export async function assertEveryTableHasRows({ services }: TestServer): Promise<void> {
  const emptyTableNames = Object.entries(await readAllRows(services.pool))
    .filter(([, rows]) => rows.length === 0)
    .map(([name]) => name);
  if (emptyTableNames.length > 0)
    throw new Error(`The scenario added no row to the tables ${emptyTableNames.join(', ')}`);
}
