import type { ScreenDefinitions } from '../screenDefinition';

export interface AccountScreenParams {
  Welcome: undefined;
  Settings: undefined;
}

export const accountScreens: ScreenDefinitions<AccountScreenParams> = {
  Welcome: {
    path: 'welcome',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/WelcomeScreen'),
  },
  Settings: {
    path: 'settings',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/SettingsScreen'),
  },
};
