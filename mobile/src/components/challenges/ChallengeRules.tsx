import type { Challenge } from '@rackmates/core/models/challenges';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getFinalResultTime } from '@rackmates/core/rules/challengeLifecycle';
import { isScoredInPercent } from '@rackmates/core/rules/challengeScores';
import { BASELINE_PERIOD_MS } from '@rackmates/core/rules/liftGain';
import {
  MIN_COUNTED_DONE_SETS,
  MIN_COUNTED_DURATION_SEC,
} from '@rackmates/core/rules/workoutStats';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/time/useNow';
import {
  formatChallengeDates,
  formatChallengeDuration,
  formatTimeLeft,
} from '../../utils/challengeText';
import { formatDuration } from '../../utils/format';
import { ListRow, ListSection, Notice } from '../ui';

const COUNTED_WORKOUT_TEXT = `A workout counts from ${formatDuration(MIN_COUNTED_DURATION_SEC)} and ${MIN_COUNTED_DONE_SETS} sets.`;

const SCORING_TEXTS: Record<Challenge['type'], { title: string; subtitle: string }> = {
  most_workouts: {
    title: 'Whoever trains most wins',
    subtitle: `${COUNTED_WORKOUT_TEXT} Ties share the win.`,
  },
  crew_goal: {
    title: 'Everyone has to get there',
    subtitle: `${COUNTED_WORKOUT_TEXT} It ends as soon as the last of you is done.`,
  },
  lift_gain: {
    title: 'The biggest rise in estimated max wins',
    subtitle: `Every set you tick once it's on scores, however short the workout. You start from your best of the ${BASELINE_PERIOD_MS / DAY_MS} days before, or else from your first session. Ties share the win.`,
  },
};

export function ChallengeRules({ challenge }: { challenge: Challenge }): ReactElement {
  const now = useNow(MINUTE_MS);
  const revisionTimeLeftMs = getFinalResultTime(challenge) - now;
  return (
    <>
      {challenge.closeReason === 'window_ended' && revisionTimeLeftMs > 0 && (
        <Notice
          icon="schedule"
          message={`Final in ${formatTimeLeft(revisionTimeLeftMs)}. Until then, a workout that started in time and syncs late still counts.`}
        />
      )}
      <ListSection title="How it works">
        <ListRow
          icon="event"
          title={formatChallengeDates(challenge, now)}
          subtitle={`${formatChallengeDuration(challenge)}, in each lifter's own time zone`}
        />
        <ListRow icon="flag" {...SCORING_TEXTS[challenge.type]} />
        {isScoredInPercent(challenge) && (
          <ListRow
            icon="percent"
            title="Scored in percent"
            subtitle="Your gain counts as a share of your own starting max, to one decimal, so a lighter lifter can win."
          />
        )}
      </ListSection>
    </>
  );
}
