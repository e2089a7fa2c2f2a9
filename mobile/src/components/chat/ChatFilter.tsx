import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setConversationOnly, useIsConversationOnly } from '../../stores/chat/chatFilterStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui';

const OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'conversation', label: 'Conversation' },
];

/** Renders nothing until the thread has a post to hide. */
export function ChatFilter({ threadId }: { threadId: string }): ReactElement | null {
  const isConversationOnly = useIsConversationOnly(threadId);
  const hasPosts = useChatStore(({ threadsById }) =>
    threadsById[threadId]?.messages.some(({ post }) => post !== null),
  );
  if (!hasPosts && !isConversationOnly) return null;
  return (
    <View style={styles.filter}>
      <ChipGroup
        label="Show"
        options={OPTIONS}
        value={isConversationOnly ? 'conversation' : 'all'}
        onChange={(value) => setConversationOnly(threadId, value === 'conversation')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.lg } });
