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

export function createOpenAction(name: string, params?: object): NavigationAction {
  const tab = findTabStartingWith(name);
  return tab
    ? CommonActions.navigate(
        'Tabs',
        { screen: tab.name, params: { screen: name, params, pop: true } },
        { pop: true },
      )
    : CommonActions.navigate(name, params, { pop: true });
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
  if (!navigationRef.isReady()) return;
  const { preloadedRoutes, ...state } =
    navigationRef.getRootState() as StackNavigationState<ParamListBase>;
  const nextState = { ...state, preloadedRoutes: [] };
  if (preloadedRoutes.length > 0) navigationRef.resetRoot(nextState);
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

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
}
