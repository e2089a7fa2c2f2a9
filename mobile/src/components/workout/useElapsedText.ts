import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { useNow } from '../../hooks/time/useNow';
import { formatTimer } from '../../utils/format';

/** Returns the time since `startedAt` as "1:12", and re-renders every second. */
export function useElapsedText(startedAt: number): string {
  return formatTimer(getDurationSec({ startedAt, endedAt: useNow(SECOND_MS) }));
}
