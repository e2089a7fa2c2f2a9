import type { RouteProp } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { createElement, type ReactElement } from 'react';
import { ErrorBoundary } from '../../components/ui';
import { ScreenBannerContext } from '../../components/ui/Screen';
import { RestBanner } from '../../components/workout/RestBanner';
import { PRELOADED_SCREEN_NAMES } from '../routes/navigation';
import type { ScreenName, ScreenParams } from '../routes/screenParams';
import { PreloadBoundary } from './PreloadBoundary';
import { SCREEN_NAMES, screenDefinitions, type ScreenPlacement } from './screenTable';

type StackParams = Pick<ScreenParams, ScreenName> & { Tabs: undefined };

export const Stack = createNativeStackNavigator<StackParams>();
export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 the default is `true`, which turns a drag on a graph or a message into Back.
  fullScreenGestureEnabled: false,
} as const;

// A native modal presentation would cover the app's sheets, dialogs and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

function renderScreen<Name extends ScreenName>(
  name: Name,
  params: ScreenParams[Name],
): ReactElement {
  return createElement(screenDefinitions[name].getScreen(), { params });
}

const SCREENS_WITH_REST_TIMER: ScreenName[] = ['ActiveWorkout', 'CrewChat', 'DirectChat'];
const REST_BANNER = <RestBanner />;

function ScreenHost({ route }: { route: RouteProp<StackParams, ScreenName> }): ReactElement {
  const screen = <ErrorBoundary>{renderScreen(route.name, route.params)}</ErrorBoundary>;
  const canPreload = PRELOADED_SCREEN_NAMES.some((name) => name === route.name);
  return (
    <ScreenBannerContext value={SCREENS_WITH_REST_TIMER.includes(route.name) ? null : REST_BANNER}>
      {canPreload ? <PreloadBoundary>{screen}</PreloadBoundary> : screen}
    </ScreenBannerContext>
  );
}

const getScreenId = ({ params }: { params?: object }): string => JSON.stringify(params ?? {});

export function renderStackScreens(
  isIncluded: (name: ScreenName, placement: ScreenPlacement) => boolean,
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
