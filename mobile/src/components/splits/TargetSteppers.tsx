import { setRepRange, stepTarget, type SplitTargets } from '@rackmates/core/rules/splitTargets';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, sizes } from '../../theme';
import { formatTargetDuration } from '../../utils/splitText';
import { Column, Row, Stepper, SwitchRow, Text } from '../ui';

interface TargetSteppersProps {
  targets: SplitTargets;
  onChange: (targets: SplitTargets) => void;
}

export function TargetSteppers({ targets, onChange }: TargetSteppersProps): ReactElement {
  const { durationSec } = targets;
  const hasRange = targets.maxReps !== null;
  const renderStepper = (
    field: keyof SplitTargets,
    label: string,
    valueText = String(targets[field]),
  ): ReactElement => (
    <Row gap="md" style={styles.row}>
      <Text variant="bodyBold" style={layoutStyles.fill}>
        {label}
      </Text>
      <Stepper
        label={label.toLowerCase()}
        valueText={valueText}
        onStep={(direction) => onChange(stepTarget(targets, field, direction))}
        style={styles.stepper}
      />
    </Row>
  );

  return (
    <Column>
      {renderStepper('sets', 'Sets')}
      {durationSec === null ? (
        <>
          {renderStepper('reps', 'Reps')}
          {hasRange && renderStepper('maxReps', 'Max reps')}
          <SwitchRow
            title="Rep range"
            isOn={hasRange}
            onChange={(isOn) => onChange(setRepRange(targets, isOn))}
          />
        </>
      ) : (
        renderStepper('durationSec', 'Time', formatTargetDuration(durationSec))
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
  stepper: { width: sizes.touchTarget * 4 },
});
