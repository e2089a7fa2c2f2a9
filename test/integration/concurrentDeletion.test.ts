import { afterAll, expect, test, vi } from 'vitest';
import { countBlockedQueries } from '../support/databaseLocks';
import { startTestServer } from '../support/testServer';
import { sendRawRequest, type RawResponse } from './support/rawRequests';
import { REQUEST_CASES } from './support/requestTable';
import { createScenario, createScenarioCrew } from './support/scenario';
import { createSnapshot } from './support/snapshot';

const server = await startTestServer({ config: { maxRequestsPerMinute: 100_000 } });
afterAll(server.close);
const { accounts, pool, users } = server.services;
const { markUserDeleted } = users;
const scenario = await createScenario(await createScenarioCrew(server));
const restoreSnapshot = await createSnapshot(server);

/** Sends the request after the deletion's last statement, and commits once it has ended or blocked. */
async function sendDuringDeletion(
  userId: string,
  sendRequest: () => Promise<RawResponse>,
): Promise<RawResponse> {
  let response: Promise<RawResponse>;
  vi.spyOn(users, 'markUserDeleted').mockImplementationOnce(async (database) => {
    await markUserDeleted(database, userId);
    let hasEnded = false;
    response = sendRequest().finally(() => (hasEnded = true));
    await expect
      .poll(async () => hasEnded || (await countBlockedQueries(pool)) > 0, { interval: 5 })
      .toBe(true);
  });
  await accounts.deleteAccount(userId);
  return response;
}

for (const { title, definition, allowedRoles, buildInput } of REQUEST_CASES) {
  if (definition.method === 'GET' || definition.isPublic) continue;
  const crewMateRole = allowedRoles.includes('member') ? 'member' : 'owner';
  // The deletion closes the author's socket, so an event of theirs gets no acknowledgement.
  const roles = 'path' in definition ? ['author', crewMateRole] : [crewMateRole];

  test.each(allowedRoles.filter((role) => roles.includes(role)))(
    `${title} by the %s gives no server error during the deletion of the author`,
    async (role) => {
      await restoreSnapshot();
      const actor = scenario.users[role];
      const input = await buildInput(scenario, actor);
      const { status, text } = await sendDuringDeletion(scenario.users.author.id, () =>
        sendRawRequest(server.url, actor.token, definition, input),
      );
      expect(status, text).toBeLessThan(500);
    },
  );
}
