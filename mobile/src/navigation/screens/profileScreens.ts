import type { ScreenDefinitions } from '../screenDefinition';

export interface ProfileScreenParams {
  Profile: undefined;
  MemberProfile: { userId: string };
  Compare: { userId?: string } | undefined;
  ExerciseDetail: { exerciseId: string };
  HistoryImport: undefined;
  DataExport: undefined;
}

export const profileScreens: ScreenDefinitions<ProfileScreenParams> = {
  Profile: {
    path: 'profile',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/ProfileScreen'),
  },
  MemberProfile: {
    path: 'users/:userId',
    placement: 'CrewsTab',
    loadModule: (): unknown => require('../../screens/MemberProfileScreen'),
  },
  Compare: {
    path: 'compare/:userId?',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/CompareScreen'),
  },
  ExerciseDetail: {
    path: 'exercises/:exerciseId',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/ExerciseDetailScreen'),
  },
  HistoryImport: {
    path: 'import-history',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/HistoryImportScreen'),
  },
  DataExport: {
    path: 'export',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/DataExportScreen'),
  },
};
