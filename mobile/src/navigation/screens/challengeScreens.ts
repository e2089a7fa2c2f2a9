import type { ScreenDefinitions } from '../screenDefinition';

export interface ChallengeScreenParams {
  Challenges: undefined;
  CreateChallenge: { crewId?: string; opponentId?: string } | undefined;
  ChallengeDetail: { challengeId: string };
}

export const challengeScreens: ScreenDefinitions<ChallengeScreenParams> = {
  Challenges: {
    path: 'challenges',
    placement: 'ChallengesTab',
    loadModule: (): unknown => require('../../screens/ChallengesScreen'),
  },
  CreateChallenge: {
    path: 'create-challenge',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/CreateChallengeScreen'),
  },
  ChallengeDetail: {
    path: 'challenges/:challengeId',
    placement: 'ChallengesTab',
    loadModule: (): unknown => require('../../screens/ChallengeDetailScreen'),
  },
};
