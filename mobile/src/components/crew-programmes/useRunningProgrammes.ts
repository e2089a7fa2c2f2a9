import { crewProgrammeRoutes, type CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import type { Crew } from '@rackmates/core/models/crews';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrews } from '../../stores/crews/crewsStore';

export interface RunningProgrammes {
  /** Neither a response nor a failure has arrived yet. */
  isPending: boolean;
  programmes: CrewProgramme[];
  /** The crews that the user owns and that have no programme. */
  availableCrews: Crew[];
}

export function useRunningProgrammes(): RunningProgrammes {
  const { data, isPending } = useApiQuery(crewProgrammeRoutes.listRunningProgrammes, {});
  const userId = useCurrentUserId();
  const crews = useCrews();
  const programmes = data?.programmes ?? [];
  return {
    isPending,
    programmes: programmes.filter(({ crewId }) => crews.some(({ id }) => id === crewId)),
    availableCrews: crews.filter(
      ({ id, ownerId }) => ownerId === userId && !programmes.some(({ crewId }) => crewId === id),
    ),
  };
}
