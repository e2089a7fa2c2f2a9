import type { Message } from '@rackmates/core/models/messages';
import { getSession } from '@rackmates/mobile/src/stores/account/accountSession';
import { crewsQuery } from '@rackmates/mobile/src/stores/crews/crewsStore';
import { buildCrew, buildCrewMember } from '../../factories/crews';
import { buildMessage, buildThread } from '../../factories/messages';
import { openTestAccount } from './testAccount';

/** Signs in as the owner of "Dawn Patrol", whose other member is Maya and whose chat is empty. */
export async function openTestCrew() {
  const { services, user } = await openTestAccount();
  const owner = buildCrewMember({ id: user.id, displayName: user.displayName, role: 'owner' });
  const maya = buildCrewMember({ displayName: 'Maya' });
  const crew = buildCrew({ members: [owner, maya] });
  crewsQuery.updateData(() => ({ crews: [crew] }));
  await getSession().chatClient.applyBootstrap({ threads: [buildThread({ id: crew.id })] });
  let sequence = 0;

  function receiveMessage(fields: Partial<Message> = {}): void {
    sequence += 1;
    const message = buildMessage({ threadId: crew.id, senderId: maya.id, sequence, ...fields });
    services.emitServerEvent('message:new', message);
  }
  return { services, user, maya, crew, receiveMessage };
}
