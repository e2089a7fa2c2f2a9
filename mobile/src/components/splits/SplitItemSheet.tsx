import type { ItemAnnotation, PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { SplitDay, SplitItem } from '@rackmates/core/models/splits';
import { replaceItemExercise } from '@rackmates/core/rules/setGroupEditing';
import {
  insertItems,
  removeElement,
  setSupersetWithNext,
  updateDayItems,
  updateElement,
} from '@rackmates/core/rules/splitEditing';
import { normalizeTargets } from '@rackmates/core/rules/splitTargets';
import { isSupersetWithNext } from '@rackmates/core/rules/supersets';
import type { ReactElement } from 'react';
import { pickExercises } from '../../actions/exercises/pickExercises';
import { useUnit } from '../../stores/account/authStore';
import { showToast } from '../../stores/overlays/toastStore';
import { layoutStyles } from '../../theme';
import { formatItemTargets } from '../../utils/planText';
import { Button, Column, ListRow, Notice, Row, Sheet, SwitchRow } from '../ui';
import { getItemExercise } from './itemExercise';
import { TargetSteppers } from './TargetSteppers';
import type { DaysUpdater } from './useSplitBuilder';

interface SplitItemSheetProps {
  day: SplitDay;
  item: SplitItem;
  annotations: PlanAnnotations | undefined;
  updateDays: DaysUpdater;
  onOpenDetails: () => void;
  onClose: () => void;
}

function describeSource({ sourceText }: ItemAnnotation, isNewExercise: boolean): string {
  const source = `Your plan says “${sourceText}”.`;
  return isNewExercise
    ? `${source} It will be added as your own exercise unless you replace it.`
    : source;
}

export function SplitItemSheet({
  day,
  item,
  annotations,
  updateDays,
  onOpenDetails,
  onClose,
}: SplitItemSheetProps): ReactElement {
  const annotation = annotations?.itemsById[item.id];
  const exercise = getItemExercise(item, annotations);
  const newExercise = annotations?.newExercisesById[item.exerciseId];
  const itemIndex = day.items.indexOf(item);
  const unit = useUnit();
  const isSimple = !item.setGroups?.length && item.rule?.type !== 'stages';
  const nextItem = day.items[itemIndex + 1];

  const updateItems = (update: (items: SplitItem[]) => SplitItem[]): void =>
    updateDays((days) => updateDayItems(days, day.id, update));
  const updateItem = (update: (storedItem: SplitItem) => SplitItem): void =>
    updateItems((items) => updateElement(items, item.id, update));

  async function replaceExercise(): Promise<void> {
    onClose();
    const [replacement] = await pickExercises({
      title: 'Replace exercise',
      maxCount: 1,
      initialQuery: newExercise?.name,
      replacedExerciseId: item.exerciseId,
    });
    if (replacement) updateItem((storedItem) => replaceItemExercise(storedItem, replacement));
  }

  function removeItem(): void {
    onClose();
    updateItems((items) => removeElement(items, item.id));
    showToast({
      message: `${exercise.name} removed`,
      action: {
        label: 'Undo',
        onPress: () =>
          updateItems((items) => insertItems(removeElement(items, item.id), [item], itemIndex)),
      },
    });
  }

  return (
    <Sheet title={exercise.name} onClose={onClose}>
      {annotation && <Notice message={describeSource(annotation, newExercise !== undefined)} />}
      <Column>
        {isSimple && (
          <TargetSteppers
            trackingType={exercise.trackingType}
            targets={normalizeTargets(item, exercise.trackingType)}
            onChange={(targets) => updateItem((storedItem) => ({ ...storedItem, ...targets }))}
          />
        )}
        {nextItem && (
          <SwitchRow
            title="Superset"
            subtitle={`With ${getItemExercise(nextItem, annotations).name}`}
            isOn={isSupersetWithNext(day.items, itemIndex)}
            onChange={(isOn) => updateItems((items) => setSupersetWithNext(items, item.id, isOn))}
          />
        )}
        <ListRow
          title="More options"
          subtitle={
            isSimple
              ? 'Different sets, progression, rest and a note'
              : formatItemTargets(item, exercise.trackingType, unit)
          }
          onPress={onOpenDetails}
        />
      </Column>
      <Row gap="sm">
        <Button
          label="Replace"
          icon="swap-horiz"
          variant="secondary"
          size="medium"
          onPress={replaceExercise}
          style={layoutStyles.fill}
        />
        <Button
          label="Remove"
          icon="delete-outline"
          variant="destructive"
          size="medium"
          onPress={removeItem}
          style={layoutStyles.fill}
        />
      </Row>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
