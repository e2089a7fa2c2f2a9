import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screenParams';
import { findTabStartingWith } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export const PRELOADED_SCREEN_NAMES = ['ExercisePicker', 'CardEditor'] as const;

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [params?: ScreenParams[Name]]
  : [params: ScreenParams[Name]];

function getRootStackState(): StackNavigationState<ParamListBase> | undefined {
  return navigationRef.isReady()
    ? (navigationRef.getRootState() as StackNavigationState<ParamListBase>)
    : undefined;
}

export function createOpenAction(name: string, params?: object): NavigationAction {
  const tab = findTabStartingWith(name);
  // With `pop`, the stack router does not open a preloaded route.
  const isPreloaded = getRootStackState()?.preloadedRoutes.some((route) => route.name === name);
  return tab
    ? CommonActions.navigate(
        'Tabs',
        { screen: tab.name, params: { screen: name, params, pop: true } },
        { pop: true },
      )
    : CommonActions.navigate(name, params, { pop: !isPreloaded });
}

/** Pushes the screen, or returns to it when it is in the current stack with the same parameters. */
export function openScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  navigationRef.dispatch(createOpenAction(name, params));
}

/** Renders a screen of `PRELOADED_SCREEN_NAMES` in idle time, so that opening it only reveals it. */
export function preloadScreen<Name extends (typeof PRELOADED_SCREEN_NAMES)[number]>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  if (navigationRef.isReady()) navigationRef.dispatch(CommonActions.preload(name, params));
}

export function discardPreloadedScreens(): void {
  const state = getRootStackState();
  if (!state?.preloadedRoutes.length) return;
  const nextState = { ...state, preloadedRoutes: [] };
  navigationRef.resetRoot(nextState);
}

/** Replaces the current screen, so that Back skips it. */
export function replaceScreen<Name extends ScreenName>(
  name: Name,
  ...params: ParamsArgument<Name>
): void {
  const isTabsFocused = navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs';
  if (isTabsFocused || findTabStartingWith(name)) {
    // The two screens may belong to different stacks.
    goBack();
    openScreen(name, ...params);
  } else {
    navigationRef.dispatch(StackActions.replace(name, params[0]));
  }
}

/** Removes `name` from beneath the root stack's current screen. Has no effect where it is not there. */
export function removeCoveredScreen(name: ScreenName): void {
  const state = getRootStackState();
  if (!state) return;
  const routes = state.routes.filter(
    (route, index) => route.name !== name || index === state.index,
  );
  if (routes.length < state.routes.length)
    navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
}

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
}
