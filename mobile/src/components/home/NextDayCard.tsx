import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import { findDay, hasPosition, listPositionItems } from '@rackmates/core/rules/splitRotation';
import { isEqualJson } from '@rackmates/core/rules/structure';
import { memo, useState, type ReactElement } from 'react';
import { startSplitDay } from '../../actions/splits/startSplitDay';
import { useNextPosition } from '../../hooks/splits/useNextPosition';
import { openScreen } from '../../navigation/routes/navigation';
import { getExercise, useExercisesStore } from '../../stores/exercises/exercisesStore';
import { formatWeek, formatWeekdays, joinParts } from '../../utils/planText';
import { formatNameList } from '../../utils/splitText';
import { DayPickerSheet } from './DayPickerSheet';
import { HeroCard } from './HeroCard';

/** A day chosen instead of the next one lasts until a workout starts, which unmounts the card. */
export const NextDayCard = memo(function NextDayCard({ split }: { split: Split }): ReactElement {
  const [selection, setSelection] = useState<SplitPosition | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextPosition = useNextPosition(split);
  const position = selection && hasPosition(split, selection) ? selection : nextPosition;
  const day = findDay(split, position?.dayId ?? null);
  const exerciseIds = new Set(
    position && listPositionItems(split, position).map(({ exerciseId }) => exerciseId),
  );
  const exerciseNames = useExercisesStore(() =>
    formatNameList([...exerciseIds].map((id) => getExercise(id).name)),
  );

  if (!day || !position || !nextPosition) {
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
        overline={isEqualJson(position, nextPosition) ? `Next in ${split.name}` : split.name}
        title={day.name}
        summary={joinParts(
          formatWeek(split, position.weekId),
          formatWeekdays(day.weekdays),
          exerciseNames,
        )}
        details={{ label: 'Choose another day', onPress: () => setIsPickerOpen(true) }}
        action={{
          label: 'Start',
          icon: 'play-arrow',
          onPress: () => startSplitDay(split.id, position),
        }}
      />
      {isPickerOpen && (
        <DayPickerSheet
          split={split}
          selectedPosition={position}
          nextPosition={nextPosition}
          onSelect={setSelection}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
