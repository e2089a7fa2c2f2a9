import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import {
  isCancelled,
  listUpcomingOccurrences,
  type Occurrence,
} from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { useState, type ReactElement } from 'react';
import {
  answerPlannedWorkout,
  confirmCancelDate,
} from '../../actions/planned-workouts/plannedWorkoutActions';
import { setDateCancelled } from '../../stores/planned-workouts/plannedWorkoutMutations';
import { capitalizeText } from '../../utils/format';
import { formatAnnouncedTime } from '../../utils/plannedWorkoutText';
import { ActionSheet, ListRow, ListSection, Pill, type SheetAction } from '../ui';
import { useAttendance } from './useAttendance';

const INITIAL_WEEK_COUNT = 4;

const formatTitle = ({ startsAt }: Occurrence): string =>
  formatAnnouncedTime({ startsAt, isWeekly: false });

function WeekRow({
  occurrence,
  onPress,
}: {
  occurrence: Occurrence;
  onPress?: () => void;
}): ReactElement {
  const { isViewerIn, summary } = useAttendance(occurrence);
  const title = formatTitle(occurrence);
  if (isCancelled(occurrence))
    return <ListRow title={title} subtitle="Cancelled" onPress={onPress} />;
  const answerPill = isViewerIn ? <Pill label="In" tone="accent" /> : <Pill label="Out" />;
  return (
    <ListRow
      title={title}
      subtitle={capitalizeText(summary)}
      trailing={isViewerIn === undefined ? undefined : answerPill}
      onPress={onPress}
    />
  );
}

function listWeekActions(occurrence: Occurrence, canManage: boolean): (SheetAction | false)[] {
  const {
    plannedWorkout: { id },
    date,
  } = occurrence;
  if (isCancelled(occurrence)) {
    return [
      {
        icon: 'event',
        title: 'Put this week back on',
        onPress: () => setDateCancelled(id, date, false),
      },
    ];
  }
  return [
    {
      icon: 'check',
      title: "I'm in this week",
      onPress: () => answerPlannedWorkout(id, date, true),
    },
    {
      icon: 'close',
      title: "I'm out this week",
      onPress: () => answerPlannedWorkout(id, date, false),
    },
    canManage && {
      icon: 'event-busy',
      title: 'Cancel this week for everyone',
      isDestructive: true,
      onPress: () => confirmCancelDate(occurrence),
    },
  ];
}

interface UpcomingWeeksProps {
  plannedWorkout: PlannedWorkout;
  canManage: boolean;
  now: number;
}

export function UpcomingWeeks({
  plannedWorkout,
  canManage,
  now,
}: UpcomingWeeksProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const occurrences = listUpcomingOccurrences(
    plannedWorkout,
    now,
    isExpanded ? undefined : INITIAL_WEEK_COUNT,
  );
  const selected = occurrences.find(({ date }) => date === selectedDate);
  return (
    <>
      <ListSection title="Coming weeks">
        {occurrences.map((occurrence) => (
          <WeekRow
            key={occurrence.date}
            occurrence={occurrence}
            onPress={
              canManage || !isCancelled(occurrence)
                ? () => setSelectedDate(occurrence.date)
                : undefined
            }
          />
        ))}
        {!isExpanded && (
          <ListRow
            icon="expand-more"
            title="More weeks"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListSection>
      {selected && (
        <ActionSheet
          title={formatTitle(selected)}
          actions={listWeekActions(selected, canManage)}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}
