import type { Split } from '@rackmates/core/models/splits';
import type { SplitShare } from '@rackmates/core/models/splitShares';
import { getThreadType } from '@rackmates/core/rules/threadIds';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { confirmStopSharing, sendSplit } from '../../../actions/splits/splitSharing';
import type { OutgoingMessage } from '../../../services/chat/chatState';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../../services/errorMessages';
import { getSession } from '../../../stores/account/accountSession';
import { useChatStore } from '../../../stores/chat/chatStore';
import { ActionSheet, Button, IconButton, ListRow } from '../../ui';

const CHAT_LABELS = { crew: 'Crew chat', dm: 'Direct message' };

interface RecipientRowProps {
  split: Split;
  includesNotes: boolean;
  /** The user's shares, as the server last listed them. */
  shares: readonly SplitShare[];
  threadId: string;
  name: string;
  avatar: ReactNode;
}

function describeDelivery(queued: OutgoingMessage | undefined): string {
  if (!queued) return '✓ Sent';
  return queued.errorCode
    ? `Not sent. ${USER_MESSAGE_BY_ERROR_CODE[queued.errorCode]}`
    : 'Waiting to send';
}

/** A crew or a crew-mate to whom the split can be sent. */
export function RecipientRow({
  split,
  includesNotes,
  shares,
  threadId,
  name,
  avatar,
}: RecipientRowProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sentIds, setSentIds] = useState<string[]>([]);
  const [stoppedIds, setStoppedIds] = useState<string[]>([]);
  const queuedMessages = useChatStore(
    useShallow(({ outgoingMessages }) =>
      outgoingMessages.filter(
        (message) => message.threadId === threadId && message.splitShare?.splitId === split.id,
      ),
    ),
  );
  const storedShares = shares.filter(
    (share) => share.threadId === threadId && share.splitId === split.id,
  );
  const knownIds = new Set(
    [...storedShares, ...queuedMessages].map(({ id }) => id).concat(sentIds),
  );
  const shareIds = [...knownIds].filter((id) => !stoppedIds.includes(id));
  const failedMessage = queuedMessages.find(({ errorCode }) => errorCode);

  function sendToRecipient(): void {
    const shareId = sendSplit(split, threadId, includesNotes);
    if (shareId) setSentIds([...shareIds, shareId]);
  }

  async function stopSharing(): Promise<void> {
    if (await confirmStopSharing(shareIds)) setStoppedIds([...stoppedIds, ...shareIds]);
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          shareIds.length > 0
            ? describeDelivery(failedMessage ?? queuedMessages[0])
            : CHAT_LABELS[getThreadType(threadId)]
        }
        leading={avatar}
        trailing={
          shareIds.length > 0 ? (
            <IconButton
              icon="more-horiz"
              label={`Options for ${name}`}
              onPress={() => setIsMenuOpen(true)}
            />
          ) : (
            <Button
              label="Send"
              aria-label={`Send to ${name}`}
              variant="tonal"
              size="pill"
              onPress={sendToRecipient}
            />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            failedMessage
              ? {
                  icon: 'refresh',
                  title: 'Retry',
                  onPress: () => getSession().chatClient.retryMessage(failedMessage.id),
                }
              : {
                  icon: 'send',
                  title: 'Send again',
                  subtitle: 'As the split is now',
                  onPress: sendToRecipient,
                },
            { icon: 'block', title: 'Stop sharing', isDestructive: true, onPress: stopSharing },
          ]}
        />
      )}
    </>
  );
}
