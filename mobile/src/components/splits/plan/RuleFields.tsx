import {
  MAX_DELOAD_PERCENT,
  MAX_FAILURE_LIMIT,
  MAX_INCREMENT,
  MAX_LOAD_PERCENT,
  MAX_PROGRESSION_STAGES,
  MAX_REP_TABLE_ROWS,
  MAX_REPS,
  MAX_SETS_PER_SPLIT_ITEM,
  MIN_LOAD_PERCENT,
} from '@rackmates/core/models/limits';
import type { Increment, ProgressionRule, RuleOfType } from '@rackmates/core/models/progression';
import { createIncrement } from '@rackmates/core/rules/progression/ruleDefaults';
import { clampTarget } from '@rackmates/core/rules/splitTargets';
import type { ReactElement, ReactNode } from 'react';
import { useUnit } from '../../../stores/account/authStore';
import { layoutStyles } from '../../../theme';
import { Button, Column, IconButton, Row, SwitchRow, Text } from '../../ui';
import { NumberField } from '../NumberField';
import { TargetStepper } from '../TargetSteppers';

const DEFAULT_DOUBLE_INCREMENT_REPS = 10;

interface RuleFieldsProps<Rule = ProgressionRule> {
  rule: Rule;
  onChange: (rule: ProgressionRule) => void;
}

function IncrementField({
  value,
  onChange,
}: {
  value: Increment;
  onChange: (value: Increment) => void;
}): ReactElement {
  const unit = useUnit();
  return (
    <NumberField
      label={`Increase (${unit})`}
      subject="a weight"
      min={0}
      max={MAX_INCREMENT[unit]}
      value={value[unit]}
      onChange={(weight) => onChange(createIncrement(weight, unit))}
    />
  );
}

interface CountStepperProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

function CountStepper({ label, value, max, onChange }: CountStepperProps): ReactElement {
  return (
    <TargetStepper
      label={label}
      valueText={String(value)}
      onStep={(direction) => onChange(clampTarget(value + direction, max))}
    />
  );
}

interface EntryListProps<Entry> {
  noun: string;
  entries: readonly Entry[];
  maxCount: number;
  onChange: (entries: Entry[]) => void;
  renderFields: (entry: Entry, changeEntry: (changes: Partial<Entry>) => void) => ReactNode;
}

function EntryList<Entry>({
  noun,
  entries,
  maxCount,
  onChange,
  renderFields,
}: EntryListProps<Entry>): ReactElement {
  return (
    <>
      {entries.map((entry, index) => (
        // The length is in the key, so that no field keeps the text of a removed entry.
        <Column key={`${index} ${entries.length}`} role="group" aria-label={`${noun} ${index + 1}`}>
          <Row>
            <Text
              variant="overline"
              color="accent"
              style={layoutStyles.fill}
            >{`${noun} ${index + 1}`}</Text>
            {entries.length > 1 && (
              <IconButton
                icon="close"
                label={`Remove ${noun} ${index + 1}`}
                onPress={() => onChange(entries.filter((_, other) => other !== index))}
              />
            )}
          </Row>
          {renderFields(entry, (changes) =>
            onChange(
              entries.map((stored, other) =>
                other === index ? { ...stored, ...changes } : stored,
              ),
            ),
          )}
        </Column>
      ))}
      {entries.length < maxCount && (
        <Button
          label={`Add ${noun}`}
          icon="add"
          variant="link"
          size="medium"
          onPress={() => onChange([...entries, ...entries.slice(-1)])}
        />
      )}
    </>
  );
}

function LinearFields({ rule, onChange }: RuleFieldsProps<RuleOfType<'linear'>>): ReactElement {
  return (
    <>
      <CountStepper
        label="Misses in a row"
        value={rule.failureLimit}
        max={MAX_FAILURE_LIMIT}
        onChange={(failureLimit) => onChange({ ...rule, failureLimit })}
      />
      <NumberField
        label="Then take off (%)"
        subject="a percentage"
        min={0}
        max={MAX_DELOAD_PERCENT}
        value={rule.deloadPercent}
        onChange={(deloadPercent) => onChange({ ...rule, deloadPercent })}
      />
      <SwitchRow
        title="Double increase"
        subtitle="After a big last set"
        isOn={rule.doubleIncrementReps !== undefined}
        onChange={(isOn) =>
          onChange({
            ...rule,
            doubleIncrementReps: isOn ? DEFAULT_DOUBLE_INCREMENT_REPS : undefined,
          })
        }
      />
      {rule.doubleIncrementReps !== undefined && (
        <CountStepper
          label="From reps"
          value={rule.doubleIncrementReps}
          max={MAX_REPS}
          onChange={(doubleIncrementReps) => onChange({ ...rule, doubleIncrementReps })}
        />
      )}
    </>
  );
}

function StageFields({ rule, onChange }: RuleFieldsProps<RuleOfType<'stages'>>): ReactElement {
  return (
    <>
      <EntryList
        noun="stage"
        entries={rule.stages}
        maxCount={MAX_PROGRESSION_STAGES}
        onChange={(stages) => onChange({ ...rule, stages })}
        renderFields={(stage, changeStage) => (
          <>
            <CountStepper
              label="Sets"
              value={stage.sets}
              max={MAX_SETS_PER_SPLIT_ITEM}
              onChange={(sets) => changeStage({ sets })}
            />
            <CountStepper
              label="Reps"
              value={stage.reps}
              max={MAX_REPS}
              onChange={(reps) => changeStage({ reps })}
            />
            <SwitchRow
              title="As many as possible"
              subtitle="On the last set"
              isOn={stage.isAmrap}
              onChange={(isAmrap) => changeStage({ isAmrap })}
            />
          </>
        )}
      />
      <NumberField
        label="Start over at (%)"
        subject="a percentage"
        min={MIN_LOAD_PERCENT}
        max={MAX_LOAD_PERCENT}
        value={rule.resetPercent}
        onChange={(resetPercent) => onChange({ ...rule, resetPercent })}
      />
    </>
  );
}

export function RuleFields({ rule, onChange }: RuleFieldsProps): ReactElement {
  if (rule.type === 'trainingMaxReps') {
    return (
      <EntryList
        noun="row"
        entries={rule.table}
        maxCount={MAX_REP_TABLE_ROWS}
        onChange={(table) => onChange({ ...rule, table })}
        renderFields={(row, changeRow) => (
          <>
            <CountStepper
              label="From reps"
              value={row.minReps}
              max={MAX_REPS}
              onChange={(minReps) => changeRow({ minReps })}
            />
            <IncrementField
              value={row.increment}
              onChange={(increment) => changeRow({ increment })}
            />
          </>
        )}
      />
    );
  }
  return (
    <>
      <IncrementField
        value={rule.increment}
        onChange={(increment) => onChange({ ...rule, increment })}
      />
      {rule.type === 'linear' && <LinearFields rule={rule} onChange={onChange} />}
      {rule.type === 'stages' && <StageFields rule={rule} onChange={onChange} />}
    </>
  );
}
