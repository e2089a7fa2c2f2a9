import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { canChangeStage, canRevertChange } from '@rackmates/core/rules/progression/overrides';
import { useState, type ReactElement } from 'react';
import {
  changeStage,
  changeTrainingMax,
  toggleWeightChange,
} from '../../../actions/workout/planOverrides';
import { useSheetDismissal } from '../../../hooks/ui/useSheetDismissal';
import { findPlannedItem, usePlannedItem } from '../../../stores/splits/splitsStore';
import { closeSheet, openSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { formatStage } from '../../../utils/planText';
import { DraftErrorContext, useDraftErrors } from '../../splits/draftErrors';
import { WeightField } from '../../splits/NumberField';
import { ActionSheet, Button, Sheet, type SheetAction } from '../../ui';

interface BlockPlanSheetProps {
  editor: WorkoutEditor;
  block: WorkoutBlock;
}

/** The entries of a block's menu that overrule its plan. */
export function listPlanActions({ editor, block }: BlockPlanSheetProps): (SheetAction | false)[] {
  const { id: blockId, plan } = block;
  const item = findPlannedItem(block)?.item;
  if (!editor.isActive || !plan || !item) return [];
  return [
    Boolean(plan.reason && canRevertChange(plan.reason)) && {
      title: "Keep last time's weight",
      icon: 'undo',
      onPress: () => toggleWeightChange(editor, blockId),
    },
    plan.trainingMaxKg !== undefined && {
      title: 'Change training max',
      icon: 'percent',
      onPress: () => openSheet(editor, { type: 'trainingMax', blockId }),
    },
    item.rule?.type === 'stages' &&
      canChangeStage(block) && {
        title: 'Change stage',
        icon: 'stairs',
        onPress: () => openSheet(editor, { type: 'stage', blockId }),
      },
  ];
}

export function StageSheet({ editor, block }: BlockPlanSheetProps): ReactElement | null {
  const rule = usePlannedItem(block)?.item.rule;
  if (rule?.type !== 'stages') return null;
  return (
    <ActionSheet
      title="Change stage"
      onClose={() => closeSheet(editor)}
      actions={rule.stages.map((stage, index) => ({
        title: formatStage(stage),
        isSelected: index === block.plan?.stageIndex,
        onPress: () => changeStage(editor, block.id, stage, index),
      }))}
    />
  );
}

export function TrainingMaxSheet({ editor, block }: BlockPlanSheetProps): ReactElement {
  const plannedItem = usePlannedItem(block);
  const [weightKg, setWeightKg] = useState(block.plan?.trainingMaxKg ?? 0);
  const [hasError, changeErrorCount] = useDraftErrors();
  const isDirty = weightKg !== block.plan?.trainingMaxKg;
  const { sheetKey, dismissSheet } = useSheetDismissal(isDirty, () => closeSheet(editor));

  function saveTrainingMax(): void {
    if (plannedItem) changeTrainingMax(editor, plannedItem, weightKg);
    closeSheet(editor);
  }

  return (
    <Sheet key={sheetKey} title="Change training max" onClose={dismissSheet}>
      <DraftErrorContext value={changeErrorCount}>
        <WeightField
          label="Training max"
          hint="For the sets you have left today, and from now on."
          min={1}
          value={weightKg}
          onChange={setWeightKg}
        />
      </DraftErrorContext>
      <Button label="Save" disabled={hasError} onPress={saveTrainingMax} />
    </Sheet>
  );
}
