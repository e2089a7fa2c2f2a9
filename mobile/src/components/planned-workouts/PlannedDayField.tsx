import type { PlannedDay } from '@rackmates/core/models/plannedWorkouts';
import type { Split, SplitDay } from '@rackmates/core/models/splits';
import {
  createPlannedDay,
  selectDayWeekId,
} from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { useState, type ReactElement } from 'react';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getNextPosition } from '../../stores/splits/progression';
import { useSplits } from '../../stores/splits/splitsStore';
import { ActionSheet, Column, ListRow, ListSection, Text } from '../ui';

function buildPlannedDay(split: Split, day: SplitDay): PlannedDay {
  const weekId = selectDayWeekId(split, day, getNextPosition(split)?.weekId ?? null);
  return createPlannedDay(day, weekId, getExercise);
}

interface PlannedDayFieldProps {
  plannedDay: PlannedDay | null;
  onChange: (plannedDay: PlannedDay | null) => void;
}

/** Renders nothing for a user who has no day to choose or remove. */
export function PlannedDayField({
  plannedDay,
  onChange,
}: PlannedDayFieldProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const dayActions = useSplits().flatMap((split) =>
    split.days
      .filter(({ items }) => items.length > 0)
      .map((day) => ({
        title: day.name,
        subtitle: split.name,
        isSelected: day.id === plannedDay?.days[0]?.id,
        onPress: () => onChange(buildPlannedDay(split, day)),
      })),
  );
  if (dayActions.length === 0 && !plannedDay) return null;
  return (
    <Column gap="sm">
      <ListSection>
        <ListRow
          icon="fitness-center"
          title="Split day"
          value={plannedDay?.name ?? 'None'}
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      {plannedDay && (
        <Text variant="caption" color="textSecondary">
          Everyone gets its exercises, sets and reps. Your weights and notes stay private.
        </Text>
      )}
      {isOpen && (
        <ActionSheet
          title="Split day"
          actions={[
            { title: 'None', isSelected: !plannedDay, onPress: () => onChange(null) },
            ...dayActions,
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
