import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { ProgressionRule } from '@rackmates/core/models/progression';
import type { SplitDay, SplitItem } from '@rackmates/core/models/splits';
import {
  getTrainingMaxExerciseId,
  listItems,
  listTrainingMaxExerciseIds,
  usesTrainingMax,
} from '@rackmates/core/rules/programmes';
import { listItemTargets } from '@rackmates/core/rules/progression/itemTargets';
import { DEFAULT_RULES } from '@rackmates/core/rules/progression/ruleDefaults';
import { setSharedProgress } from '@rackmates/core/rules/setGroupEditing';
import type { ReactElement } from 'react';
import { RULE_LABELS } from '../../../utils/planText';
import { ChipGroup, FormSection, Notice, SwitchRow, Text } from '../../ui';
import { getItemExercise } from '../itemExercise';
import type { DaysUpdater } from '../useSplitBuilder';
import { RuleFields } from './RuleFields';

const RULE_OPTIONS = [
  { value: null, label: 'Manual' },
  ...Object.values(DEFAULT_RULES).map(({ type }) => ({ value: type, label: RULE_LABELS[type] })),
];

const RULE_DESCRIPTIONS: Record<ProgressionRule['type'] | 'manual', string> = {
  manual: "You get last time's weight, and one tap adds more when you've got all your reps.",
  linear: 'The weight goes up each time you get all your reps, and down after repeated misses.',
  double: 'The weight goes up once every set reaches the top of its rep range.',
  stages:
    'Success adds weight. A miss moves to the next stage at the same weight, and missing the last starts over.',
  trainingMaxCycle: 'The training max goes up after each cycle in which you got your minimum reps.',
  trainingMaxReps: 'The reps of the test set decide how far the training max goes up.',
};

function findMissingSetup(item: SplitItem): string | undefined {
  const type = item.rule?.type;
  const hasOnlyLoads = listItemTargets(item, 'weighted', null).working.every(({ load }) => load);
  if ((type === 'linear' || type === 'double') && hasOnlyLoads) {
    return 'Give at least one set the weight “From last time”.';
  }
  if (type !== 'trainingMaxCycle' && type !== 'trainingMaxReps') return undefined;
  if (!usesTrainingMax(item)) return 'Give at least one set a weight of “% of training max”.';
  const lacksTestSet =
    type === 'trainingMaxReps' && !item.setGroups?.some(({ isTestSet }) => isTestSet);
  return lacksTestSet ? 'Turn on “Test set” for one of the sets above.' : undefined;
}

interface ProgressionSectionProps {
  item: SplitItem;
  days: readonly SplitDay[];
  annotations: PlanAnnotations | undefined;
  updateDays: DaysUpdater;
  onChange: (changes: Partial<SplitItem>) => void;
}

export function ProgressionSection({
  item,
  days,
  annotations,
  updateDays,
  onChange,
}: ProgressionSectionProps): ReactElement {
  const { rule, exerciseId } = item;
  const getName = (id: string): string => getItemExercise({ exerciseId: id }, annotations).name;
  const isRepeated = listItems({ days }).some(
    (other) => other !== item && other.exerciseId === exerciseId,
  );
  const trainingMaxIds = [...new Set([exerciseId, ...listTrainingMaxExerciseIds({ days })])];
  const missingSetup = findMissingSetup(item);
  return (
    <>
      {usesTrainingMax(item) && trainingMaxIds.length > 1 && (
        <FormSection title="Use the training max of">
          <ChipGroup
            label="Use the training max of"
            options={trainingMaxIds.map((value) => ({ value, label: getName(value) }))}
            value={getTrainingMaxExerciseId(item)}
            onChange={(id) => onChange({ trainingMaxExerciseId: id === exerciseId ? null : id })}
          />
        </FormSection>
      )}
      <FormSection title="Progression">
        <ChipGroup
          label="Progression"
          options={RULE_OPTIONS}
          value={rule?.type ?? null}
          onChange={(type) =>
            type !== rule?.type && onChange({ rule: type && DEFAULT_RULES[type] })
          }
        />
        <Text variant="caption" color="textSecondary">
          {RULE_DESCRIPTIONS[rule?.type ?? 'manual']}
        </Text>
        {missingSetup && <Notice message={missingSetup} />}
        {rule && (
          <RuleFields
            key={rule.type}
            rule={rule}
            onChange={(nextRule) => onChange({ rule: nextRule })}
          />
        )}
        {isRepeated && !usesTrainingMax(item) && (
          <SwitchRow
            title="Progress together"
            subtitle={`With ${getName(exerciseId)} elsewhere in this split`}
            isOn={item.sharesProgress ?? false}
            onChange={(isOn) =>
              updateDays((storedDays) => setSharedProgress(storedDays, item, isOn))
            }
          />
        )}
      </FormSection>
    </>
  );
}
