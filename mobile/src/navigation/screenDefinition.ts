export type TabName = 'HomeTab' | 'CrewsTab' | 'ChallengesTab' | 'ProfileTab';

export interface ScreenDefinition {
  /** The deep link, as in `rackmates://<path>`. Parameters are strings. */
  path: string;
  /**
   * A tab's screen opens in that tab from a deep link, and otherwise in the current stack.
   * A `fullScreen` one covers the tabs, and `modal` also slides up. `auth` is for signed-out users.
   */
  placement: TabName | 'fullScreen' | 'modal' | 'auth';
  /** Requires the module whose default export is the screen, when it is first shown. */
  loadModule: () => unknown;
}

export type ScreenDefinitions<Params> = Record<keyof Params, ScreenDefinition>;
