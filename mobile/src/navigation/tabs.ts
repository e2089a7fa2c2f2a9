import type { IconName } from '../components/ui/Icon';
import type { TabName } from './screenDefinition';
import type { ScreenName } from './screens';

export interface Tab {
  name: TabName;
  /** Also the tab's label. */
  firstScreen: ScreenName;
  icon: IconName;
}

export const TABS: readonly Tab[] = [
  { name: 'HomeTab', firstScreen: 'Home', icon: 'home' },
  { name: 'CrewsTab', firstScreen: 'Crews', icon: 'groups' },
  { name: 'ChallengesTab', firstScreen: 'Challenges', icon: 'emoji-events' },
  { name: 'ProfileTab', firstScreen: 'Profile', icon: 'person' },
];

export function findTabStartingWith(screenName: string): Tab | undefined {
  return TABS.find((tab) => tab.firstScreen === screenName);
}
