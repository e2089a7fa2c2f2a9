import {
  acceptsDecimals,
  getFieldStep,
  getInputUnits,
  MAX_FIELD_VALUES,
} from '@rackmates/core/rules/editing/setInput';
import { getSetFields, type SetField } from '@rackmates/core/rules/tracking';
import { getSetPosition, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { changeSetDone, stepSetField } from '../../../actions/workout/setActions';
import { useUnit } from '../../../stores/account/authStore';
import { useExercise, useWeightSetting } from '../../../stores/exercises/exercisesStore';
import { closeSheet, openSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { formatPace } from '../../../utils/format';
import { formatFieldUnit, formatFieldValue, SET_FIELD_LABELS } from '../../../utils/setFields';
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
  const units = getInputUnits(exercise.trackingType, unit);
  const step = getFieldStep(field, units, useWeightSetting(exercise.id, 'weightStep'));
  const { typedText, isPastLimit, replaceText, pressKey } = useKeypadInput(editor, set, field);
  const isBarbell = exercise.barType === 'barbell';
  const [panelState, setPanelState] = useState<'closed' | 'open' | 'bar'>(
    isBarbell ? 'open' : 'closed',
  );

  const [, lastField] = getSetFields(exercise.trackingType, set);
  const hasPlates = isBarbell && field === 'weightKg';
  const platesPanelType = panelState === 'bar' ? 'bar' : 'plates';
  const valueText = formatFieldValue(set, field, units);
  const titleParts = [
    exercise.name,
    formatSetName(getSetPosition({ block, set })),
    formatPace(set, exercise.trackingType, unit),
  ];

  function advanceField(): void {
    if (field === lastField) changeSetDone(editor, set.id, true);
    else openSheet(editor, { type: 'keypad', setId: set.id, field: lastField });
  }

  return (
    <>
      <Column>
        {isPastLimit ? (
          <Text role="alert" variant="overline" color="error">
            Max {formatFieldValue(MAX_FIELD_VALUES, field, units)}
          </Text>
        ) : (
          <Text variant="overline" color="accent" numberOfLines={1} ellipsizeMode="middle">
            {titleParts.filter(Boolean).join(' · ')}
          </Text>
        )}
        <Row>
          <KeypadValue
            label={SET_FIELD_LABELS[field]}
            text={field === 'durationSec' ? valueText : (typedText ?? valueText)}
            unitText={formatFieldUnit(field, exercise, unit)}
            onChangeText={replaceText}
          />
          {hasPlates && (
            <BarButton
              exerciseId={exercise.id}
              isExpanded={panelState === 'bar'}
              onPress={() => setPanelState(panelState === 'bar' ? 'open' : 'bar')}
            />
          )}
          {field === 'durationSec' && editor.isActive && <StopwatchButton setId={set.id} />}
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
      <KeypadKeys hasDecimals={acceptsDecimals(field)} onPressKey={pressKey}>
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
          label={field === lastField ? 'Done' : 'Next'}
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
