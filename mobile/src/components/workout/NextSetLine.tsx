import { findSet } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUnit } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { formatSet } from '../../utils/format';
import { formatSetTarget } from '../../utils/planText';
import { Text } from '../ui';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';

/** "Next: Squat, 5 reps" */
export function NextSetLine({ editor }: { editor: WorkoutEditor }): ReactElement {
  const unit = useUnit();
  const text = useStore(editor, ({ workout, currentSetId }) => {
    const location = currentSetId === null ? undefined : findSet(workout, currentSetId);
    if (!location) return 'That was your last set';
    const { name, trackingType } = getExercise(location.block.exerciseId);
    const { target } = location.set;
    if (target) return `Next: ${name}, ${formatSetTarget(target, trackingType, unit)}`;
    return `Next: ${name}, ${formatSet({ ...location.set, weightKg: 0 }, trackingType, unit)}`;
  });
  return (
    <Text variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
      {text}
    </Text>
  );
}
