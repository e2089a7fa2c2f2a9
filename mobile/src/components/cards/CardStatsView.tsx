import type { CardExercise, CardStats } from '@rackmates/core/models/cards';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnit } from '../../stores/authStore';
import { colors, layoutStyles, spacing } from '../../theme';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatSet,
  formatVolume,
} from '../../utils/format';
import { Row } from '../ui';
import { CardText } from './CardText';

interface CardStatsViewProps {
  stats: CardStats;
  overline: string;
  maxRowCount: number;
  /** Set on a drawn card; a chat post leaves it out. */
  scale?: number;
}

function ExerciseRow({
  exercise,
  scale,
}: {
  exercise: CardExercise;
  scale?: number;
}): ReactElement {
  const unit = useUnit();
  const { name, isRecord, topSet, trackingType } = exercise;
  return (
    <Row style={{ gap: spacing.xs * (scale ?? 1) }}>
      <CardText scale={scale} numberOfLines={1} style={layoutStyles.fill}>
        {name}
      </CardText>
      {isRecord && (
        <CardText scale={scale} variant="overline" color="accent">
          PR
        </CardText>
      )}
      <CardText scale={scale} variant="bodyBold">
        {topSet ? formatSet(topSet, trackingType, unit) : '–'}
      </CardText>
    </Row>
  );
}

export const CardStatsView = memo(function CardStatsView({
  stats,
  overline,
  maxRowCount,
  scale,
}: CardStatsViewProps): ReactElement {
  const unit = useUnit();
  const gap = spacing.sm * (scale ?? 1);
  // The "more" line takes a row, so it never stands for a single exercise.
  const exercises = stats.exercises.slice(
    0,
    stats.exerciseCount > maxRowCount ? maxRowCount - 1 : maxRowCount,
  );
  const hiddenCount = stats.exerciseCount - exercises.length;
  const totals = {
    Duration: formatDuration(stats.durationSec),
    Volume: formatVolume(stats.volumeKg, unit),
    Sets: formatInteger(stats.setCount),
  };
  return (
    <View style={{ gap }}>
      <View>
        <CardText scale={scale} variant="overline" color="accent" numberOfLines={2}>
          {overline}
        </CardText>
        <CardText scale={scale} variant={scale ? 'title' : 'heading'} numberOfLines={2}>
          {stats.name}
        </CardText>
      </View>
      <Row
        wrap
        justify="space-between"
        style={[styles.totals, { columnGap: gap, paddingBottom: gap }]}
      >
        {Object.entries(totals).map(([label, value]) => (
          <View key={label}>
            <CardText scale={scale} variant="heading">
              {value}
            </CardText>
            <CardText scale={scale} variant="small" color="textSecondary">
              {label}
            </CardText>
          </View>
        ))}
      </Row>
      <View style={{ gap: gap / 2 }}>
        {exercises.map((exercise) => (
          <ExerciseRow key={exercise.id} exercise={exercise} scale={scale} />
        ))}
        {hiddenCount > 0 && (
          <CardText
            scale={scale}
            variant="caption"
            color="textSecondary"
          >{`+ ${formatCount(hiddenCount, 'more exercise')}`}</CardText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ totals: { borderBottomWidth: 1, borderColor: colors.raised } });
