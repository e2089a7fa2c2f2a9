import {
  WATCH_PROTOCOL_VERSION,
  watchCommandSchema,
  type WatchContext,
} from '@rackmates/core/models/watch';
import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import {
  convertFromDeviceTime,
  convertToDeviceTime,
  getServices,
} from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { useAuthStore } from '../account/authStore';
import { useExercisesStore } from '../exercises/exercisesStore';
import { getActiveWorkout } from '../workout/activeWorkout';
import { useRestStore } from '../workout/restStore';
import { onWorkoutChange, useWorkoutsStore } from '../workout/workoutsStore';
import { retainRemovedSets } from './removedSets';
import { listRemainingWatchSets } from './watchSets';
import { applyWatchTick, retainIdleWorkout } from './watchTicks';

const MAX_HANDLED_COMMAND_COUNT = 100;

const createWatchStateSchema = () =>
  z.object({
    isEnabled: z.boolean(),
    /** Without these, a duplicate command would tick a set again that the lifter has since unticked. */
    handledCommandIds: z.array(z.string()),
  });

export const useWatchStore = createAccountStore<z.infer<ReturnType<typeof createWatchStateSchema>>>(
  { isEnabled: false, handledCommandIds: [] },
  { key: DEVICE_SETTING_KEYS.watch, getSchema: createWatchStateSchema },
);

function sendContext(isEnabled: boolean): void {
  const workout = isEnabled ? getActiveWorkout() : undefined;
  const { timer } = useRestStore.getState();
  const idleStatus: WatchContext['status'] = isEnabled ? 'idle' : 'disabled';
  getServices().watchGateway.sendContext({
    protocolVersion: WATCH_PROTOCOL_VERSION,
    status: workout ? 'active' : idleStatus,
    remainingSets: workout ? listRemainingWatchSets(workout) : [],
    restEndsAt: workout && timer ? convertToDeviceTime(timer.endsAt) : 0,
    handledCommandIds: useWatchStore.getState().handledCommandIds,
  });
}

function handleCommand(payload: unknown): void {
  const { data: command } = watchCommandSchema.safeParse(payload);
  const { isEnabled, handledCommandIds } = useWatchStore.getState();
  if (!command || !isEnabled || handledCommandIds.includes(command.commandId)) return;
  applyWatchTick({ ...command, completedAt: convertFromDeviceTime(command.completedAt) });
  useWatchStore.setState({
    handledCommandIds: [...handledCommandIds, command.commandId].slice(-MAX_HANDLED_COMMAND_COUNT),
  });
}

export function startWatchSync(session: AccountSession): void {
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  /** The watch forgets a tick that a context acknowledges, so the tick is stored first. */
  async function sendStoredContext(): Promise<void> {
    const ownTimer = sendTimer;
    // The storage reports and retries its own failures.
    await session.storage.flushWrites().catch(() => undefined);
    if (sendTimer === ownTimer) sendContext(true);
  }

  /** Also cancels a context that waits for the storage, whose flush does not cover a later tick. */
  function cancelContext(): void {
    clearTimeout(sendTimer);
    sendTimer = undefined;
  }

  function handleStateChange(): void {
    cancelContext();
    if (!useWatchStore.getState().isEnabled) return;
    retainIdleWorkout();
    // Deferred, so that a tick paints first and its several store changes give one context.
    sendTimer = setTimeout(() => void sendStoredContext().catch(console.warn));
  }

  for (const store of [
    useWatchStore,
    useWorkoutsStore,
    useRestStore,
    useAuthStore,
    useExercisesStore,
  ]) {
    session.onStop(store.subscribe(handleStateChange));
  }
  session.onStop(useWatchStore.subscribe(({ isEnabled }) => isEnabled || sendContext(false)));
  session.onStop(
    getServices().watchGateway.onEvent((event) => {
      if (event.type === 'command') handleCommand(event.payload);
      handleStateChange();
    }),
  );
  session.onStop(
    onWorkoutChange((change) => useWatchStore.getState().isEnabled && retainRemovedSets(change)),
  );
  session.onForeground(handleStateChange);
  session.onStop(() => {
    cancelContext();
    if (useWatchStore.getState().isEnabled) sendContext(false);
  });
  handleStateChange();
}
