import type { ParamListBase, RouteProp } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui';
import type { ScreenDefinition } from './screenDefinition';
import { SCREEN_NAMES, screenDefinitions, type ScreenName } from './screens';

export const Stack = createNativeStackNavigator();
export const STACK_OPTIONS = { headerShown: false } as const;

// A native modal presentation would cover the app's sheets, dialogs and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

interface ScreenModule {
  default: ComponentType<{ params: unknown }>;
}

function ScreenHost({ route }: { route: RouteProp<ParamListBase> }): ReactElement {
  const screenModule = screenDefinitions[route.name as ScreenName].loadModule() as ScreenModule;
  return (
    <ErrorBoundary>{createElement(screenModule.default, { params: route.params })}</ErrorBoundary>
  );
}

const getScreenId = ({ params }: { params?: object }): string => JSON.stringify(params ?? {});

export function renderStackScreens(
  isIncluded: (name: ScreenName, placement: ScreenDefinition['placement']) => boolean,
): ReactElement[] {
  return SCREEN_NAMES.filter((name) => isIncluded(name, screenDefinitions[name].placement)).map(
    (name) => (
      <Stack.Screen
        key={name}
        name={name}
        component={ScreenHost}
        getId={getScreenId}
        options={screenDefinitions[name].placement === 'modal' ? MODAL_OPTIONS : undefined}
      />
    ),
  );
}
