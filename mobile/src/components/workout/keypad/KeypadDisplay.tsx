import { getInputUnits, MAX_FIELD_VALUES } from '@rackmates/core/rules/editing/setInput';
import { getSetPosition } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import { useUnit } from '../../../stores/account/authStore';
import { closeSheet } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { formatPace } from '../../../utils/format';
import { formatFieldUnit, formatFieldValue, SET_FIELD_LABELS } from '../../../utils/setFields';
import { formatSetName } from '../../../utils/workoutText';
import { Column, IconButton, Row, Text } from '../../ui';
import { BarButton } from './BarPicker';
import type { KeypadFieldProps } from './keypadFieldProps';
import { KeypadPanel } from './KeypadPanel';
import { KeypadValue } from './KeypadValue';
import { StopwatchButton } from './StopwatchButton';

interface KeypadDisplayProps extends KeypadFieldProps {
  isOpen: boolean;
  isPastLimit: boolean;
  onChangeText: (text: string) => void;
}

/** The set's name, the value and the panel above the keys. */
export function KeypadDisplay({
  editor,
  target,
  exercise,
  typedText,
  hasPlates,
  panelState,
  onChangePanelState,
  isOpen,
  isPastLimit,
  onChangeText,
}: KeypadDisplayProps): ReactElement {
  const { set, field } = target;
  const unit = useUnit();
  const units = getInputUnits(exercise.trackingType, unit);
  const closeKeypad = (): void => closeSheet(editor);
  useAndroidBack(closeKeypad, { isEnabled: isOpen });

  const platesPanelType = panelState === 'bar' ? 'bar' : 'plates';
  const valueText = formatFieldValue(set, field, units);
  const titleParts = [
    exercise.name,
    formatSetName(getSetPosition(target)),
    formatPace(set, exercise.trackingType, unit),
  ];
  return (
    <>
      <Column>
        {isPastLimit ? (
          <Text role="alert" variant="overline" color="error">
            Max {formatFieldValue(MAX_FIELD_VALUES, field, units)}
          </Text>
        ) : (
          <Text variant="overline" color="accent" numberOfLines={1} ellipsizeMode="middle">
            {isOpen && titleParts.filter(Boolean).join(' · ')}
          </Text>
        )}
        <Row>
          <KeypadValue
            label={SET_FIELD_LABELS[field]}
            text={field === 'durationSec' ? valueText : (typedText ?? valueText)}
            unitText={formatFieldUnit(field, exercise, unit)}
            onChangeText={onChangeText}
          />
          {hasPlates && (
            <BarButton
              exerciseId={exercise.id}
              isExpanded={panelState === 'bar'}
              onPress={() => onChangePanelState(panelState === 'bar' ? 'open' : 'bar')}
            />
          )}
          {field === 'durationSec' && editor.isActive && <StopwatchButton setId={set.id} />}
          <IconButton
            icon="keyboard-hide"
            label="Close keypad"
            color="textSecondary"
            onPress={closeKeypad}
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
          onSelectBar={() => onChangePanelState('open')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ closeButton: { marginRight: -spacing.sm } });
