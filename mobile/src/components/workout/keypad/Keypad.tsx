import {
  getFieldStep,
  MAX_FIELD_VALUES,
  type SetField,
} from '@rackmates/core/rules/editing/setInput';
import { getSetPosition, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { changeSetDone, stepSetField } from '../../../actions/workout/setActions';
import { useUnit } from '../../../stores/account/authStore';
import { useExercise, useExercisePreference } from '../../../stores/exercises/exercisesStore';
import { closeSheet, openSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import {
  formatFieldValue,
  formatWeightUnit,
  getCountField,
  SET_FIELD_LABELS,
} from '../../../utils/setFields';
import { formatSetName } from '../../../utils/workoutText';
import { Button, Column, IconButton, Row, Text } from '../../ui';
import { BarButton } from './BarPicker';
import { KeypadKey, KeypadKeys } from './KeypadKeys';
import { KeypadPanel } from './KeypadPanel';
import { KeypadValue } from './KeypadValue';
import { StopwatchButton } from './StopwatchButton';
import { useKeypadInput } from './useKeypadInput';

interface KeypadProps extends SetLocation {
  editor: WorkoutEditor;
  field: SetField;
}

export function Keypad({ editor, block, set, field }: KeypadProps): ReactElement {
  const unit = useUnit();
  const exercise = useExercise(block.exerciseId);
  const step = getFieldStep(field, unit, useExercisePreference(exercise.id).weightStepKg);
  const { typedText, isPastLimit, replaceText, pressKey } = useKeypadInput(editor, set, field);
  const isBarbell = exercise.barType === 'barbell';
  const [panelState, setPanelState] = useState<'closed' | 'open' | 'bar'>(
    isBarbell ? 'open' : 'closed',
  );

  const isWeight = field === 'weightKg';
  const hasPlates = isBarbell && isWeight;
  const platesPanelType = panelState === 'bar' ? 'bar' : 'plates';
  const valueText = formatFieldValue(set, field, unit);

  function advanceField(): void {
    if (isWeight)
      openSheet(editor, { type: 'keypad', setId: set.id, field: getCountField(exercise) });
    else changeSetDone(editor, set.id, true);
  }

  return (
    <>
      <Column>
        {isPastLimit ? (
          <Text role="alert" variant="overline" color="error">
            Max {formatFieldValue(MAX_FIELD_VALUES, field, unit)}
          </Text>
        ) : (
          <Text variant="overline" color="accent" numberOfLines={1} ellipsizeMode="middle">
            {exercise.name} · {formatSetName(getSetPosition({ block, set }))}
          </Text>
        )}
        <Row>
          <KeypadValue
            label={SET_FIELD_LABELS[field]}
            text={field === 'durationSec' ? valueText : (typedText ?? valueText)}
            unitText={isWeight ? formatWeightUnit(exercise, unit) : SET_FIELD_LABELS[field]}
            onChangeText={replaceText}
          />
          {hasPlates && (
            <BarButton
              exerciseId={exercise.id}
              isExpanded={panelState === 'bar'}
              onPress={() => setPanelState(panelState === 'bar' ? 'open' : 'bar')}
            />
          )}
          {field === 'durationSec' && editor.isActive && (
            <StopwatchButton key={set.id} editor={editor} setId={set.id} />
          )}
          <IconButton
            icon="keyboard-hide"
            label="Close keypad"
            color="textSecondary"
            onPress={() => closeSheet(editor)}
            style={styles.closeButton}
          />
        </Row>
      </Column>
      {panelState !== 'closed' && (
        <KeypadPanel
          editor={editor}
          exerciseId={exercise.id}
          set={set}
          type={hasPlates ? platesPanelType : 'rpe'}
          onSelectBar={() => setPanelState('open')}
        />
      )}
      <KeypadKeys hasDecimals={isWeight} onPressKey={pressKey}>
        <KeypadKey label={`+${step}`} onPress={() => stepSetField(editor, set.id, field, 1)} />
        <KeypadKey label={`−${step}`} onPress={() => stepSetField(editor, set.id, field, -1)} />
        <KeypadKey
          label={hasPlates ? 'Plates' : 'RPE'}
          color="accent"
          aria-expanded={panelState !== 'closed'}
          onPress={() => setPanelState(panelState === 'closed' ? 'open' : 'closed')}
        />
        {/* A double tap on Next must not tick the set; a tap that follows a typed digit is never one. */}
        <Button
          label={isWeight ? 'Next' : 'Done'}
          size="medium"
          isRepeatable={typedText !== null}
          onPress={advanceField}
          style={styles.nextKey}
        />
      </KeypadKeys>
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -spacing.sm },
  nextKey: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
