import type { Split } from '@rackmates/core/models/splits';
import { createDayTemplate, findNextDay } from '@rackmates/core/rules/splitRotation';
import { useState, type ReactElement } from 'react';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { openScreen } from '../../navigation/routes/navigation';
import { getExercise, useExercisesStore } from '../../stores/exercises/exercisesStore';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { formatNameList } from '../../utils/splitText';
import { DayPickerSheet } from './DayPickerSheet';
import { HeroCard } from './HeroCard';

/** A day chosen instead of the next one lasts until a workout starts, which unmounts the card. */
export function NextDayCard({ split }: { split: Split }): ReactElement {
  const [selectedDayId, setSelectedDayId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextDay = useWorkoutsStore(({ finishedWorkouts }) =>
    findNextDay(split.days, finishedWorkouts),
  );
  const day =
    split.days.find(({ id, items }) => id === selectedDayId && items.length > 0) ?? nextDay;
  const summary = useExercisesStore(() =>
    formatNameList(day?.items.map(({ exerciseId }) => getExercise(exerciseId).name) ?? []),
  );

  if (!day || !nextDay) {
    return (
      <HeroCard
        overline="Your split"
        title={split.name}
        summary="Add exercises to a day to start training with it."
        details={{ label: 'All splits', onPress: () => openScreen('Splits') }}
        action={{
          label: 'Edit split',
          icon: 'edit',
          onPress: () => openScreen('SplitBuilder', { splitId: split.id }),
        }}
      />
    );
  }
  return (
    <>
      <HeroCard
        overline={day === nextDay ? `Next in ${split.name}` : split.name}
        title={day.name}
        summary={summary}
        details={{ label: 'Choose another day', onPress: () => setIsPickerOpen(true) }}
        action={{
          label: 'Start',
          icon: 'play-arrow',
          onPress: () => startWorkout(createDayTemplate(day, getExercise)),
        }}
      />
      {isPickerOpen && (
        <DayPickerSheet
          split={split}
          selectedDay={day}
          nextDay={nextDay}
          onSelect={setSelectedDayId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
