import { randomUUID } from 'node:crypto';
import { challengeRoutes } from '@rackmates/core/models/challenges';
import { buildChallengeInput } from '../../support/challenges';
import { AUTHOR, CREW, defineCase, SIGNED_IN } from './requestCase';
import type { Scenario } from './scenario';

const buildInvitationInput = ({ invitationId }: Scenario) => ({
  params: { challengeId: invitationId },
});

export const CHALLENGE_CASES = [
  defineCase(challengeRoutes.listOpenChallenges, SIGNED_IN),
  defineCase(challengeRoutes.listInvitations, SIGNED_IN),
  defineCase(challengeRoutes.listClosedChallenges, SIGNED_IN, ({ crewChallengeId }) => ({
    query: { cursor: crewChallengeId },
  })),
  defineCase(challengeRoutes.getChallenge, CREW, ({ crewChallengeId }) => ({
    params: { challengeId: crewChallengeId },
  })),
  defineCase(
    challengeRoutes.createChallenge,
    CREW,
    ({ crewId }) => ({
      params: { challengeId: randomUUID() },
      body: buildChallengeInput(crewId, { type: 'crew_goal', target: 3, scoring: 'absolute' }),
    }),
    { isSingleUse: true },
  ),
  defineCase(
    challengeRoutes.createChallenge,
    AUTHOR,
    ({ crewId, crewChallengeId }) => ({
      params: { challengeId: crewChallengeId },
      body: buildChallengeInput(crewId),
    }),
    { variant: "the author's id" },
  ),
  defineCase(
    challengeRoutes.createChallenge,
    [],
    ({ crewId, users }) => ({
      params: { challengeId: randomUUID() },
      body: buildChallengeInput(crewId, { opponentId: users.formerMember.id }),
    }),
    { variant: 'an opponent outside the crew' },
  ),
  defineCase(challengeRoutes.joinChallenge, CREW, ({ crewChallengeId }) => ({
    params: { challengeId: crewChallengeId },
  })),
  defineCase(challengeRoutes.acceptChallenge, ['member'], buildInvitationInput),
  defineCase(challengeRoutes.declineChallenge, ['member'], buildInvitationInput),
  defineCase(challengeRoutes.cancelChallenge, AUTHOR, buildInvitationInput),
];
