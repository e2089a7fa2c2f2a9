import { AWAY_WINDOW_WEEKS, MAX_AWAY_WEEKS } from '@rackmates/core/models/limits';
import { formatList } from './format';
import { formatWeekRange } from './weekText';

export const AWAY_LIMIT_TEXT = `up to ${MAX_AWAY_WEEKS} weeks in any ${AWAY_WINDOW_WEEKS}`;

export const AWAY_OPTION_TEXT = {
  title: 'Allow away weeks',
  subtitle: `Anyone ill or travelling can sit out ${AWAY_LIMIT_TEXT}, and the streak goes on`,
};

/** "Away this week and 18 – 24 Jan" */
export function describeAwayWeeks(
  awayWeekStarts: readonly string[],
  currentWeekStart: string,
  now: number,
): string | undefined {
  const weekTexts = awayWeekStarts
    .filter((weekStart) => weekStart >= currentWeekStart)
    .map((weekStart) =>
      weekStart === currentWeekStart ? 'this week' : formatWeekRange(weekStart, now),
    );
  return weekTexts.length > 0 ? `Away ${formatList(weekTexts)}` : undefined;
}
