import { accountRoutes } from '@rackmates/core/models/accounts';
import { awayWeekRoutes } from '@rackmates/core/models/awayWeeks';
import { crewRoutes } from '@rackmates/core/models/crews';
import { dropRoutes } from '@rackmates/core/models/drops';
import { mediaRoutes } from '@rackmates/core/models/media';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { sendMessageEvent, sendTypingEvent } from '@rackmates/core/models/messages';
import { nudgeRoutes } from '@rackmates/core/models/nudges';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { randomUUID } from 'node:crypto';
import { uploadMedia } from '../../support/cards';
import { createCrew } from '../../support/crews';
import { AUTHOR, CREW, defineCase, SIGNED_IN, type RequestCase, type Role } from './requestCase';
import { AWAY_WEEK_START } from './scenario';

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
    defineCase(
      sendMessageEvent,
      memberRoles,
      (scenario) => ({
        body: {
          id: randomUUID(),
          threadId: scenario[variant].threadId,
          body: '@Member hi',
          mentions: [{ userId: scenario.users.member.id, offset: 0, length: 7 }],
          replyToId: scenario[variant].id,
          mediaIds: [],
        },
      }),
      { variant: `a reply to ${variant}` },
    ),
    defineThreadCase(sendTypingEvent, ({ threadId }) => ({ body: { threadId } })),
    defineThreadCase(mediaRoutes.getMedia, ({ mediaIds }) => ({
      params: { mediaId: mediaIds[0] },
    })),
    defineThreadCase(messageRoutes.listNewerMessages, ({ threadId }) => ({
      params: { threadId },
      query: { after: 0 },
    })),
    defineThreadCase(messageRoutes.searchMessages, ({ threadId }) => ({
      params: { threadId },
      query: { text: 'shared', cursor: '1000' },
    })),
    ...[messageRoutes.pinMessage, messageRoutes.unpinMessage].map((route) =>
      defineThreadCase(route, ({ id }) => ({ params: { messageId: id } })),
    ),
    defineCase(
      messageRoutes.editMessage,
      AUTHOR,
      (scenario) => ({
        params: { messageId: scenario[variant].id },
        body: { body: 'Edited', mentions: [], editedAt: scenario.server.clock.now() },
      }),
      { variant },
    ),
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
    body: { name: 'Night Shift', weeklyGoal: 3, allowsAwayWeeks: true },
  })),
  defineCase(
    crewRoutes.createCrew,
    ['owner'],
    ({ crewId }) => ({ params: { crewId }, body: { name: 'Night Shift', weeklyGoal: 3 } }),
    { variant: "the owner's id" },
  ),
  ...[crewRoutes.joinCrew, crewRoutes.previewCrew].map((route) =>
    defineCase(route, SIGNED_IN, async ({ server }) => {
      const { code } = await createCrew(await server.createUser());
      return { body: { code } };
    }),
  ),
  defineCase(crewRoutes.setCrewPicture, ['owner'], async ({ crewId, users }) => ({
    params: { crewId },
    body: { mediaId: await uploadMedia(users.owner) },
  })),
  defineCase(accountRoutes.setPicture, AUTHOR, async ({ users }) => ({
    body: { mediaId: await uploadMedia(users.author) },
  })),
  defineCase(crewRoutes.updateCrew, ['owner'], ({ crewId }) => ({
    params: { crewId },
    body: { name: 'Night Shift', allowsAwayWeeks: true },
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
  defineCase(messageRoutes.listCardDiscussions, SIGNED_IN, ({ card }) => ({
    params: { cardId: card.id },
  })),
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
  defineCase(awayWeekRoutes.listAwayWeeks, SIGNED_IN),
  ...[awayWeekRoutes.markAwayWeek, awayWeekRoutes.unmarkAwayWeek].map((route) =>
    defineCase(route, SIGNED_IN, () => ({ params: { weekStart: AWAY_WEEK_START } })),
  ),
  defineCase(nudgeRoutes.listNudges, SIGNED_IN),
  defineCase(nudgeRoutes.nudgeMember, ['owner', 'author'], ({ crewId, users }) => ({
    params: { crewId, userId: users.member.id },
  })),

  defineCase(dropRoutes.getInventory, SIGNED_IN),
  defineCase(dropRoutes.equipItems, SIGNED_IN, () => ({
    body: { color: 'color-amber', border: 'border-plain', badge: null },
  })),
  defineCase(dropRoutes.openDrop, AUTHOR, ({ dropId }) => ({ params: { dropId } })),
];
