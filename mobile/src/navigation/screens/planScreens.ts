import type { ScreenDefinitions } from '../screenDefinition';

export interface PlanScreenParams {
  Home: undefined;
  Splits: undefined;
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
  ExercisePicker: {
    path: 'exercises',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/ExercisePickerScreen'),
  },
};
