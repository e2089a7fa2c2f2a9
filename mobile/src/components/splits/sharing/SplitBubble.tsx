import type { ReactElement } from 'react';
import { formatCount } from '../../../utils/format';
import { AttachmentCard } from '../../chat/AttachmentCard';
import type { AttachmentProps } from '../../chat/attachmentProps';

export function SplitBubble({ attachment, onLongPress }: AttachmentProps<'split'>): ReactElement {
  return (
    <AttachmentCard
      icon="assignment"
      title={attachment.name}
      subtitle={formatCount(attachment.dayCount, 'day')}
      onPress={onLongPress}
      onLongPress={onLongPress}
    />
  );
}
