import {
  findAnswer,
  selectFeaturedOccurrence,
} from '@rackmates/core/rules/plannedWorkouts/attendance';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useCurrentUserId } from '../../stores/account/authStore';
import { usePlannedWorkouts } from '../../stores/planned-workouts/plannedWorkoutsStore';
import { OccurrenceCard } from './OccurrenceCard';
import { useNextOccurrences } from './useNextOccurrences';

interface NextOccurrenceCardProps extends Pick<ViewProps, 'style'> {
  /** Without it, the card covers every thread and skips what the viewer is out of. */
  threadId?: string;
}

export function NextOccurrenceCard({
  threadId,
  style,
}: NextOccurrenceCardProps): ReactElement | null {
  const viewerId = useCurrentUserId();
  const { occurrences, now } = useNextOccurrences(usePlannedWorkouts());
  const candidates = occurrences.filter(({ plannedWorkout, date }) =>
    threadId
      ? plannedWorkout.threadId === threadId
      : findAnswer(plannedWorkout, viewerId, date)?.isIn !== false,
  );
  const occurrence = selectFeaturedOccurrence(candidates, viewerId, now);
  return occurrence ? <OccurrenceCard occurrence={occurrence} now={now} style={style} /> : null;
}
