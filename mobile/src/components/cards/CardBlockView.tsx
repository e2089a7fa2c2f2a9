import type { CardBlock } from '@rackmates/core/models/cards';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { DoneSetRow } from '../history/DoneSetRow';
import { Card, Text } from '../ui';

export const CardBlockView = memo(function CardBlockView({
  block,
}: {
  block: CardBlock;
}): ReactElement {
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
        <DoneSetRow key={index} set={set} trackingType={exercise.trackingType} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md },
});
