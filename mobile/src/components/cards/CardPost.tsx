import { cardRoutes, type CardPostContent } from '@rackmates/core/models/cards';
import { createCardTemplate } from '@rackmates/core/rules/cardStats';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { useIsSelfOrCrewMate } from '../../hooks/crews/useIsSelfOrCrewMate';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { sizes, spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/format';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { Button, Card, Text, Touchable } from '../ui';
import { CardCanvas } from './CardCanvas';
import { CardStatsView } from './CardStatsView';
import { SongChip } from './SongChip';

const MAX_POST_WIDTH = 320;
/** Holds a full caption of prose; only one with many line breaks is cut. */
const MAX_CAPTION_LINES = 12;
/** The chat's side padding and the avatar beside the post. */
const ROW_INSET = 2 * spacing.lg + sizes.avatar + spacing.sm;

interface CardPostProps {
  post: CardPostContent;
  refId: string;
  senderId: string | null;
  createdAt: number;
  onLongPress?: () => void;
}

/** A post lists only some exercises and no sets, so the whole card is fetched. */
async function startCardWorkout(cardId: string): Promise<void> {
  const card = await getServices().apiClient.request(cardRoutes.getCard, { params: { cardId } });
  await startWorkout(createCardTemplate(card));
}

export function CardPost({
  post,
  refId,
  senderId,
  createdAt,
  onLongPress,
}: CardPostProps): ReactElement {
  const { stats, decoration } = post;
  const authorName = usePublicUser(senderId)?.displayName ?? FORMER_MEMBER_NAME;
  const width = Math.min(MAX_POST_WIDTH, useSafeAreaFrame().width - ROW_INSET);
  const isPostedSameDay = dayjs(createdAt).isSame(stats.date, 'day');
  const timeText = isPostedSameDay ? formatTime(createdAt) : formatDate(stats.date, getNow());
  // The server gives a former member's whole card and selfie to nobody in this crew.
  const isReadable = useIsSelfOrCrewMate(senderId);
  const hasArtwork =
    isReadable && (decoration.selfieMediaId !== null || decoration.stickers.length > 0);
  return (
    <Card style={[styles.post, { width }]}>
      <Touchable
        accessibilityHint={isReadable ? 'Opens the workout card' : 'Opens the message options'}
        onPress={isReadable ? () => openScreen('CardDetail', { cardId: refId }) : onLongPress}
        onLongPress={onLongPress}
      >
        {hasArtwork ? (
          <CardCanvas
            card={{ id: refId, stats, decoration }}
            authorName={authorName}
            width={width}
            selfieSize="thumbnail"
          />
        ) : (
          <View style={styles.section}>
            <CardStatsView
              stats={stats}
              overline={`${authorName} · ${timeText}`}
              maxRowCount={stats.exercises.length}
            />
            <SongChip song={decoration} />
          </View>
        )}
        {decoration.caption !== '' && (
          <Text numberOfLines={MAX_CAPTION_LINES} style={styles.section}>
            {decoration.caption}
          </Text>
        )}
      </Touchable>
      {isReadable ? (
        <Button
          label="Do this workout"
          variant="tonal"
          size="medium"
          style={styles.action}
          onPress={() => startCardWorkout(refId)}
        />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.action}>
          {authorName} has left the crew.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  post: { maxWidth: '100%', gap: 0, padding: 0, overflow: 'hidden' },
  section: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  action: { margin: spacing.md },
});
