import type { CardBlock } from '@rackmates/core/models/cards';
import type { SetType } from '@rackmates/core/models/workouts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnit } from '../../stores/authStore';
import { layoutStyles, spacing } from '../../theme';
import { formatSet } from '../../utils/format';
import { Card, Row, Text } from '../ui';

const SET_TYPE_LABELS: Record<SetType, string> = {
  normal: '',
  warmup: 'Warm-up',
  dropSet: 'Drop set',
  failure: 'To failure',
};

export function CardBlockView({ block }: { block: CardBlock }): ReactElement {
  const unit = useUnit();
  const { exercise, note, sets, supersetGroup } = block;
  return (
    <Card style={styles.card}>
      {supersetGroup !== null && (
        <Text variant="overline" color="reward">
          Superset
        </Text>
      )}
      <Text role="heading" variant="heading">
        {exercise.name}
      </Text>
      {note !== '' && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {sets.map((set, index) => (
        <Row key={index} gap="sm">
          <Text variant="captionBold" color="textSecondary" style={styles.setNumber}>
            {index + 1}
          </Text>
          <Text variant="bodyBold">{formatSet(set, exercise.trackingType, unit)}</Text>
          <Text variant="caption" color="textSecondary" align="right" style={layoutStyles.fill}>
            {[SET_TYPE_LABELS[set.type], set.rpe !== null && `RPE ${set.rpe}`]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md },
  setNumber: { minWidth: spacing.xl },
});
