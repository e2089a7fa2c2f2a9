import { assignLineToDay, assignLineToExercise } from '@rackmates/core/import/plan/planReview';
import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY } from '@rackmates/core/models/limits';
import type { PendingLine } from '@rackmates/core/models/planDrafts';
import type { SplitDay } from '@rackmates/core/models/splits';
import { useState, type ReactElement } from 'react';
import { pickExercises } from '../../actions/exercises/pickExercises';
import { getServices } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { updatePlanDraft } from '../../stores/plan-import/planImportStore';
import { ActionSheet, ChipGroup, Column, Notice, Text } from '../ui';

/** The first few words, which are the likely name in a line such as "Tbar thing 3 or 4". */
const LEADING_WORDS = /\p{L}+(?:[ '-]\p{L}+){0,3}/u;

interface AssignLineSheetProps {
  line: PendingLine;
  days: readonly SplitDay[];
  onClose: () => void;
}

export function AssignLineSheet({ line, days, onClose }: AssignLineSheetProps): ReactElement {
  const openDays = days.filter(({ items }) => items.length < MAX_ITEMS_PER_SPLIT_DAY);
  const [dayId, setDayId] = useState(
    (openDays.find(({ id }) => id === line.dayId) ?? openDays.at(-1))?.id ?? null,
  );
  const canAddDay = days.length < MAX_DAYS_PER_SPLIT;
  const canAddItem = dayId !== null || canAddDay;
  const { generateId } = getServices();
  const unit = useUnit();

  async function assignExercise(): Promise<void> {
    const [exercise] = await pickExercises({
      title: 'Which exercise is it?',
      maxCount: 1,
      initialQuery: LEADING_WORDS.exec(line.text)?.[0],
    });
    if (exercise)
      updatePlanDraft((draft) =>
        assignLineToExercise(draft, line, { exercise, dayId }, { generateId, unit }),
      );
  }

  return (
    <ActionSheet
      title="What is this line?"
      onClose={onClose}
      actions={[
        canAddItem && {
          title: 'An exercise',
          subtitle: 'Choose it from the list, or create it',
          icon: 'fitness-center',
          onPress: assignExercise,
        },
        canAddDay && {
          title: 'The name of a day',
          subtitle: 'Start a new day with the exercises below it',
          icon: 'event-note',
          onPress: () => updatePlanDraft((draft) => assignLineToDay(draft, line, generateId())),
        },
      ]}
    >
      <Text color="textSecondary" numberOfLines={4}>
        “{line.text}”
      </Text>
      {!canAddItem && <Notice message="This split is full. Remove an exercise or a day first." />}
      {openDays.length > 1 && (
        <Column>
          <Text variant="captionBold" color="textSecondary">
            Add an exercise to
          </Text>
          <ChipGroup
            label="Day"
            options={openDays.map(({ id, name }) => ({ value: id, label: name }))}
            value={dayId}
            onChange={setDayId}
          />
        </Column>
      )}
    </ActionSheet>
  );
}
