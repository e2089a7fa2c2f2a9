import { CHANGE_LABELS } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { formatAnnouncedTime } from '../../utils/plannedWorkoutText';
import type { AttachmentOfType, AttachmentType } from '@rackmates/core/models/messageAttachments';

const ATTACHMENT_PREVIEWS: {
  [Type in AttachmentType]: (attachment: AttachmentOfType<Type>) => string;
} = {
  crewProgramme: ({ name }) => `Crew programme: ${name}`,
  plannedWorkout: ({ change, name, ...time }) =>
    `📅 ${CHANGE_LABELS[change]}: ${name} · ${formatAnnouncedTime(time)}`,
  split: ({ name }) => `📋 ${name}`,
};

/** One line for a thread list, a quote, the pin or a notification. */
export function describeAttachment<Type extends AttachmentType>(
  attachment: AttachmentOfType<Type> & { type: Type },
): string {
  const type: Type = attachment.type;
  return ATTACHMENT_PREVIEWS[type](attachment);
}
