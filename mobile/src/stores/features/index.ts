import type { AccountSession } from '../accountSession';
import { startAccountSync } from './account';
import { startActiveWorkout } from './activeWorkout';
import { startCards } from './cards';
import { startChallenges } from './challenges';
import { startChat } from './chat';
import { startConnection } from './connection';
import { startCrews } from './crews';
import { startDevices } from './devices';
import { startDrops } from './drops';
import { startLiveWorkouts } from './liveWorkouts';
import { startRecords } from './records';
import { startTraining } from './training';
import { startWeeks } from './weeks';

/** Runs before the first screen, so a feature only restores its state and subscribes here. */
export function startFeatures(session: AccountSession): void {
  startTraining(session);
  startAccountSync(session);
  startActiveWorkout(session);
  startLiveWorkouts(session);
  startCrews(session);
  startChat(session);
  startCards(session);
  startChallenges(session);
  startRecords(session);
  startWeeks(session);
  startDrops(session);
  startDevices(session);
  startConnection(session);
}
