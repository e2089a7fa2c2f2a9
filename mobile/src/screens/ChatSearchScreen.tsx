import { MAX_SEARCH_TEXT_LENGTH } from '@rackmates/core/models/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchResults } from '../components/chat/SearchResults';
import { EmptyState, Screen, ScreenHeader, TextField } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getSession } from '../stores/account/accountSession';
import { useChatStore } from '../stores/chat/chatStore';
import { spacing } from '../theme';

export function ChatSearchScreen({
  params: { threadId },
}: ScreenProps<'ChatSearch'>): ReactElement {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const hasThread = useChatStore(({ threadsById }) => threadId in threadsById);
  // A jump needs an open thread, and after a deep link no chat is below this screen.
  useEffect(
    () => (hasThread ? getSession().chatClient.openThread(threadId) : undefined),
    [hasThread, threadId],
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Search this chat" />}>
      <View style={styles.field}>
        <TextField
          label="Search messages"
          isLabelHidden
          placeholder="Search messages"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      {searchText === '' ? (
        <EmptyState
          icon="search"
          title="Find a message"
          message="Type a word from a message or a photo's caption."
        />
      ) : (
        <SearchResults threadId={threadId} searchText={searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
