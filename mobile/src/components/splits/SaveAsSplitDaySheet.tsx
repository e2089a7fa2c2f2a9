import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY } from '@rackmates/core/models/limits';
import type { Split, SplitDay } from '@rackmates/core/models/splits';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { createItemFromTemplate, insertDay } from '@rackmates/core/rules/splitEditing';
import type { ReactElement } from 'react';
import { checkSplitLimit, createSplit, updateSplit } from '../../actions/splits/splitActions';
import { openScreen } from '../../navigation/routes/navigation';
import { getServices } from '../../services/appServices';
import { findOrCreateExercise } from '../../stores/exercises/exercisesStore';
import { showErrorToast, showToast } from '../../stores/overlays/toastStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { formatSplitTotals } from '../../utils/splitText';
import { ActionSheet, Notice, type SheetAction } from '../ui';
import { DEFAULT_SPLIT_NAME } from './useSplitBuilder';

/** Copies another user's custom exercises into the viewer's own. */
function createDay({ name, items }: WorkoutTemplate): SplitDay {
  const { generateId } = getServices();
  return {
    id: generateId(),
    name,
    items: items.slice(0, MAX_ITEMS_PER_SPLIT_DAY).map((item) =>
      createItemFromTemplate(generateId(), {
        ...item,
        exercise: findOrCreateExercise(item.exercise),
      }),
    ),
  };
}

/** Adds the day to `split`, or to a new split when it is omitted. */
function saveDay(template: WorkoutTemplate, split?: Split): void {
  if (!split && !checkSplitLimit()) return;
  if (split && split.days.length >= MAX_DAYS_PER_SPLIT) {
    return showToast({
      message: `A split holds up to ${MAX_DAYS_PER_SPLIT} days. Choose another.`,
      isError: true,
    });
  }
  const { id: splitId, name } = split ?? {
    id: getServices().generateId(),
    name: DEFAULT_SPLIT_NAME,
  };
  try {
    const day = createDay(template);
    if (split) updateSplit(splitId, ({ days }) => ({ days: insertDay(days, day) }));
    else createSplit(splitId, { name, days: [day] });
    showToast({
      message: `Added to ${name}`,
      action: { label: 'View', onPress: () => openScreen('SplitBuilder', { splitId }) },
    });
  } catch (error) {
    showErrorToast(error);
  }
}

interface SaveAsSplitDaySheetProps {
  template: WorkoutTemplate;
  onClose: () => void;
}

export function SaveAsSplitDaySheet({ template, onClose }: SaveAsSplitDaySheetProps): ReactElement {
  const splitActions = useSplits().map((split, index): SheetAction => ({
    title: split.name,
    subtitle: `${index === 0 ? 'Active · ' : ''}${formatSplitTotals(split.days)}`,
    icon: 'event-note',
    onPress: () => saveDay(template, split),
  }));
  return (
    <ActionSheet
      title={`Add ${template.name} to a split`}
      onClose={onClose}
      actions={[
        ...splitActions,
        { title: 'New split', icon: 'add', onPress: () => saveDay(template) },
      ]}
    >
      {template.items.length > MAX_ITEMS_PER_SPLIT_DAY && (
        <Notice
          message={`A day holds up to ${MAX_ITEMS_PER_SPLIT_DAY} exercises, so the rest will be left out.`}
        />
      )}
    </ActionSheet>
  );
}
