import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { useNow } from '../../hooks/time/useNow';
import { formatTimer } from '../../utils/format';

/** Text for the inside of a `Text`. It alone re-renders every second. */
export function ElapsedTime({ startedAt }: { startedAt: number }): string {
  return formatTimer(getDurationSec({ startedAt, endedAt: useNow(SECOND_MS) }));
}
