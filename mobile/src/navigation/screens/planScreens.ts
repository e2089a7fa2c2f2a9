import type { ScreenDefinitions } from '../screenDefinition';

export interface PlanScreenParams {
  Home: undefined;
  Splits: undefined;
  /** Without `splitId` it builds a new split. */
  SplitBuilder: { splitId?: string } | undefined;
  PlanImport: undefined;
  ExercisePicker: undefined;
}

export const planScreens: ScreenDefinitions<PlanScreenParams> = {
  Home: {
    path: '',
    placement: 'HomeTab',
    loadModule: (): unknown => require('../../screens/HomeScreen'),
  },
  Splits: {
    path: 'splits',
    placement: 'HomeTab',
    loadModule: (): unknown => require('../../screens/SplitsScreen'),
  },
  SplitBuilder: {
    path: 'split-builder/:splitId?',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/SplitBuilderScreen'),
  },
  PlanImport: {
    path: 'import-plan',
    placement: 'fullScreen',
    loadModule: (): unknown => require('../../screens/PlanImportScreen'),
  },
  ExercisePicker: {
    path: 'exercises',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/ExercisePickerScreen'),
  },
};
