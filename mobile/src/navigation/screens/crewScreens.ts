import type { ScreenDefinitions } from '../screenDefinition';

export interface CrewScreenParams {
  Crews: undefined;
  CreateCrew: undefined;
  JoinCrew: { code?: string } | undefined;
  CrewChat: { crewId: string };
  CrewSettings: { crewId: string };
  DirectChat: { userId: string };
}

export const crewScreens: ScreenDefinitions<CrewScreenParams> = {
  Crews: {
    path: 'crews',
    placement: 'CrewsTab',
    loadModule: (): unknown => require('../../screens/CrewsScreen'),
  },
  CreateCrew: {
    path: 'create-crew',
    placement: 'CrewsTab',
    loadModule: (): unknown => require('../../screens/CreateCrewScreen'),
  },
  JoinCrew: {
    path: 'join/:code?',
    placement: 'CrewsTab',
    loadModule: (): unknown => require('../../screens/JoinCrewScreen'),
  },
  CrewChat: {
    path: 'crews/:crewId',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/CrewChatScreen'),
  },
  CrewSettings: {
    path: 'crews/:crewId/settings',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/CrewSettingsScreen'),
  },
  DirectChat: {
    path: 'messages/:userId',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/DirectChatScreen'),
  },
};
