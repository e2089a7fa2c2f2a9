import type { Message } from '../models/messages';
import type { CrewNotice } from '../models/notices';

const MEMBERSHIP_TEXTS = {
  joined: 'joined the crew',
  left: 'left the crew',
  removed: 'was removed from the crew',
  ownerChanged: 'is now the owner',
};

/** The rest of a sentence that starts with the member's name. */
export function describeNotice(notice: CrewNotice): string {
  if (notice.type !== 'goalChanged') return MEMBERSHIP_TEXTS[notice.type];
  return `set the weekly goal to ${notice.weeklyGoal} from next week`;
}

/** Whether a person wrote the message. Only these count as unread or raise a notification. */
export function isConversationMessage({ kind, notice }: Message): boolean {
  return kind === 'text' && !notice;
}
