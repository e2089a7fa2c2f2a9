import type { Message } from '@rackmates/core/models/messages';
import { useState, type ReactElement, type ReactNode } from 'react';
import { defineStyles, layoutStyles, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { appendStandard, getTierName } from '../records/recordLabels';
import { Icon, Text, Touchable } from '../ui';

interface CardAchievementsProps {
  cardMessageId: string;
  messages: readonly Message[];
  renderMessage: (message: Message) => ReactNode;
}

/** "Bench Press record · now Gold", or counts where there are several of a kind. */
function summarizeAchievements(messages: readonly Message[]): string {
  const records = messages.flatMap(({ post }) =>
    post?.kind === 'pr' ? `${post.exerciseName} record` : [],
  );
  const ranks = messages.flatMap(({ post }) =>
    post?.kind === 'rank'
      ? appendStandard(
          `${records.length > 0 ? 'now' : 'Now'} ${getTierName(post.tier)}`,
          post.standard,
        )
      : [],
  );
  return [
    ...(records.length > 1 ? [formatCount(records.length, 'record')] : records),
    ...(ranks.length > 1 ? [formatCount(ranks.length, 'rank-up')] : ranks),
  ].join(' · ');
}

/** One line at the foot of a card, which expands to its posts. A post with a reaction always shows. */
export function CardAchievements({
  cardMessageId,
  messages,
  renderMessage,
}: CardAchievementsProps): ReactElement {
  const styles = useStyles();
  // Rows are recycled, so the state names the card that it belongs to.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isExpanded = expandedId === cardMessageId;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpandedId(isExpanded ? null : cardMessageId)}
        style={styles.summary}
      >
        <Icon name="emoji-events" size={sizes.iconSmall} color="accent" />
        <Text variant="captionBold" color="accent" numberOfLines={2} style={layoutStyles.fill}>
          {summarizeAchievements(messages)}
        </Text>
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          size={sizes.iconMedium}
          color="textSecondary"
        />
      </Touchable>
      {messages.filter(({ reactions }) => isExpanded || reactions.length > 0).map(renderMessage)}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + 1,
    borderTopWidth: 1,
    borderColor: colors.raised,
  },
}));
