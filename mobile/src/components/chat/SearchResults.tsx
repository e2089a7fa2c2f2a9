import type { Message } from '@rackmates/core/models/messages';
import { getDirectPeerId, getThreadType } from '@rackmates/core/rules/threadIds';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useCurrentUserId } from '../../stores/account/authStore';
import { jumpToMessage } from '../../stores/chat/messageJumps';
import { layoutStyles, spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/format';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import {
  Column,
  EmptyState,
  List,
  NO_SCROLL_ANCHORING,
  QueryState,
  Row,
  Text,
  Touchable,
} from '../ui';
import { Avatar } from '../users/Avatar';
import { useMessageSearch } from './useMessageSearch';
import { useMessageSender } from './useMessageSender';

/** The number of characters shown ahead of the match. */
const CONTEXT_LENGTH = 24;

/** Starts near the first word of `searchText` and emphasises it, if `text` has it in that spelling. */
function MatchExcerpt({ text, searchText }: { text: string; searchText: string }): ReactElement {
  const [word = ''] = searchText.toLowerCase().split(/\s/);
  const offset = text.toLowerCase().indexOf(word);
  if (offset < 0) return <Text numberOfLines={2}>{text}</Text>;
  const precedingCharacters = Array.from(text.slice(0, offset));
  return (
    <Text numberOfLines={2}>
      {precedingCharacters.length > CONTEXT_LENGTH && '…'}
      {precedingCharacters.slice(-CONTEXT_LENGTH).join('')}
      <Text variant="bodyBold" color="accent">
        {text.slice(offset, offset + word.length)}
      </Text>
      {text.slice(offset + word.length)}
    </Text>
  );
}

function SearchResultRow({
  message,
  searchText,
}: {
  message: Message;
  searchText: string;
}): ReactElement {
  const { threadId, senderId, createdAt } = message;
  const viewerId = useCurrentUserId();
  const sender = useMessageSender(message);

  async function openMessage(): Promise<void> {
    await jumpToMessage(message);
    if (getThreadType(threadId) === 'crew') openScreen('CrewChat', { crewId: threadId });
    else openScreen('DirectChat', { userId: getDirectPeerId(threadId, viewerId) });
  }

  return (
    <Touchable testID="search-result" onPress={openMessage} style={styles.row}>
      <Avatar user={sender ?? null} />
      <Column fill>
        <Row gap="sm">
          <Text variant="captionBold" numberOfLines={1} style={layoutStyles.fill}>
            {senderId === viewerId ? 'You' : (sender?.displayName ?? FORMER_MEMBER_NAME)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDate(createdAt, getNow())}
          </Text>
        </Row>
        <MatchExcerpt text={describeMessage(message)} searchText={searchText} />
      </Column>
    </Touchable>
  );
}

export function SearchResults({
  threadId,
  searchText,
}: {
  threadId: string;
  searchText: string;
}): ReactElement {
  const query = useMessageSearch(threadId, searchText);
  return (
    <QueryState query={query}>
      {(messages) =>
        messages.length === 0 ? (
          <EmptyState
            icon="search-off"
            title="No messages found"
            message="Try fewer words, or the start of a word."
          />
        ) : (
          <List
            data={messages}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SearchResultRow message={item} searchText={searchText} />}
            onEndReached={() =>
              void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))
            }
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
