import type { ScreenDefinitions } from '../screenDefinition';

export interface RewardScreenParams {
  Drops: undefined;
  CrewWeeks: { crewId: string };
}

export const rewardScreens: ScreenDefinitions<RewardScreenParams> = {
  Drops: {
    path: 'drops',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/DropsScreen'),
  },
  CrewWeeks: {
    path: 'crews/:crewId/weeks',
    placement: 'CrewsTab',
    loadModule: (): unknown => require('../../screens/CrewWeeksScreen'),
  },
};
