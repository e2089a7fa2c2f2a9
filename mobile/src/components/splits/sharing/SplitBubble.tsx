import type { ReactElement } from 'react';
import { openScreen } from '../../../navigation/routes/navigation';
import { useChatStore } from '../../../stores/chat/chatStore';
import { useCrewMates } from '../../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../../stores/safety/blockedUsersStore';
import { useSplitCopy } from '../../../stores/splits/splitsStore';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/planText';
import { formatCopyOwners } from '../../../utils/splitShareText';
import { AttachmentCard } from '../../chat/AttachmentCard';
import type { AttachmentProps } from '../../chat/attachmentProps';

export function SplitBubble({
  attachment: { name, dayCount, copyOwnerIds },
  messageId,
  onLongPress,
}: AttachmentProps<'split'>): ReactElement {
  const blockedIds = useBlockedUserIds();
  const hasCopy = useSplitCopy(messageId) !== undefined;
  const isQueued = useChatStore(({ outgoingMessages }) =>
    outgoingMessages.some(({ id }) => id === messageId),
  );
  const ownerNames = useCrewMates()
    .filter(({ id }) => copyOwnerIds.includes(id) && !blockedIds.has(id))
    .map(({ displayName }) => displayName);
  return (
    <AttachmentCard
      icon="assignment"
      title={name}
      subtitle={joinParts(formatCount(dayCount, 'day'), formatCopyOwners(ownerNames, hasCopy))}
      onPress={isQueued ? onLongPress : () => openScreen('SharedSplit', { shareId: messageId })}
      onLongPress={onLongPress}
    />
  );
}
