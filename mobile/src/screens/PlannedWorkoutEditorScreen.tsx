import type { ReactElement } from 'react';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import { MissingPlannedWorkout } from '../components/planned-workouts/MissingPlannedWorkout';
import { ProposalForm } from '../components/planned-workouts/ProposalForm';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCurrentUserId } from '../stores/account/authStore';
import { useCrews } from '../stores/crews/crewsStore';
import { usePlannedWorkout } from '../stores/planned-workouts/plannedWorkoutsStore';
import { findThreadName } from '../stores/planned-workouts/threadNames';

export function PlannedWorkoutEditorScreen({
  params,
}: ScreenProps<'PlannedWorkoutEditor'>): ReactElement {
  const { threadId, plannedWorkoutId } = params;
  const threadName = findThreadName(useCrews(), threadId, useCurrentUserId());
  const plannedWorkout = usePlannedWorkout(plannedWorkoutId);
  if (!threadName) return <UnavailableScreen feature="crew" />;
  if (plannedWorkoutId && !plannedWorkout) return <MissingPlannedWorkout />;
  return (
    <ProposalForm threadId={threadId} threadName={threadName} plannedWorkout={plannedWorkout} />
  );
}
