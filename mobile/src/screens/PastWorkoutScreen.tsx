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
import { useHistoryQuery } from '../hooks/history/useHistoryQuery';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import { replaceScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getWorkoutDetail } from '../services/history/reads/workoutReads';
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
  const { data: detail, isFetching: isReading } = useHistoryQuery(getWorkoutDetail, workoutId);
  const storedWorkout = detail?.status === 'finished' && !isReading ? detail.workout : undefined;
  const localWorkout = useWorkout(workoutId) ?? storedWorkout;
  const [workout, setWorkout] = useState(localWorkout);
  const query = useApiQuery(
    trainingRoutes.getWorkout,
    { params: { workoutId } },
    { isEnabled: !workout && !localWorkout && !isReading },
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
