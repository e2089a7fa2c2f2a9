import { idSchema, timestampSchema } from '@rackmates/core/models/primitives';
import { setEntrySchema } from '@rackmates/core/models/workouts';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';

/** Holds the start time instead of a count, so that it runs on through Minimise and restarts. */
const createStopwatchSchema = () =>
  z.object({
    setId: idSchema,
    startedAt: timestampSchema,
    /** The set as the stopwatch found it, by which a change from another device is detected. */
    initialSet: setEntrySchema.pick({ durationSec: true, done: true }),
  });

export const useStopwatchStore = createAccountStore<{
  stopwatch: z.infer<ReturnType<typeof createStopwatchSchema>> | null;
}>(
  { stopwatch: null },
  {
    key: 'stopwatch',
    getSchema: () => z.object({ stopwatch: createStopwatchSchema().nullable() }),
  },
);

/** Returns `undefined` unless the stopwatch is timing `setId`. */
export function useStopwatchStart(setId: string): number | undefined {
  return useStopwatchStore(({ stopwatch }) =>
    stopwatch?.setId === setId ? stopwatch.startedAt : undefined,
  );
}

/** Ends the stopwatch of `setId` without saving its time. */
export function cancelStopwatch(setId: string): void {
  if (useStopwatchStore.getState().stopwatch?.setId === setId) {
    useStopwatchStore.setState({ stopwatch: null });
  }
}
