import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SplitItem } from '@rackmates/core/models/splits';
import type { SetTarget } from '@rackmates/core/models/workouts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPercents, formatRule } from '../../../utils/planText';
import { ExerciseThumbnail } from '../../guides/ExerciseThumbnail';
import { Column, Row, Text } from '../../ui';

interface ItemSummaryRowProps extends Pick<SplitItem, 'rule' | 'note'> {
  exercise: Exercise;
  setsText: string;
  targets: readonly SetTarget[];
  unit: Unit;
}

export function ItemSummaryRow({
  exercise,
  setsText,
  targets,
  rule,
  note,
  unit,
}: ItemSummaryRowProps): ReactElement {
  return (
    <Row gap="md">
      <ExerciseThumbnail exercise={exercise} />
      <Column fill>
        <Text variant="bodyBold">{exercise.name}</Text>
        <Text variant="caption" color="textSecondary">
          {setsText}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Column>
      <Text variant="caption" color="textSecondary" align="right" style={styles.rule}>
        {formatPercents(targets) || (rule && formatRule(rule, unit))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ rule: { maxWidth: '28%' } });
