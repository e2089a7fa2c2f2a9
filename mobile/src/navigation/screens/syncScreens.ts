import type { ScreenDefinitions } from '../screenDefinition';

export interface SyncScreenParams {
  SyncStatus: undefined;
}

export const syncScreens: ScreenDefinitions<SyncScreenParams> = {
  SyncStatus: {
    path: 'sync',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/SyncStatusScreen'),
  },
};
