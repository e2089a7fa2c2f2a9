import { localDateSchema } from '@rackmates/core/models/primitives';
import { trainingRoutes } from '@rackmates/core/models/training';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  ScreenHeader,
} from '../components/ui';
import { PastWorkoutEditor } from '../components/workout/past/PastWorkoutEditor';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import { replaceScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useWorkout } from '../stores/workout/workoutsStore';

function WorkoutInProgressState(): ReactElement {
  return (
    <EmptyState icon="fitness-center" title="This workout is still in progress">
      <Button label="Resume" onPress={() => replaceScreen('ActiveWorkout')} />
    </EmptyState>
  );
}

/** Takes the device's copy, else a fresh one from the server, and keeps it for the whole edit. */
function StoredWorkoutLoader({ workoutId }: { workoutId: string }): ReactElement {
  const localWorkout = useWorkout(workoutId);
  const [workout, setWorkout] = useState(localWorkout);
  const query = useApiQuery(
    trainingRoutes.getWorkout,
    { params: { workoutId } },
    { isEnabled: !workout },
  );
  const loadedWorkout =
    localWorkout ?? (query.isSuccess && !query.isFetching ? query.data : undefined);
  if (!workout && loadedWorkout) setWorkout(loadedWorkout);

  if (workout?.status === 'finished') return <PastWorkoutEditor storedWorkout={workout} />;
  const pendingState = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
  return (
    <Screen header={<ScreenHeader title="Edit workout" backButton="close" />}>
      {workout ? <WorkoutInProgressState /> : pendingState}
    </Screen>
  );
}

export function PastWorkoutScreen({ params }: ScreenProps<'PastWorkout'>): ReactElement {
  return params?.workoutId ? (
    <StoredWorkoutLoader workoutId={params.workoutId} />
  ) : (
    <PastWorkoutEditor initialDate={localDateSchema.safeParse(params?.date).data} />
  );
}
