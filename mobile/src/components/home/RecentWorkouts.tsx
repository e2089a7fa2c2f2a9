import { getLocalDate } from '@rackmates/core/rules/calendar';
import { countDoneSets, getDurationSec } from '@rackmates/core/rules/workoutStats';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { openWorkout } from '../../actions/workout/openWorkout';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { formatCount, formatDuration, formatRelativeDate } from '../../utils/format';
import { ListRow, ListSection } from '../ui';

const MAX_ROW_COUNT = 3;

/** Replaces the crew's week for a user without a crew. */
export function RecentWorkouts(): ReactElement | null {
  const todayStart = dayjs(useLocalDate()).valueOf();
  const workouts = useDeferredStore(useWorkoutsStore, selectFinishedWorkouts).slice(
    0,
    MAX_ROW_COUNT,
  );
  if (workouts.length === 0) return null;
  return (
    <ListSection title="Recent workouts">
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          title={workout.name}
          subtitle={`${formatDuration(getDurationSec(workout))} · ${formatCount(countDoneSets(workout), 'set')}`}
          value={formatRelativeDate(getLocalDate(workout.startedAt, workout.timeZone), todayStart)}
          onPress={() => openWorkout(workout)}
        />
      ))}
    </ListSection>
  );
}
