import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { getSession } from '../../stores/account/accountSession';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { defineStyles, layoutStyles, radii, sizes } from '../../theme';
import { Column, Row, Text, Touchable } from '../ui';
import { useReactionGroups } from './useReactionGroups';
import { useUnlockedReactions } from './useUnlockedReactions';

interface ReactionPickerProps {
  message: Message;
  onSelect: () => void;
}

/** The viewer's unlocked reactions, and who has reacted so far. */
export function ReactionPicker({ message, onSelect }: ReactionPickerProps): ReactElement {
  const styles = useStyles();
  const crews = useCrews();
  const groups = useReactionGroups(message);
  const unlockedReactions = useUnlockedReactions();
  return (
    <Column gap="sm">
      <Row gap="xs" wrap>
        {unlockedReactions.map(({ id, name, emoji }) => {
          const isActive = groups.some((group) => group.id === id && group.includesViewer);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isActive}
              aria-label={name}
              onPress={() => {
                onSelect();
                return getSession().chatClient.setReaction(message.id, id, !isActive);
              }}
              style={[layoutStyles.centered, styles.option, isActive && styles.activeOption]}
            >
              <Text variant="title" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {groups.map(({ id, emoji, userIds }) => (
        <Text key={id} variant="caption" color="textSecondary">
          {emoji}{' '}
          {userIds.flatMap((userId) => findPublicUser(crews, userId)?.displayName ?? []).join(', ')}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  option: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  activeOption: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
