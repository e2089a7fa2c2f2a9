import type { CardEvents } from './cards';
import type { ChallengeEvents } from './challenges';
import type { CrewEvents } from './crews';
import type { DropEvents } from './drops';
import type { LiveWorkoutEvents } from './liveWorkouts';
import type { MessageEvents } from './messages';
import type { TrainingEvents } from './training';
import type { UserEvents } from './users';
import type { WeekEvents } from './weeks';

/** The payload of each Socket.IO event that the server emits, by event name. */
export type ServerEvents = CardEvents &
  ChallengeEvents &
  CrewEvents &
  DropEvents &
  LiveWorkoutEvents &
  MessageEvents &
  TrainingEvents &
  UserEvents &
  WeekEvents;

export type ServerEventName = keyof ServerEvents;
