import type { ServerClock } from './serverClock';

/** What an installed app, unlike any other client, exchanges with the server besides its data. */
export interface ClientContext {
  appVersion?: string;
  clock?: Pick<ServerClock, 'startSample'>;
  /** Called whenever the server accepts or refuses `appVersion`. */
  setUpgradeRequired?: (isUpgradeRequired: boolean) => void;
}
