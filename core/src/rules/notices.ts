import type { Message } from '../models/messages';
import type { CrewNotice } from '../models/notices';

const TEXTS_BY_TYPE = {
  joined: 'joined the crew',
  left: 'left the crew',
  removed: 'was removed from the crew',
  ownerChanged: 'is now the owner',
  awayWeeksAllowed: 'allowed away weeks',
  awayWeeksDisallowed: 'turned away weeks off from next week',
};

/** The rest of a sentence that starts with the member's name. */
export function describeNotice(notice: CrewNotice): string {
  if (notice.type === 'goalChanged')
    return `set the weekly goal to ${notice.weeklyGoal} from next week`;
  const text = TEXTS_BY_TYPE[notice.type];
  const hasCancelledPlans = 'hasCancelledPlans' in notice && notice.hasCancelledPlans;
  return hasCancelledPlans ? `${text}, so the workouts they planned are cancelled` : text;
}

/** Whether a person wrote the message. Only these count as unread or raise a notification. */
export function isConversationMessage({ kind, notice }: Message): boolean {
  return kind === 'text' && !notice;
}
