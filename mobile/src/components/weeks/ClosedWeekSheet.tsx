import type { ClosedWeek } from '@rackmates/core/models/weeks';
import { LATE_SYNC_WINDOW_MS } from '@rackmates/core/rules/streaks';
import { getWeekEnd } from '@rackmates/core/rules/weeks';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { useCurrentUserId } from '../../stores/account/authStore';
import { formatDate, formatTime } from '../../utils/format';
import { describeClosedWeek, formatWeekRange } from '../../utils/weekText';
import { Button, Notice, Sheet, Text } from '../ui';
import { MemberProgressRow } from './MemberProgressRow';

interface ClosedWeekSheetProps {
  week: ClosedWeek;
  onClose: () => void;
}

/** Each required member's result, and the way to make up a week while late workouts still count. */
export function ClosedWeekSheet({ week, onClose }: ClosedWeekSheetProps): ReactElement {
  const viewerId = useCurrentUserId();
  const now = getNow();
  const deadline = week.closedAt + LATE_SYNC_WINDOW_MS;
  const isRestorable = week.outcome !== 'met' && now < deadline;
  const hasViewerMissed = week.progress.some(({ userId, isMet }) => userId === viewerId && !isMet);

  function addPastWorkout(): void {
    onClose();
    openScreen('PastWorkout', { date: getWeekEnd(week.weekStart) });
  }

  return (
    <Sheet title={formatWeekRange(week.weekStart, now)} onClose={onClose}>
      <Text color="textSecondary">{describeClosedWeek(week)}</Text>
      {week.outcome === 'waiting' && (
        <Text color="textSecondary">
          A first week is met when two of you reach the goal. It can&apos;t be missed.
        </Text>
      )}
      {week.progress.map(({ userId, workoutCount }, index) => (
        <MemberProgressRow
          key={userId ?? index}
          userId={userId}
          workoutCount={workoutCount}
          weeklyGoal={week.weeklyGoal}
        />
      ))}
      {week.awayUserIds?.map((userId, index) => (
        <MemberProgressRow
          key={userId ?? index}
          userId={userId}
          workoutCount={null}
          weeklyGoal={week.weeklyGoal}
        />
      ))}
      {isRestorable && (
        <Notice
          icon="history"
          message={`Trained but didn't log it? Workouts from that week still count until ${formatDate(deadline, now)}, ${formatTime(deadline)}.`}
        />
      )}
      {isRestorable && hasViewerMissed && (
        <Button label="Add past workout" onPress={addPastWorkout} />
      )}
    </Sheet>
  );
}
