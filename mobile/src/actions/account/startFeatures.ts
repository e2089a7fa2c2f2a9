import type { AccountSession } from '../../stores/account/accountSession';
import { startAccountSync } from '../../stores/account/subscriptions';
import { startProgressPhotos } from '../../stores/body/progressPhotos';
import { startCards } from '../../stores/cards/subscriptions';
import { startChallenges } from '../../stores/challenges/subscriptions';
import { startChat } from '../../stores/chat/subscriptions';
import { startCrews } from '../../stores/crews/subscriptions';
import { startDrops } from '../../stores/drops/subscriptions';
import { startHistory } from '../../stores/history/subscriptions';
import { startLiveWorkouts } from '../../stores/live/subscriptions';
import { startConnection } from '../../stores/sync/connection';
import { startOutbox } from '../../stores/sync/outboxSubscriptions';
import { startPersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { startWatchSync } from '../../stores/watch/watchSync';
import { startWeeks } from '../../stores/weeks/subscriptions';
import { startClockCorrections } from '../../stores/workout/clockCorrections';
import { startRestCountdown } from '../../stores/workout/restCountdown';
import { startTraining } from '../../stores/workout/subscriptions';
import { reopenCardDraft } from '../cards/reopenCardDraft';
import { startHealthSync } from '../device/healthSync';
import { startRestAlert } from '../device/restAlert';
import { observeConcurrentWorkouts } from '../workout/concurrentWorkouts';

/** Runs before the first screen, so a feature only restores its state and subscribes here. */
export function startFeatures(session: AccountSession): void {
  startOutbox(session);
  startTraining(session);
  startPersonalEntities(session);
  startProgressPhotos(session);
  startAccountSync(session);
  startRestCountdown(session);
  startClockCorrections(session);
  observeConcurrentWorkouts(session);
  startLiveWorkouts(session);
  startWeeks(session);
  startCrews(session);
  startChat(session);
  startCards(session);
  reopenCardDraft(session);
  startChallenges(session);
  startHistory(session);
  startDrops(session);
  startRestAlert(session);
  startHealthSync(session);
  startWatchSync(session);
  startConnection(session);
}
