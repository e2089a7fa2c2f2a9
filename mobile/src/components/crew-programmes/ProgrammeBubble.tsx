import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { AttachmentCard } from '../chat/AttachmentCard';
import type { AttachmentProps } from '../chat/attachmentProps';

export function ProgrammeBubble({
  attachment: { programmeId, name, weekCount },
  onLongPress,
}: AttachmentProps<'crewProgramme'>): ReactElement {
  return (
    <AttachmentCard
      icon="event-note"
      title={name}
      subtitle={`Crew programme · ${weekCount} weeks`}
      onPress={() => openScreen('CrewProgramme', { programmeId })}
      onLongPress={onLongPress}
    />
  );
}
