import { getFieldStep, getInputUnits } from '@rackmates/core/rules/editing/setInput';
import { getSetFields } from '@rackmates/core/rules/tracking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { changeSetDone, stepSetField } from '../../../actions/workout/setActions';
import { useUnit } from '../../../stores/account/authStore';
import { useWeightSetting } from '../../../stores/exercises/exercisesStore';
import { openSheet } from '../../../stores/workout/editor';
import { Button } from '../../ui';
import type { KeypadFieldProps } from './keypadFieldProps';
import { KeypadKey } from './KeypadKeys';

/** The four keys of the right column. */
export function KeypadActionKeys({
  editor,
  target: { set, field },
  exercise,
  typedText,
  hasPlates,
  panelState,
  onChangePanelState,
}: KeypadFieldProps): ReactElement {
  const units = getInputUnits(exercise.trackingType, useUnit());
  const step = getFieldStep(field, units, useWeightSetting(exercise.id, 'weightStep'));
  const [, lastField] = getSetFields(exercise.trackingType, set);

  function advanceField(): void {
    if (field === lastField) changeSetDone(editor, set.id, true);
    else openSheet(editor, { type: 'keypad', setId: set.id, field: lastField });
  }

  return (
    <>
      <KeypadKey label={`+${step}`} onPress={() => stepSetField(editor, set.id, field, 1)} />
      <KeypadKey label={`−${step}`} onPress={() => stepSetField(editor, set.id, field, -1)} />
      <KeypadKey
        label={hasPlates ? 'Plates' : 'RPE'}
        color="accent"
        aria-expanded={panelState !== 'closed'}
        onPress={() => onChangePanelState(panelState === 'closed' ? 'open' : 'closed')}
      />
      {/* A double tap on Next must not tick the set; a tap that follows a typed digit is never one. */}
      <Button
        label={field === lastField ? 'Done' : 'Next'}
        size="medium"
        isRepeatable={typedText !== null}
        onPress={advanceField}
        style={styles.nextKey}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nextKey: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
