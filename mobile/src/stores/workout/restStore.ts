import { MAX_REST_SEC } from '@rackmates/core/models/limits';
import { idSchema, timestampSchema } from '@rackmates/core/models/primitives';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { z } from 'zod';
import { getNow } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';

/** Holds the end time instead of a count, so that suspension and restarts lose no time. */
const createRestTimerSchema = () =>
  z.object({
    workoutId: idSchema,
    /** The set whose tick started the timer. */
    setId: idSchema,
    startedAt: timestampSchema,
    endsAt: timestampSchema,
  });
export type RestTimer = z.infer<ReturnType<typeof createRestTimerSchema>>;

/** `timer` becomes `null` at zero, on Skip, and when its workout ends. */
export const useRestStore = createAccountStore<{ timer: RestTimer | null }>(
  { timer: null },
  { key: 'restTimer', getSchema: () => z.object({ timer: createRestTimerSchema().nullable() }) },
);

interface RestCountdown {
  remainingSec: number;
  totalSec: number;
}

/** Changes every second, so it is kept apart from the persisted timer. */
export const useRestCountdownStore = createAccountStore<RestCountdown>({
  remainingSec: 0,
  totalSec: 0,
});

export const selectRemainingSec = ({ remainingSec }: RestCountdown): number => remainingSec;

export const selectRemainingPercent = ({ remainingSec, totalSec }: RestCountdown): number =>
  Math.min(100, (100 * remainingSec) / Math.max(1, totalSec));

export const selectIsResting = ({ remainingSec }: RestCountdown): boolean => remainingSec > 0;

export function useIsResting(): boolean {
  return useRestCountdownStore(selectIsResting);
}

export function stopRest(): void {
  if (useRestStore.getState().timer) useRestStore.setState({ timer: null });
}

export function startRest(timer: RestTimer): void {
  if (timer.endsAt > getNow()) useRestStore.setState({ timer });
  else stopRest();
}

export function shiftRestEnd(changeSec: number): void {
  const { timer } = useRestStore.getState();
  if (!timer) return;
  const maxEndsAt = getNow() + MAX_REST_SEC * SECOND_MS;
  startRest({ ...timer, endsAt: Math.min(maxEndsAt, timer.endsAt + changeSec * SECOND_MS) });
}
