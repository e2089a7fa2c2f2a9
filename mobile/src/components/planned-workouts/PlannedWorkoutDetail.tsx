import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { getPlannedWorkoutName } from '@rackmates/core/rules/plannedWorkouts/announcements';
import {
  isAttending,
  listAttendedOccurrences,
} from '@rackmates/core/rules/plannedWorkouts/attendance';
import { canManagePlannedWorkout } from '@rackmates/core/rules/plannedWorkouts/changes';
import type { Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { isStartable } from '@rackmates/core/rules/plannedWorkouts/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { confirmCancelPlannedWorkout } from '../../actions/planned-workouts/plannedWorkoutActions';
import { goBack, openScreen, replaceScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrew, useCrews } from '../../stores/crews/crewsStore';
import { findThreadName } from '../../stores/planned-workouts/threadNames';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { formatStartTime } from '../../utils/plannedWorkoutText';
import { joinParts } from '../../utils/planText';
import { SplitPreview } from '../splits/sharing/SplitPreview';
import { AfterPaint, IconButton, ListRow, ListSection, Notice, Screen, ScreenHeader } from '../ui';
import { OccurrenceSummary } from './OccurrenceSummary';
import { ReminderSection } from './ReminderSection';
import { StartButton } from './StartButton';
import { UpcomingWeeks } from './UpcomingWeeks';

function CancelRow({ plannedWorkout }: { plannedWorkout: PlannedWorkout }): ReactElement {
  const navigation = useNavigation();
  async function cancelWorkout(): Promise<void> {
    // The user may have left the screen while the request was in flight.
    if ((await confirmCancelPlannedWorkout(plannedWorkout)) && navigation.isFocused()) goBack();
  }
  return (
    <ListSection>
      <ListRow
        icon="event-busy"
        title="Cancel for everyone"
        isDestructive
        trailing={null}
        onPress={cancelWorkout}
      />
    </ListSection>
  );
}

interface PlannedWorkoutDetailProps {
  occurrence: Occurrence;
  /** The next occurrence of each other workout that is planned in the same thread. */
  otherOccurrences: readonly Occurrence[];
  now: number;
}

export function PlannedWorkoutDetail({
  occurrence,
  otherOccurrences,
  now,
}: PlannedWorkoutDetailProps): ReactElement {
  const { plannedWorkout } = occurrence;
  const { id: plannedWorkoutId, threadId, schedule, day } = plannedWorkout;
  const viewerId = useCurrentUserId();
  const threadName = findThreadName(useCrews(), threadId, viewerId);
  const role = useCrew(threadId)?.members.find(({ id }) => id === viewerId)?.role;
  const isOffline = useIsOffline();
  const canManage = canManagePlannedWorkout(plannedWorkout, viewerId, role);
  const canStart = isAttending(occurrence, viewerId) && isStartable(occurrence, now);
  return (
    <Screen
      header={
        <ScreenHeader
          title={getPlannedWorkoutName(plannedWorkout)}
          subtitle={threadName && `With ${threadName}`}
        >
          {canManage && (
            <IconButton
              icon="edit"
              label="Edit planned workout"
              onPress={() => openScreen('PlannedWorkoutEditor', { threadId, plannedWorkoutId })}
            />
          )}
        </ScreenHeader>
      }
      footer={canStart ? <StartButton occurrence={occurrence} size="large" /> : undefined}
    >
      <OccurrenceSummary occurrence={occurrence} now={now} />
      {isOffline && <Notice icon="cloud-off" message="Offline. Your answer will send later." />}
      {listAttendedOccurrences([plannedWorkout], viewerId, now).length > 0 && (
        <ReminderSection plannedWorkoutId={plannedWorkoutId} />
      )}
      {schedule.isWeekly && (
        <UpcomingWeeks plannedWorkout={plannedWorkout} canManage={canManage} now={now} />
      )}
      {day && <SplitPreview snapshot={day} />}
      <AfterPaint>
        {otherOccurrences.length > 0 && (
          <ListSection title="Also planned in this chat">
            {otherOccurrences.map(({ plannedWorkout: other, startsAt }) => (
              <ListRow
                key={other.id}
                title={joinParts(getPlannedWorkoutName(other), formatStartTime(startsAt, now))}
                subtitle={other.location ?? undefined}
                onPress={() => replaceScreen('PlannedWorkout', { plannedWorkoutId: other.id })}
              />
            ))}
          </ListSection>
        )}
        {canManage && <CancelRow plannedWorkout={plannedWorkout} />}
      </AfterPaint>
    </Screen>
  );
}
