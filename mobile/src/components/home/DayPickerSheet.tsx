import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import { listPositionItems } from '@rackmates/core/rules/splitRotation';
import { isEqualJson } from '@rackmates/core/rules/structure';
import { useState, type ReactElement } from 'react';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { openScreen } from '../../navigation/routes/navigation';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { layoutStyles } from '../../theme';
import { formatWeekdays, joinParts } from '../../utils/planText';
import { formatNameList } from '../../utils/splitText';
import { WeekChips } from '../splits/WeekChips';
import { Button, Column, Icon, ListRow, Row, Sheet, Touchable } from '../ui';

interface DayPickerSheetProps {
  split: Split;
  selectedPosition: SplitPosition;
  nextPosition: SplitPosition;
  onSelect: (position: SplitPosition) => void;
  onClose: () => void;
}

export function DayPickerSheet({
  split,
  selectedPosition,
  nextPosition,
  onSelect,
  onClose,
}: DayPickerSheetProps): ReactElement {
  const [weekId, setWeekId] = useState(selectedPosition.weekId);
  const createClosingHandler = (action: () => unknown) => (): unknown => {
    onClose();
    return action();
  };
  return (
    <Sheet title={split.name} onClose={onClose}>
      <WeekChips
        weeks={split.weeks}
        nextWeekId={nextPosition.weekId}
        value={weekId}
        onChange={setWeekId}
      />
      <Column role="radiogroup" aria-label="Day to train">
        {split.days.map((day) => {
          const position = { dayId: day.id, weekId, cycle: nextPosition.cycle };
          const names = listPositionItems(split, position).map(
            ({ exerciseId }) => getExercise(exerciseId).name,
          );
          const isSelected = isEqualJson(position, selectedPosition);
          return (
            <Touchable
              key={day.id}
              role="radio"
              aria-checked={isSelected}
              disabled={names.length === 0}
              onPress={createClosingHandler(() => onSelect(position))}
            >
              <ListRow
                title={day.name}
                subtitle={joinParts(
                  formatWeekdays(day.weekdays),
                  formatNameList([...new Set(names)]) || 'No exercises yet',
                )}
                leading={
                  isSelected ? (
                    <Icon name="radio-button-checked" color="accent" />
                  ) : (
                    <Icon name="radio-button-unchecked" color="textSecondary" />
                  )
                }
                value={isEqualJson(position, nextPosition) ? 'Next' : undefined}
              />
            </Touchable>
          );
        })}
      </Column>
      <Row gap="sm">
        <Button
          label="See the plan"
          variant="tonal"
          size="medium"
          onPress={createClosingHandler(() => openScreen('SplitOverview', { splitId: split.id }))}
          style={layoutStyles.fill}
        />
        <Button
          label="Empty workout"
          variant="tonal"
          size="medium"
          onPress={createClosingHandler(() => startWorkout())}
          style={layoutStyles.fill}
        />
      </Row>
      <Row gap="sm">
        <Button
          label="Edit split"
          icon="edit"
          variant="secondary"
          size="medium"
          onPress={createClosingHandler(() => openScreen('SplitBuilder', { splitId: split.id }))}
          style={layoutStyles.fill}
        />
        <Button
          label="All splits"
          icon="event-note"
          variant="secondary"
          size="medium"
          onPress={createClosingHandler(() => openScreen('Splits'))}
          style={layoutStyles.fill}
        />
      </Row>
    </Sheet>
  );
}
