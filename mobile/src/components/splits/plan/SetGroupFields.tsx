import type { TrackingType } from '@rackmates/core/models/exercises';
import { MAX_LOAD_PERCENT, MIN_LOAD_PERCENT } from '@rackmates/core/models/limits';
import type { SetGroup } from '@rackmates/core/models/splits';
import type { SetLoad } from '@rackmates/core/models/workouts';
import { normalizeTargets, stepDuration } from '@rackmates/core/rules/splitTargets';
import { TRACKING_DEFINITIONS, tracksMeasure } from '@rackmates/core/rules/tracking';
import type { ReactElement } from 'react';
import { formatTargetDuration } from '../../../utils/splitText';
import { ChipGroup, Column, FormSection, SwitchRow, type StepDirection } from '../../ui';
import { NumberField, WeightField } from '../NumberField';
import { TargetStepper, TargetSteppers } from '../TargetSteppers';

const RPE_RANGE = { min: 6, max: 10, step: 0.5 };

const LOAD_OPTIONS = [
  { value: null, label: 'From last time' },
  { value: 'fixed', label: 'Fixed' },
  { value: 'trainingMax', label: '% of training max' },
  { value: 'topSet', label: '% of top set' },
] as const;

const DEFAULT_LOADS: Record<SetLoad['type'], SetLoad> = {
  fixed: { type: 'fixed', weightKg: 0 },
  trainingMax: { type: 'trainingMax', percent: 75 },
  topSet: { type: 'topSet', percent: 90 },
};

function stepRpe(rpe: number | null | undefined, direction: StepDirection): number | null {
  const { min, max, step } = RPE_RANGE;
  const nextRpe = Math.max(rpe ?? 0, min - step) + direction * step;
  return nextRpe < min ? null : Math.min(max, nextRpe);
}

interface SetGroupFieldsProps {
  group: SetGroup;
  trackingType: TrackingType;
  canBeTestSet: boolean;
  onChange: (changes: Partial<SetGroup>) => void;
}

function LoadFields({ group: { load }, onChange }: SetGroupFieldsProps): ReactElement {
  return (
    <FormSection title="Weight">
      <ChipGroup
        label="Weight"
        options={LOAD_OPTIONS}
        value={load?.type ?? null}
        onChange={(type) => type !== load?.type && onChange({ load: type && DEFAULT_LOADS[type] })}
      />
      {load?.type === 'fixed' && (
        <WeightField
          label="Weight"
          value={load.weightKg}
          onChange={(weightKg) => onChange({ load: { ...load, weightKg } })}
        />
      )}
      {load && load.type !== 'fixed' && (
        <NumberField
          key={load.type}
          label="Percentage"
          subject="a percentage"
          min={MIN_LOAD_PERCENT}
          max={MAX_LOAD_PERCENT}
          value={load.percent}
          onChange={(percent) => onChange({ load: { ...load, percent } })}
        />
      )}
    </FormSection>
  );
}

export function SetGroupFields(props: SetGroupFieldsProps): ReactElement {
  const { group, trackingType, canBeTestSet, onChange } = props;
  const targets = normalizeTargets({ ...group, sets: group.count }, trackingType);
  const { durationSec } = targets;
  const maxDurationSec = Math.max(group.maxDurationSec ?? 0, durationSec ?? 0);
  const lastSetHint = group.count > 1 ? 'On the last set' : undefined;
  return (
    <Column gap="xs">
      <TargetSteppers
        trackingType={trackingType}
        targets={targets}
        onChange={({ sets, ...changes }) => onChange({ ...changes, count: sets })}
      />
      {durationSec !== null && (
        <TargetStepper
          label="Max time"
          valueText={maxDurationSec > durationSec ? formatTargetDuration(maxDurationSec) : 'None'}
          onStep={(direction) =>
            onChange({ maxDurationSec: stepDuration(maxDurationSec, direction) })
          }
        />
      )}
      {tracksMeasure(trackingType, 'reps') && (
        <SwitchRow
          title="As many as possible"
          subtitle={lastSetHint}
          isOn={group.isAmrap ?? false}
          onChange={(isAmrap) => onChange({ isAmrap })}
        />
      )}
      {canBeTestSet && (
        <SwitchRow
          title="Test set"
          subtitle="Its reps move the training max"
          isOn={group.isTestSet ?? false}
          onChange={(isTestSet) => onChange({ isTestSet })}
        />
      )}
      <SwitchRow
        title="Warm-up"
        isOn={group.isWarmup ?? false}
        onChange={(isWarmup) => onChange({ isWarmup })}
      />
      <TargetStepper
        label="RPE"
        valueText={String(group.rpe ?? 'None')}
        onStep={(direction) => onChange({ rpe: stepRpe(group.rpe, direction) })}
      />
      {TRACKING_DEFINITIONS[trackingType].weightRole && <LoadFields {...props} />}
    </Column>
  );
}
