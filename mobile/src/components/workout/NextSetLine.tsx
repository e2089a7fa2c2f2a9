import { findSet } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { getCurrentUser } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import type { EditorState, WorkoutEditor } from '../../stores/workout/editor';
import { layoutStyles } from '../../theme';
import { formatSet } from '../../utils/format';
import { formatSetTarget } from '../../utils/planText';
import { Row, Text } from '../ui';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';

interface NextSetLineProps {
  editor: WorkoutEditor;
  hint?: string;
}

function selectNextSetText({ workout, currentSetId }: EditorState): string {
  const location = currentSetId === null ? undefined : findSet(workout, currentSetId);
  if (!location) return 'That was your last set';
  const { unit } = getCurrentUser();
  const { name, trackingType } = getExercise(location.block.exerciseId);
  const { target } = location.set;
  if (target) return `Next: ${name}, ${formatSetTarget(target, trackingType, unit)}`;
  return `Next: ${name}, ${formatSet({ ...location.set, weightKg: 0 }, trackingType, unit)}`;
}

/** "Next: Squat, 5 reps", or "Next: Squat, 3 or more. 7 reps is a record." */
export function NextSetLine({ editor, hint }: NextSetLineProps): ReactElement {
  const text = useDeferredStore(editor, selectNextSetText);
  return (
    <Row gap="xs">
      <Text
        variant="captionBold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {hint === undefined ? text : `${text}.`}
      </Text>
      {hint !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 0 } });
