import { getServices } from '../../services/appServices';
import type { AccountSession } from '../../stores/account/accountSession';
import { useChatStore } from '../../stores/chat/chatStore';
import { requestNotificationsOnce } from './notificationPermission';

/** Keeps the scheduler's native calls off the start-up path. */
const SCHEDULING_DELAY_MS = 2000;

/** Keeps the background task scheduled until sign-out. */
export function startBackgroundSchedule(session: AccountSession): void {
  const scheduler = getServices().backgroundScheduler;
  const timer = setTimeout(
    () => void scheduler.scheduleTask().catch(console.warn),
    SCHEDULING_DELAY_MS,
  );
  session.onStop(() => {
    clearTimeout(timer);
    scheduler.cancelTask().catch(console.warn);
  });
  // A user who writes a message expects to hear of the answer.
  session.onStop(
    useChatStore.subscribe(({ outgoingMessages }, previous) => {
      if (outgoingMessages.length > previous.outgoingMessages.length)
        requestNotificationsOnce().catch(console.warn);
    }),
  );
}
