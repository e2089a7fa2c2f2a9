import { randomUUID } from 'node:crypto';
import {
  challengeRoutes,
  type Challenge,
  type ChallengeInput,
} from '@rackmates/core/models/challenges';
import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import type { TestUser } from './testUser';

/** By default `most_workouts` for a week from `TEST_START_TIME`. `opponentId` makes it a 1v1. */
export function buildChallengeInput(
  crewId: string,
  overrides: Partial<ChallengeInput> = {},
): ChallengeInput {
  const { startDate = getLocalDate(TEST_START_TIME, 'UTC'), opponentId = null } = overrides;
  return {
    crewId,
    type: 'most_workouts',
    scope: opponentId ? '1v1' : 'crew',
    opponentId,
    exerciseId: null,
    target: null,
    startDate,
    endDate: addDays(startDate, 6),
    ...overrides,
  };
}

export function createChallenge(
  creator: TestUser,
  crewId: string,
  overrides?: Partial<ChallengeInput>,
  challengeId: string = randomUUID(),
): Promise<Challenge> {
  return creator.callRoute(challengeRoutes.createChallenge, {
    params: { challengeId },
    body: buildChallengeInput(crewId, overrides),
  });
}

function createRequester(
  routeName: `${'get' | 'accept' | 'decline' | 'join' | 'cancel'}Challenge`,
) {
  return (user: TestUser, challengeId: string): Promise<Challenge> =>
    user.callRoute(challengeRoutes[routeName], { params: { challengeId } });
}

export const getChallenge = createRequester('getChallenge');
export const acceptChallenge = createRequester('acceptChallenge');
export const declineChallenge = createRequester('declineChallenge');
export const joinChallenge = createRequester('joinChallenge');
export const cancelChallenge = createRequester('cancelChallenge');
