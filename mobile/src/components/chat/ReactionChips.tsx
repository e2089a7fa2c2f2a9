import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getSession } from '../../stores/account/accountSession';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Pill, Row, Touchable } from '../ui';
import { AVATAR_COLUMN_WIDTH } from './chatLayout';
import { useReactionGroups } from './useReactionGroups';

interface ReactionChipsProps {
  message: Message;
  /** `start` is indented by the avatar column. */
  alignment?: 'start' | 'center' | 'end';
}

/** A tap adds or removes the viewer's own reaction of that kind. A card also counts its replies. */
export function ReactionChips({ message, alignment }: ReactionChipsProps): ReactElement | null {
  const styles = useStyles();
  const groups = useReactionGroups(message);
  const blockedUserIds = useBlockedUserIds();
  const replyCount = message.replySenderIds?.filter((id) => !blockedUserIds.has(id)).length ?? 0;
  if (groups.length + replyCount === 0) return null;
  return (
    <Row wrap style={[styles.chips, alignment && styles[alignment]]}>
      {groups.map(({ id, name, emoji, userIds, includesViewer }) => (
        <Touchable
          // Rows are recycled, and a chip's pending state belongs to one message.
          key={message.id + id}
          role="checkbox"
          aria-checked={includesViewer}
          aria-label={`${name}, ${userIds.length}`}
          onPress={() => getSession().chatClient.setReaction(message.id, id, !includesViewer)}
          style={styles.touchArea}
        >
          <Pill
            label={`${emoji} ${userIds.length}`}
            tone={includesViewer ? 'accent' : undefined}
            style={[styles.chip, includesViewer && styles.ownChip]}
          />
        </Touchable>
      ))}
      {replyCount > 0 && (
        <Touchable
          onPress={() => openScreen('CardDetail', { cardId: message.refId ?? '' })}
          style={styles.touchArea}
        >
          <Pill label={formatCount(replyCount, 'reply', 'replies')} style={styles.chip} />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  chips: { columnGap: spacing.xs, marginVertical: -spacing.xs },
  start: { paddingLeft: AVATAR_COLUMN_WIDTH },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  touchArea: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: { minHeight: 0, paddingHorizontal: spacing.sm },
  ownChip: { borderColor: colors.accent },
}));
