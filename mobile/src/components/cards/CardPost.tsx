import { cardRoutes, type CardPostContent } from '@rackmates/core/models/cards';
import { createCardTemplate, selectCardExercises } from '@rackmates/core/rules/cardStats';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { useIsSelfOrCrewMate } from '../../hooks/crews/useIsSelfOrCrewMate';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { formatDate, formatTime, formatTotals } from '../../utils/format';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { SenderName } from '../cosmetics/SenderName';
import { Card, Column, Row, Text, Touchable } from '../ui';
import { CardPartners } from './CardPartners';
import { CardExerciseRow } from './CardStatsView';
import { CardThumbnail } from './CardThumbnail';

const MAX_POST_WIDTH = 360;
const MAX_SCREEN_SHARE = 1 / 3;
const MAX_EXERCISE_ROWS = 3;
/** The heights of a post's parts at the default text size. `base` is the header and the action row. */
const HEIGHTS = { base: 122, line: 21, footer: 45 };

interface CardPostProps {
  post: CardPostContent;
  refId: string;
  senderId: string | null;
  createdAt: number;
  onLongPress?: () => void;
  /** A footer of one row. */
  children?: ReactNode;
}

/** A post lists only some exercises and no sets, so the whole card is fetched. */
async function startCardWorkout(cardId: string): Promise<void> {
  const card = await getServices().apiClient.callRoute(cardRoutes.getCard, { params: { cardId } });
  await startWorkout(createCardTemplate(card));
}

/** Divides the lines that fit in `MAX_SCREEN_SHARE` between the exercises and the caption. */
function allocateLines(
  screenHeight: number,
  {
    hasCaption,
    hasFooter,
    hasPartners,
  }: Record<'hasCaption' | 'hasFooter' | 'hasPartners', boolean>,
): { exerciseRowCount: number; captionLineCount: number } {
  const fixedHeight =
    HEIGHTS.base + (hasFooter ? HEIGHTS.footer : 0) + (hasPartners ? HEIGHTS.line : 0);
  const lineCount = Math.floor((screenHeight * MAX_SCREEN_SHARE - fixedHeight) / HEIGHTS.line);
  const exerciseRowCount = clampValue(lineCount - Number(hasCaption), 1, MAX_EXERCISE_ROWS);
  return { exerciseRowCount, captionLineCount: Math.max(1, lineCount - exerciseRowCount) };
}

/** The summary of a card in a chat. It fills the rest of its row. */
export function CardPost({
  post,
  refId,
  senderId,
  createdAt,
  onLongPress,
  children,
}: CardPostProps): ReactElement {
  const { stats, decoration } = post;
  const unit = useUnit();
  const author = usePublicUser(senderId);
  const isPostedSameDay = dayjs(createdAt).isSame(stats.date, 'day');
  const timeText = isPostedSameDay ? formatTime(createdAt) : formatDate(stats.date, getNow());
  // The server gives a former member's whole card and selfie to nobody in this crew.
  const isReadable = useIsSelfOrCrewMate(senderId);
  const hasPartners = isReadable && stats.isJoined === true;
  const hasCaption = decoration.caption !== '';
  const { exerciseRowCount, captionLineCount } = allocateLines(useSafeAreaFrame().height, {
    hasCaption,
    hasFooter: Boolean(children),
    hasPartners,
  });
  const exercises = selectCardExercises(stats.exercises, exerciseRowCount);
  const hiddenCount = stats.exerciseCount - exercises.length;
  return (
    <Card testID="card-post" style={styles.post}>
      <Touchable
        accessibilityHint={isReadable ? 'Opens the workout card' : 'Opens the message options'}
        onPress={isReadable ? () => openScreen('CardDetail', { cardId: refId }) : onLongPress}
        onLongPress={onLongPress}
      >
        <Row gap="sm" align="flex-start" style={styles.header}>
          <Column fill>
            <Row gap="sm">
              <SenderName sender={author} />
              <Text variant="small" color="textSecondary">
                {timeText}
              </Text>
            </Row>
            <Text variant="heading" numberOfLines={1}>
              {stats.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {formatTotals(stats, unit)}
            </Text>
            {hasPartners && <CardPartners cardId={refId} />}
          </Column>
          {isReadable && <CardThumbnail cardId={refId} decoration={decoration} />}
        </Row>
        {exercises.map((exercise) => (
          <CardExerciseRow key={exercise.id} exercise={exercise} />
        ))}
        {hasCaption && (
          <Text color="textSecondary" numberOfLines={captionLineCount}>
            {decoration.caption}
          </Text>
        )}
      </Touchable>
      <Row gap="sm" justify={hiddenCount > 0 ? 'space-between' : 'flex-end'} style={styles.action}>
        {hiddenCount > 0 && (
          <Text variant="captionBold" color="textSecondary">
            {hiddenCount} more
          </Text>
        )}
        {isReadable ? (
          <Touchable
            onPress={() => startCardWorkout(refId)}
            style={[layoutStyles.centered, layoutStyles.shrink, styles.action]}
          >
            <Text variant="captionBold" color="accent">
              Do this workout
            </Text>
          </Touchable>
        ) : (
          <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
            {author?.displayName ?? FORMER_MEMBER_NAME} has left the crew.
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  post: {
    ...layoutStyles.fill,
    maxWidth: MAX_POST_WIDTH,
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
  },
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  action: { minHeight: sizes.touchTarget },
});
