import type { Split, SplitDay } from '@rackmates/core/models/splits';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { layoutStyles } from '../../theme';
import { formatDayTotals, formatNameList } from '../../utils/splitText';
import { Button, Column, Icon, ListRow, Row, Sheet, Touchable } from '../ui';

interface DayPickerSheetProps {
  split: Split;
  selectedDay: SplitDay;
  nextDay: SplitDay;
  onSelect: (dayId: string) => void;
  onClose: () => void;
}

export function DayPickerSheet({
  split,
  selectedDay,
  nextDay,
  onSelect,
  onClose,
}: DayPickerSheetProps): ReactElement {
  const createClosingHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={split.name} onClose={onClose}>
      <Column role="radiogroup" aria-label="Day to train">
        {split.days.map((day) => (
          <Touchable
            key={day.id}
            role="radio"
            aria-checked={day === selectedDay}
            disabled={day.items.length === 0}
            onPress={createClosingHandler(() => onSelect(day.id))}
          >
            <ListRow
              title={day.name}
              subtitle={
                formatNameList(day.items.map(({ exerciseId }) => getExercise(exerciseId).name)) ||
                formatDayTotals(day)
              }
              leading={
                day === selectedDay ? (
                  <Icon name="radio-button-checked" color="accent" />
                ) : (
                  <Icon name="radio-button-unchecked" color="textSecondary" />
                )
              }
              value={day === nextDay ? 'Next' : undefined}
            />
          </Touchable>
        ))}
      </Column>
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
