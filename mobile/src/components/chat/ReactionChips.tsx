import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { getSession } from '../../stores/account/accountSession';
import { defineStyles, sizes, spacing } from '../../theme';
import { Pill, Row, Touchable } from '../ui';
import { AVATAR_COLUMN_WIDTH } from './chatLayout';
import { useReactionGroups } from './useReactionGroups';

interface ReactionChipsProps {
  message: Message;
  alignment: 'start' | 'center' | 'end';
}

/** A tap adds or removes the viewer's own reaction of that kind. */
export function ReactionChips({ message, alignment }: ReactionChipsProps): ReactElement | null {
  const styles = useStyles();
  const groups = useReactionGroups(message);
  if (groups.length === 0) return null;
  return (
    <Row wrap style={[styles.chips, styles[alignment]]}>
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
