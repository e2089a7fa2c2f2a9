import type { TrackingType } from '@rackmates/core/models/exercises';
import {
  DISTANCE_STEPS,
  getInputUnits,
  stepFieldValue,
} from '@rackmates/core/rules/editing/setInput';
import {
  setRepRange,
  setTargetMeasure,
  stepTarget,
  type CountedTarget,
  type SplitTargets,
} from '@rackmates/core/rules/splitTargets';
import { getSetMeasure, TRACKING_DEFINITIONS, type Measure } from '@rackmates/core/rules/tracking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles, sizes } from '../../theme';
import { formatDistance } from '../../utils/format';
import { formatTargetDuration } from '../../utils/splitText';
import { ChipGroup, Column, Row, Stepper, SwitchRow, Text, type StepDirection } from '../ui';

const MEASURE_LABELS: Record<Measure, string> = {
  reps: 'Reps',
  distanceM: 'Distance',
  durationSec: 'Time',
};

interface TargetStepperProps {
  label: string;
  valueText: string;
  onStep: (direction: StepDirection) => void;
}

export function TargetStepper({ label, ...stepperProps }: TargetStepperProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="bodyBold" style={layoutStyles.fill}>
        {label}
      </Text>
      <Stepper label={label.toLowerCase()} {...stepperProps} style={styles.stepper} />
    </Row>
  );
}

interface TargetSteppersProps {
  trackingType: TrackingType;
  targets: SplitTargets;
  onChange: (targets: SplitTargets) => void;
}

function DistanceStepper({ trackingType, targets, onChange }: TargetSteppersProps): ReactElement {
  const units = getInputUnits(trackingType, useUnit());

  function stepDistance(direction: StepDirection): void {
    const step = direction * DISTANCE_STEPS[units.distanceUnit];
    const distanceM = stepFieldValue(targets, 'distanceM', step, units);
    if (distanceM > 0) onChange({ ...targets, distanceM });
  }

  return (
    <TargetStepper
      label={MEASURE_LABELS.distanceM}
      valueText={formatDistance(targets.distanceM ?? 0, trackingType, units.unit)}
      onStep={stepDistance}
    />
  );
}

export function TargetSteppers(props: TargetSteppersProps): ReactElement {
  const { trackingType, targets, onChange } = props;
  const { measures } = TRACKING_DEFINITIONS[trackingType];
  const measure = getSetMeasure(trackingType, targets);
  const hasRange = targets.maxReps !== null;
  const renderStepper = (
    field: CountedTarget,
    label: string,
    valueText = String(targets[field]),
  ): ReactElement => (
    <TargetStepper
      label={label}
      valueText={valueText}
      onStep={(direction) => onChange(stepTarget(targets, field, direction))}
    />
  );

  return (
    <Column>
      {measures.length > 1 && (
        <ChipGroup
          label="Target"
          options={measures.map((value) => ({ value, label: MEASURE_LABELS[value] }))}
          value={measure}
          onChange={(value) =>
            value !== measure && onChange(setTargetMeasure(targets, value, trackingType))
          }
        />
      )}
      {renderStepper('sets', 'Sets')}
      {measure === 'distanceM' && <DistanceStepper {...props} />}
      {measure === 'durationSec' &&
        renderStepper(
          measure,
          MEASURE_LABELS[measure],
          formatTargetDuration(targets.durationSec ?? 0),
        )}
      {measure === 'reps' && (
        <>
          {renderStepper(measure, MEASURE_LABELS[measure])}
          {hasRange && renderStepper('maxReps', 'Max reps')}
          <SwitchRow
            title="Rep range"
            isOn={hasRange}
            onChange={(isOn) => onChange(setRepRange(targets, isOn))}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
  stepper: { width: sizes.touchTarget * 4 },
});
