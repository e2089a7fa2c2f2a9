import type { ReactElement } from 'react';
import {
  dismissCrewRemoval,
  getRemovalId,
  useCrewRemovalsStore,
} from '../../stores/crews/crewRemovalsStore';
import { useCrews } from '../../stores/crews/crewsStore';
import { IconButton, Notice } from '../ui';

/** Names each crew that removed the user, until they dismiss it or rejoin. */
export function CrewRemovalNotices(): ReactElement[] {
  const crews = useCrews();
  const { removals, dismissedIds } = useCrewRemovalsStore();
  return removals
    .filter((removal) => !dismissedIds.includes(getRemovalId(removal)))
    .filter(({ crewId }) => !crews.some(({ id }) => id === crewId))
    .map((removal) => (
      <Notice
        key={removal.crewId}
        icon="person-remove"
        message={`The owner removed you from ${removal.crewName}. You keep your workouts and records.`}
      >
        <IconButton
          icon="close"
          label="Dismiss"
          color="textSecondary"
          onPress={() => dismissCrewRemoval(removal)}
        />
      </Notice>
    ));
}
