import type { Split } from '@rackmates/core/models/splits';
import { listItems, listTrainingMaxExerciseIds } from '@rackmates/core/rules/programmes';
import type { ProgressionContext } from '@rackmates/core/rules/progression/context';
import { findTrainingMax } from '@rackmates/core/rules/progression/trainingMaxes';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../../navigation/routes/navigation';
import { spacing } from '../../../theme';
import { Card, Column, Row, Text } from '../../ui';

function describeProgression(split: Split): string {
  const ruleTypes = listItems(split).map(({ rule }) => rule?.type);
  if (ruleTypes.includes('trainingMaxCycle'))
    return 'Each rises after the cycle, if you got your reps.';
  return ruleTypes.includes('trainingMaxReps')
    ? 'Each rises with the reps of its test set.'
    : 'Tap to change them.';
}

interface TrainingMaxCardProps {
  context: ProgressionContext;
  split: Split;
  cycle: number;
}

export function TrainingMaxCard({
  context,
  split,
  cycle,
}: TrainingMaxCardProps): ReactElement | null {
  const entries = listTrainingMaxExerciseIds(split).map((exerciseId) => ({
    exerciseId,
    trainingMax: findTrainingMax(context, split, exerciseId, cycle),
  }));
  if (entries.length === 0) return null;
  return (
    <Card onPress={() => openScreen('SplitWeights', { splitId: split.id })}>
      <Text variant="overline" color="accent">
        Training max
      </Text>
      <Row wrap align="flex-start" style={styles.entries}>
        {entries.map(({ exerciseId, trainingMax }) => (
          <Column key={exerciseId} style={styles.entry}>
            <Text variant="heading">
              {trainingMax ? getDisplayWeight(trainingMax.weightKg, context.unit) : '–'}
            </Text>
            <Text variant="small" color="textSecondary">
              {context.getExercise(exerciseId).name}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {entries.every(({ trainingMax }) => trainingMax)
          ? describeProgression(split)
          : 'Tap to set them.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  entries: { rowGap: spacing.sm },
  entry: { width: '25%', paddingRight: spacing.sm },
});
