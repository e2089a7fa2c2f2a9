import { CHANGE_LABELS } from '@rackmates/core/rules/plannedWorkouts/announcements';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { formatAnnouncedTime } from '../../utils/plannedWorkoutText';
import { AttachmentCard } from '../chat/AttachmentCard';
import type { AttachmentProps } from '../chat/attachmentProps';

/** Records one change. A tap opens the current state. */
export function PlannedWorkoutBubble({
  attachment,
  onLongPress,
}: AttachmentProps<'plannedWorkout'>): ReactElement {
  const { plannedWorkoutId, change, name, location } = attachment;
  return (
    <AttachmentCard
      icon={change === 'cancelled' || change === 'dateCancelled' ? 'event-busy' : 'event'}
      title={`${CHANGE_LABELS[change]}: ${name}`}
      subtitle={[formatAnnouncedTime(attachment), location].filter(Boolean).join('\n')}
      onPress={() => openScreen('PlannedWorkout', { plannedWorkoutId })}
      onLongPress={onLongPress}
    />
  );
}
