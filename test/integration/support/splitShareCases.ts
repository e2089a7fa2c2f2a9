import { splitShareRoutes } from '@rackmates/core/models/splitShares';
import { randomUUID } from 'node:crypto';
import { buildSplitDay } from '../../factories/training';
import { AUTHOR, CREW, defineCase, SIGNED_IN, type RequestCase, type Role } from './requestCase';

const { getShare, listShares, sendSplit } = splitShareRoutes;
const DIRECT_THREAD: Role[] = ['member', 'author'];

function buildSendInput(threadId: string, shareId: string = randomUUID()) {
  const split = { name: 'Wave', days: [buildSplitDay()], customExercises: [], includesNotes: true };
  return { params: { shareId }, body: { threadId, splitId: randomUUID(), split } };
}

export const SPLIT_SHARE_CASES: RequestCase[] = [
  defineCase(sendSplit, CREW, ({ crewId }) => buildSendInput(crewId)),
  defineCase(
    sendSplit,
    DIRECT_THREAD,
    ({ directMessage }) => buildSendInput(directMessage.threadId),
    { variant: 'directMessage' },
  ),
  defineCase(sendSplit, AUTHOR, ({ crewId, shareIds }) => buildSendInput(crewId, shareIds.crew), {
    variant: "the author's id",
  }),
  ...Object.entries({ crew: CREW, direct: DIRECT_THREAD, profile: CREW }).map(([key, roles]) =>
    defineCase(getShare, roles, ({ shareIds }) => ({ params: { shareId: shareIds[key] } }), {
      variant: `a ${key} share`,
    }),
  ),
  defineCase(listShares, SIGNED_IN, ({ users }) => ({ query: { authorId: users.author.id } })),
];
