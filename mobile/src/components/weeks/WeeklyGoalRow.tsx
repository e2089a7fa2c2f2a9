import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { useState, type ReactElement } from 'react';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { updateWeeklyGoal } from '../../stores/weeks/weeksStore';
import { formatCount } from '../../utils/format';
import { describeGoalChanges } from '../../utils/weekText';
import { WeeklyGoalStepper } from '../crews/WeeklyGoalStepper';
import { Button, ListRow, Sheet, Text } from '../ui';

function WeeklyGoalSheet({ week, onClose }: { week: CrewWeek; onClose: () => void }): ReactElement {
  const [weeklyGoal, setWeeklyGoal] = useState(week.pendingGoal ?? week.weeklyGoal);
  return (
    <Sheet title="Weekly goal" onClose={onClose}>
      <Text color="textSecondary">
        Workouts each member needs to keep the streak going. A new goal starts with a new week, so
        this one stays at {week.weeklyGoal}.
      </Text>
      <WeeklyGoalStepper value={weeklyGoal} onChange={setWeeklyGoal} />
      <Button
        label="Save goal"
        onPress={() => updateWeeklyGoal(week.crew.id, weeklyGoal).then(onClose)}
      />
    </Sheet>
  );
}

/** The goal and any pending change. The owner can edit it. */
export function WeeklyGoalRow({ crewId }: { crewId: string }): ReactElement | null {
  const week = useCrewWeek(crewId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!week) return null;
  const isOwner = week.viewer.user.role === 'owner';
  return (
    <>
      <ListRow
        icon="flag"
        title="Weekly goal"
        subtitle={describeGoalChanges(week)}
        value={formatCount(week.weeklyGoal, 'workout')}
        onPress={isOwner ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <WeeklyGoalSheet week={week} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
