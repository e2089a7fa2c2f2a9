import type { ScreenName } from './screenParams';

export type TabName = 'HomeTab' | 'CrewsTab' | 'ChallengesTab' | 'ProfileTab';

export interface Tab {
  name: TabName;
  /** Also the tab's label. */
  firstScreen: ScreenName;
}

export const TABS: readonly Tab[] = [
  { name: 'HomeTab', firstScreen: 'Home' },
  { name: 'CrewsTab', firstScreen: 'Crews' },
  { name: 'ChallengesTab', firstScreen: 'Challenges' },
  { name: 'ProfileTab', firstScreen: 'Profile' },
];

export function findTabStartingWith(screenName: string): Tab | undefined {
  return TABS.find((tab) => tab.firstScreen === screenName);
}
