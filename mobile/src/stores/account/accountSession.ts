import type { AnswerQueue } from '../../services/planned-workouts/answerQueue';
import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import type { ServerEventName, ServerEvents } from '@rackmates/core/models/serverEvents';
import type { QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from '../../services/accountStorage';
import type { CardSync } from '../../services/cards/cardSync';
import type { ChatClient } from '../../services/chat/chatClient';
import type { HistorySync } from '../../services/history/historySync';
import type { Outbox } from '../../services/outbox/outbox';
import type { TrainingSync } from '../../services/training/trainingSync';

/** Owns the clients and the local data of one account, from sign-in or start-up to sign-out. */
export interface AccountSession {
  userId: string;
  storage: AccountStorage;
  outbox: Outbox;
  training: TrainingSync;
  cardSync: CardSync;
  history: HistorySync;
  /** Caches the reads of `history`, in memory only. */
  historyQueryClient: QueryClient;
  chatClient: ChatClient;
  plannedWorkoutAnswers: AnswerQueue;
  queryClient: QueryClient;
  onBootstrap: (listener: (bootstrap: Bootstrap) => void) => void;
  onServerEvent: <Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ) => void;
  onConnectionChange: (listener: (isConnected: boolean) => void) => void;
  onForeground: (listener: () => void) => void;
  onStop: (cleanUp: () => void) => void;
  /** Stops the clients and ends every subscription, in reverse order. */
  stopSession: () => void;
}

let currentSession: AccountSession | undefined;

export function setSession(session: AccountSession): void {
  currentSession = session;
}

/** After sign-out it returns the stopped session, so that a screen that saves while it unmounts has no effect. */
export function getSession(): AccountSession {
  if (!currentSession) throw new Error('getSession was called before sign-in');
  return currentSession;
}
