import type { ScreenDefinitions } from '../screenDefinition';

export type CodePurpose = 'sign-up' | 'sign-in' | 'reset-password';

export interface AccountScreenParams {
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  EmailCode: { purpose: CodePurpose };
  ProfileSetup: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
}

export const accountScreens: ScreenDefinitions<AccountScreenParams> = {
  Welcome: {
    path: 'welcome',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/WelcomeScreen'),
  },
  CreateAccount: {
    path: 'create-account',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/CreateAccountScreen'),
  },
  SignIn: {
    path: 'sign-in',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/SignInScreen'),
  },
  ResetPassword: {
    path: 'reset-password',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/ResetPasswordScreen'),
  },
  EmailCode: {
    path: 'code/:purpose',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/EmailCodeScreen'),
  },
  ProfileSetup: {
    path: 'set-up-profile',
    placement: 'auth',
    loadModule: (): unknown => require('../../screens/ProfileSetupScreen'),
  },
  Settings: {
    path: 'settings',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/SettingsScreen'),
  },
  ChangePassword: {
    path: 'settings/password',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/ChangePasswordScreen'),
  },
  BlockedUsers: {
    path: 'settings/blocked',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/BlockedUsersScreen'),
  },
  DeleteAccount: {
    path: 'settings/delete-account',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/DeleteAccountScreen'),
  },
};
