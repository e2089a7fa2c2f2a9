import { APP_LINK_PREFIX, INVITATION_PATH, PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useAuthStore } from '../../stores/account/authStore';
import { createOpenAction, navigationRef } from '../routes/navigation';
import type { ScreenName } from '../routes/screenParams';
import { TABS } from '../routes/tabs';
import { SCREEN_NAMES, screenDefinitions } from './screenTable';

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;
interface LinkedRoute {
  name: string;
  params?: object;
}

/** The server's pages that the system opens in the app. */
const PAGE_ALIASES: Partial<Record<ScreenName, string[]>> = {
  JoinCrew: [INVITATION_PATH.replace(':token', ':code').slice(1)],
  EmailLink: [PAGE_PATHS.signInLink.slice(1)],
};

/** A path names one screen, whichever stack shows it. */
const flatConfig = {
  screens: Object.fromEntries(
    SCREEN_NAMES.map((name) => [
      name,
      { path: screenDefinitions[name].path, alias: PAGE_ALIASES[name] ?? [] },
    ]),
  ),
};

/** A link that arrived before its screen could be shown, such as an invitation before sign-up. */
let deferredRoute: LinkedRoute | undefined;

function resolvePath(path: string): LinkedRoute | undefined {
  const route = getStateFromPath(path, flatConfig)?.routes[0];
  if (!route) return undefined;
  const isSignedIn = useAuthStore.getState().status === 'signedIn';
  const { placement, signedInScreen } = screenDefinitions[route.name as ScreenName];
  if (isSignedIn && signedInScreen) return { name: signedInScreen, params: route.params };
  const needsSignIn = placement !== 'auth';
  if (needsSignIn && !isSignedIn) deferredRoute = route;
  return needsSignIn === isSignedIn ? { name: route.name, params: route.params } : undefined;
}

/** Puts the first screen of the stack beneath `route`, so that Back has a destination. */
function buildStackState(firstRouteName: string, route: LinkState['routes'][number]): LinkState {
  const routes = route.name === firstRouteName ? [route] : [{ name: firstRouteName }, route];
  return { index: routes.length - 1, routes };
}

function buildNestedState(route: LinkedRoute): LinkState {
  const { placement } = screenDefinitions[route.name as ScreenName];
  const tab = TABS.find(({ name }) => name === placement);
  if (!tab) return buildStackState(placement === 'auth' ? 'Welcome' : 'Tabs', route);
  const tabRoute = { name: tab.name, state: buildStackState(tab.firstScreen, route) };
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }] };
}

export const linking: LinkingOptions<ParamListBase> = {
  // The system delivers https links only for the host that the build is associated with.
  prefixes: [APP_LINK_PREFIX, 'https://*'],
  getStateFromPath(path) {
    // The root shows the first screen anyway, and matching it would compile every screen's pattern.
    if (path === '/' && !navigationRef.isReady()) return undefined;
    const route = resolvePath(path);
    return route && buildNestedState(route);
  },
  getPathFromState(state) {
    const { name = 'Home', params } = findFocusedRoute(state) ?? {};
    // A navigator that has not handled an action yet has no state, and shows its first screen.
    const route =
      name in screenDefinitions
        ? { name, params }
        : { name: TABS.find((tab) => tab.name === name)?.firstScreen ?? 'Home' };
    // The whole configuration would be parsed, and only this screen's is needed.
    const screens = { [route.name]: flatConfig.screens[route.name] };
    return route.name === 'Home' ? '/' : getPathFromState({ routes: [route] }, { screens });
  },
  getActionFromState(state) {
    const route = findFocusedRoute(state);
    return route && (createOpenAction(route.name, route.params) as never);
  },
};

export function openDeferredLink(): void {
  if (!deferredRoute || !navigationRef.isReady() || useAuthStore.getState().status !== 'signedIn')
    return;
  navigationRef.dispatch(createOpenAction(deferredRoute.name, deferredRoute.params));
  deferredRoute = undefined;
}

/** Opens a deep-link path, such as that of a notification, as soon as the navigator can. */
export function openPath(path: string): void {
  deferredRoute = resolvePath(path) ?? deferredRoute;
  openDeferredLink();
}
