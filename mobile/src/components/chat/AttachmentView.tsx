import { PlannedWorkoutBubble } from '../planned-workouts/PlannedWorkoutBubble';
import type { AttachmentType } from '@rackmates/core/models/messageAttachments';
import type { ComponentType, ReactElement } from 'react';
import { ProgrammeBubble } from '../crew-programmes/ProgrammeBubble';
import { SplitBubble } from '../splits/sharing/SplitBubble';
import type { AttachmentProps } from './attachmentProps';

const ATTACHMENT_BUBBLES: { [Type in AttachmentType]: ComponentType<AttachmentProps<Type>> } = {
  plannedWorkout: PlannedWorkoutBubble,
  split: SplitBubble,
  crewProgramme: ProgrammeBubble,
};

export function AttachmentView<Type extends AttachmentType>(
  props: AttachmentProps<Type>,
): ReactElement {
  const type: Type = props.attachment.type;
  const Bubble: ComponentType<AttachmentProps<Type>> = ATTACHMENT_BUBBLES[type];
  return <Bubble {...props} />;
}
