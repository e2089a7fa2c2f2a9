import { createAnswerQueue } from '../../services/planned-workouts/answerQueue';
import {
  plannedWorkoutsQuery,
  replacePlannedWorkout,
  useQueuedAnswersStore,
} from '../planned-workouts/plannedWorkoutsStore';
import { QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from '../../services/accountStorage';
import { getNow, getServices } from '../../services/appServices';
import { computeRetryDelayMs } from '../../services/backoff';
import { createCardSync } from '../../services/cards/cardSync';
import { createChatClient } from '../../services/chat/chatClient';
import { createEpochTracker } from '../../services/databaseEpoch';
import { createHistorySync } from '../../services/history/historySync';
import { createOutbox } from '../../services/outbox/outbox';
import { createQueryClient } from '../../services/queryClient';
import { createTrainingSync } from '../../services/training/trainingSync';
import { subscribeToAppState } from '../../utils/appState';
import { useChatStore } from '../chat/chatStore';
import { getExercise } from '../exercises/exercisesStore';
import { storePerformances } from '../history/summaryStore';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { onBootstrap, refreshBootstrap } from '../sync/bootstrapStore';
import { runAfterLaunch } from '../sync/launchStore';
import type { AccountSession } from './accountSession';

/** Restores the account's entities from `storage`. Nothing is sent until the features start. */
export function createAccountSession(userId: string, storage: AccountStorage): AccountSession {
  const services = getServices();
  const { socketClient } = services;
  const outbox = createOutbox(storage, computeRetryDelayMs, runAfterLaunch);
  const dependencies = { ...services, userId, storage, outbox };
  const training = createTrainingSync({
    ...dependencies,
    getNow,
    getRetryDelayMs: computeRetryDelayMs,
    // The call defers the module, so that start-up does not parse the last-time numbers.
    storePerformances: (performances) => storePerformances(performances),
    // Without a connection, the bootstrap that follows the next one does the same.
    requestBootstrap: () => void refreshBootstrap().catch(() => undefined),
  });
  const cardSync = createCardSync(dependencies);
  const { getEpoch, setEpoch } = createEpochTracker(storage, services.credentials);
  const history = createHistorySync({
    ...dependencies,
    training,
    cards: cardSync,
    getEpoch,
    getExercise,
  });
  const historyQueryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
  const chatClient = createChatClient({
    ...dependencies,
    store: useChatStore,
    isUserBlocked: (id) => getBlockedUserIds().has(id),
  });
  const plannedWorkoutAnswers = createAnswerQueue({
    ...dependencies,
    onAcknowledged: (plannedWorkout) =>
      plannedWorkoutsQuery.updateData((list) => replacePlannedWorkout(list, plannedWorkout)),
    onQueueChange: (answers) => useQueuedAnswersStore.setState({ answers }),
  });
  const { queryClient, stopQueries } = createQueryClient(storage);

  const cleanUps = [
    chatClient.stopClient,
    onBootstrap(({ databaseEpoch }) => setEpoch(databaseEpoch)),
    () => void history.stopSync().catch(console.error),
    () => historyQueryClient.clear(),
    training.stopSync,
    outbox.stopQueues,
    stopQueries,
  ];
  const onStop = (cleanUp: () => void): void => void cleanUps.unshift(cleanUp);
  return {
    userId,
    storage,
    outbox,
    training,
    cardSync,
    history,
    historyQueryClient,
    chatClient,
    plannedWorkoutAnswers,
    queryClient,
    onBootstrap: (listener) => onStop(onBootstrap(listener)),
    onServerEvent: (name, listener) => onStop(socketClient.onServerEvent(name, listener)),
    onConnectionChange: (listener) => onStop(socketClient.onConnectionChange(listener)),
    onForeground: (listener) =>
      onStop(subscribeToAppState((state) => state === 'active' && listener())),
    onStop,
    stopSession: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  };
}
