import { randomUUID } from 'node:crypto';
import { crewRoutes } from '@rackmates/core/models/crews';
import { dropRoutes } from '@rackmates/core/models/drops';
import { messageRoutes, sendMessageEvent } from '@rackmates/core/models/messages';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { createCrew } from '../../support/crews';
import { AUTHOR, CREW, defineCase, SIGNED_IN, type RequestCase, type Role } from './requestCase';

function defineThreadCases(
  variant: 'crewMessage' | 'directMessage',
  memberRoles: Role[],
  deleterRoles: Role[],
): RequestCase[] {
  const defineThreadCase = (definition, buildInput) =>
    defineCase(definition, memberRoles, (scenario) => buildInput(scenario[variant]), { variant });
  return [
    defineThreadCase(sendMessageEvent, ({ threadId }) => ({
      body: { id: randomUUID(), threadId, body: 'Hi' },
    })),
    defineThreadCase(messageRoutes.getThread, ({ threadId }) => ({ params: { threadId } })),
    defineThreadCase(messageRoutes.listMessages, ({ threadId }) => ({
      params: { threadId },
      query: { before: 1000 },
    })),
    defineThreadCase(messageRoutes.listChanges, ({ threadId }) => ({
      params: { threadId },
      query: { after: 0 },
    })),
    defineThreadCase(messageRoutes.updateThreadSettings, ({ threadId }) => ({
      params: { threadId },
      body: { lastReadSequence: 1, isMuted: true },
    })),
    ...[messageRoutes.addReaction, messageRoutes.removeReaction].map((route) =>
      defineThreadCase(route, ({ id }) => ({
        params: { messageId: id, reactionId: 'reaction-fire' },
      })),
    ),
    defineCase(
      messageRoutes.deleteMessage,
      deleterRoles,
      (scenario) => ({ params: { messageId: scenario[variant].id } }),
      { variant, isSingleUse: true },
    ),
  ];
}

export const CREW_CASES = [
  defineCase(crewRoutes.listCrews, SIGNED_IN),
  defineCase(crewRoutes.createCrew, SIGNED_IN, () => ({
    params: { crewId: randomUUID() },
    body: { name: 'Night Shift', weeklyGoal: 3 },
  })),
  defineCase(
    crewRoutes.createCrew,
    ['owner'],
    ({ crewId }) => ({ params: { crewId }, body: { name: 'Night Shift', weeklyGoal: 3 } }),
    { variant: "the owner's id" },
  ),
  defineCase(crewRoutes.joinCrew, SIGNED_IN, async ({ server }) => {
    const { code } = await createCrew(await server.createUser());
    return { body: { code } };
  }),
  defineCase(crewRoutes.renameCrew, ['owner'], ({ crewId }) => ({
    params: { crewId },
    body: { name: 'Night Shift' },
  })),
  defineCase(crewRoutes.regenerateCode, ['owner'], ({ crewId }) => ({ params: { crewId } })),
  defineCase(crewRoutes.removeMember, ['owner'], ({ crewId, users }) => ({
    params: { crewId, userId: users.author.id },
  })),
  defineCase(crewRoutes.leaveCrew, CREW, ({ crewId }) => ({ params: { crewId } })),

  ...defineThreadCases('crewMessage', CREW, ['owner', 'author']),
  ...defineThreadCases('directMessage', ['member', 'author'], AUTHOR),
  defineCase(
    sendMessageEvent,
    AUTHOR,
    ({ crewMessage: { id, threadId } }) => ({ body: { id, threadId, body: 'Hi' } }),
    { variant: "the author's id" },
  ),
  defineCase(messageRoutes.listSenderMessages, SIGNED_IN, ({ users }) => ({
    params: { userId: users.author.id },
  })),

  defineCase(weekRoutes.getWeekStatus, CREW, ({ crewId }) => ({ params: { crewId } })),
  defineCase(weekRoutes.listClosedWeeks, CREW, ({ crewId }) => ({
    params: { crewId },
    query: { cursor: '2027-02-01' },
  })),
  defineCase(weekRoutes.updateWeeklyGoal, ['owner'], ({ crewId }) => ({
    params: { crewId },
    body: { weeklyGoal: 4 },
  })),

  defineCase(dropRoutes.getInventory, SIGNED_IN),
  defineCase(dropRoutes.equipItems, SIGNED_IN, () => ({
    body: { color: 'color-amber', border: 'border-plain', badge: null },
  })),
  defineCase(dropRoutes.openDrop, AUTHOR, ({ dropId }) => ({ params: { dropId } })),
];
