import type { Crew } from '@rackmates/core/models/crews';
import type { PublicUser } from '@rackmates/core/models/users';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../account/accountSession';
import {
  applyBootstrapCrews,
  fetchCrews,
  invalidateCrews,
  onCrewsInvalidated,
  updateCrews,
} from './crewMutations';

function replaceMember(crew: Crew, user: PublicUser): Crew {
  return {
    ...crew,
    members: crew.members.map((member) =>
      member.id === user.id ? { ...member, ...user } : member,
    ),
  };
}

export function startCrews(session: AccountSession): void {
  const fetchTask = createRetryingTask(fetchCrews);
  session.onStop(fetchTask.stopRuns);
  session.onStop(onCrewsInvalidated(() => void fetchTask.runNow()));
  session.onBootstrap(({ crews }) => applyBootstrapCrews(crews));
  session.onServerEvent('crew:update', invalidateCrews);
  session.onServerEvent('user:update', (user) =>
    updateCrews((crews) => crews.map((crew) => replaceMember(crew, user))),
  );
}
