import type { HistoryEntry } from '@rackmates/core/models/profiles';
import { selectCardExercises } from '@rackmates/core/rules/cardStats';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWorkoutUnsynced } from '../../hooks/sync/useIsWorkoutUnsynced';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles, radii } from '../../theme';
import { formatRelativeDate, formatSet, formatTotals } from '../../utils/format';
import { MediaImage } from '../cards/MediaImage';
import { Card, Column, Row, Text } from '../ui';

const MAX_LISTED_EXERCISES = 3;
const THUMBNAIL_SIZE = 56;

export const HistoryEntryCard = memo(function HistoryEntryCard({
  workoutId,
  stats,
  card,
}: HistoryEntry): ReactElement {
  const unit = useUnit();
  const isUnsynced = useIsWorkoutUnsynced(workoutId);
  const hiddenCount = stats.exerciseCount - MAX_LISTED_EXERCISES;
  return (
    <Card onPress={() => openScreen('CardDetail', { cardId: workoutId })}>
      <Row gap="md">
        <Column fill>
          <Text variant="overline" color="accent">
            {formatRelativeDate(stats.date, getNow())}
            {isUnsynced && ' · Not synced yet'}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {stats.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTotals(stats, unit)}
          </Text>
        </Column>
        {card?.selfieMediaId ? (
          <MediaImage mediaId={card.selfieMediaId} size="thumbnail" style={styles.thumbnail} />
        ) : null}
      </Row>
      {card?.caption ? <Text numberOfLines={2}>{card.caption}</Text> : null}
      <Column gap="xs">
        {selectCardExercises(stats.exercises, MAX_LISTED_EXERCISES).map((exercise, index) => (
          <Row key={index} gap="sm">
            <Text variant="caption" numberOfLines={1} style={layoutStyles.fill}>
              {exercise.name}
            </Text>
            {exercise.isRecord && (
              <Text variant="smallBold" color="accent">
                PR
              </Text>
            )}
            {exercise.topSet && (
              <Text variant="captionBold">
                {formatSet(exercise.topSet, exercise.trackingType, unit)}
              </Text>
            )}
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textSecondary">
            and {hiddenCount} more
          </Text>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
});
