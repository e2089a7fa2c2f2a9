import type { AccountSession } from '../account/accountSession';
import { refetchProgrammes } from './programmeQueries';

export function startCrewProgrammes(session: AccountSession): void {
  session.onServerEvent('crew-programme:update', (update) => refetchProgrammes(update));
  // A membership decides both who is on a board and who can see it.
  session.onServerEvent('crew:update', () => refetchProgrammes());
}
