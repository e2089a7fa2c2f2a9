import {
  WATCH_PROTOCOL_VERSION,
  watchCommandSchema,
  type WatchCommand,
  type WatchContext,
} from '@rackmates/core/models/watch';
import { completeSet } from '@rackmates/core/rules/editing/workouts';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { z } from 'zod';
import { getNow, getServices } from '../../services/appServices';
import type { AccountSession } from '../accountSession';
import { createAccountStore } from '../accountStore';
import { getActiveWorkout, markSetDone } from '../activeWorkout';
import { useAuthStore } from '../authStore';
import { useExercisesStore } from '../exercisesStore';
import { useRestTimerStore } from '../restTimerStore';
import { saveWorkout, useWorkoutsStore } from '../workoutsStore';
import { listRemainingWatchSets } from './watchSets';

const MAX_HANDLED_COMMAND_COUNT = 100;

const watchStateSchema = z.object({
  isEnabled: z.boolean(),
  /** Without these, a duplicate command would tick a set again that the lifter has since unticked. */
  handledCommandIds: z.array(z.string()),
});

export const useWatchStore = createAccountStore<z.infer<typeof watchStateSchema>>(
  { isEnabled: false, handledCommandIds: [] },
  { key: 'watch', schema: watchStateSchema },
);

function sendContext(isEnabled: boolean): void {
  const workout = isEnabled ? getActiveWorkout() : undefined;
  const idleStatus: WatchContext['status'] = isEnabled ? 'idle' : 'disabled';
  getServices().watchGateway.sendContext({
    protocolVersion: WATCH_PROTOCOL_VERSION,
    status: workout ? 'active' : idleStatus,
    remainingSets: workout ? listRemainingWatchSets(workout) : [],
    restEndsAt: (workout && useRestTimerStore.getState().timer?.endsAt) ?? 0,
    handledCommandIds: useWatchStore.getState().handledCommandIds,
  });
}

/** A set that was ticked before Finish belongs to the workout, even when its command arrives after it. */
function applyToFinishedWorkout({ setId, completedAt }: WatchCommand): void {
  const workout = useWorkoutsStore
    .getState()
    .finishedWorkouts.find((finished) => findSet(finished, setId)?.set.done === false);
  if (workout && completedAt >= workout.startedAt && completedAt <= (workout.endedAt ?? 0)) {
    saveWorkout(completeSet(workout, setId, Math.round(completedAt), getNow()));
  }
}

function handleCommand(payload: unknown): void {
  const { data: command } = watchCommandSchema.safeParse(payload);
  const { isEnabled, handledCommandIds } = useWatchStore.getState();
  if (!command || !isEnabled || handledCommandIds.includes(command.commandId)) return;
  markSetDone(command.setId, command.completedAt);
  applyToFinishedWorkout(command);
  useWatchStore.setState({
    handledCommandIds: [...handledCommandIds, command.commandId].slice(-MAX_HANDLED_COMMAND_COUNT),
  });
}

export function startWatchSync(session: AccountSession): void {
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  // Deferred, so that a tick paints first and its several store changes give one context.
  function scheduleContext(): void {
    clearTimeout(sendTimer);
    if (useWatchStore.getState().isEnabled) sendTimer = setTimeout(() => sendContext(true));
  }

  for (const store of [
    useWatchStore,
    useWorkoutsStore,
    useRestTimerStore,
    useAuthStore,
    useExercisesStore,
  ]) {
    session.onStop(store.subscribe(scheduleContext));
  }
  session.onStop(useWatchStore.subscribe(({ isEnabled }) => isEnabled || sendContext(false)));
  session.onStop(
    getServices().watchGateway.onEvent((event) => {
      if (event.type === 'command') handleCommand(event.payload);
      scheduleContext();
    }),
  );
  session.onForeground(scheduleContext);
  session.onStop(() => {
    clearTimeout(sendTimer);
    if (useWatchStore.getState().isEnabled) sendContext(false);
  });
  scheduleContext();
}
