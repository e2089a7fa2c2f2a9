import type { CardExercise, CardStats } from '@rackmates/core/models/cards';
import type { Unit } from '@rackmates/core/models/primitives';
import { selectCardExercises } from '@rackmates/core/rules/cardStats';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { defineStyles, layoutStyles, spacing } from '../../theme';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatSet,
  formatVolume,
} from '../../utils/format';
import { Row } from '../ui';
import { CardText } from './CardText';

const TOTAL_COUNT = 3;
/** A longer workout name takes smaller type, so that it covers less of the selfie. */
const MAX_TITLE_LENGTH = 22;

interface CardStatsViewProps {
  stats: CardStats;
  overline: string;
  maxRowCount: number;
  scale: number;
}

/** Bodyweight training has no volume and an import may have no duration; the exercise count replaces them. */
function listTotals(stats: CardStats, unit: Unit): { label: string; value: string }[] {
  const { durationSec, volumeKg, setCount, exerciseCount } = stats;
  return [
    durationSec > 0 && { label: 'Duration', value: formatDuration(durationSec) },
    volumeKg > 0 && { label: 'Volume', value: formatVolume(volumeKg, unit) },
    { label: setCount === 1 ? 'Set' : 'Sets', value: formatInteger(setCount) },
    { label: exerciseCount === 1 ? 'Exercise' : 'Exercises', value: formatInteger(exerciseCount) },
  ]
    .filter((total) => total !== false)
    .slice(0, TOTAL_COUNT);
}

export function CardExerciseRow({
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
  const styles = useStyles();
  const unit = useUnit();
  const gap = spacing.sm * scale;
  // The "more" line takes a row, so it never stands for a single exercise.
  const rowCount = stats.exerciseCount > maxRowCount ? maxRowCount - 1 : maxRowCount;
  const exercises = selectCardExercises(stats.exercises, rowCount);
  const hiddenCount = stats.exerciseCount - exercises.length;
  const nameVariant = stats.name.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
  return (
    <View style={{ gap }}>
      <View>
        <CardText scale={scale} variant="overline" color="accent" numberOfLines={2}>
          {overline}
        </CardText>
        <CardText scale={scale} variant={nameVariant} numberOfLines={2}>
          {stats.name}
        </CardText>
      </View>
      <Row
        wrap
        justify="space-between"
        style={[styles.totals, { columnGap: gap, paddingBottom: gap }]}
      >
        {listTotals(stats, unit).map(({ label, value }) => (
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
          <CardExerciseRow key={exercise.id} exercise={exercise} scale={scale} />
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

const useStyles = defineStyles((colors) => ({
  totals: { borderBottomWidth: 1, borderColor: colors.raised },
}));
