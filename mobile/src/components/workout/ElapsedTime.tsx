import { useElapsedText } from './useElapsedText';

/** Text for the inside of a `Text`. It alone re-renders every second. */
export function ElapsedTime({ startedAt }: { startedAt: number }): string {
  return useElapsedText(startedAt);
}
