import { plannedWorkoutEventSchemas } from './plannedWorkouts';
import { z } from 'zod';
import type { EventPayloads } from './api';
import { cardEventSchemas } from './cards';
import { challengeEventSchemas } from './challenges';
import { cheerEventSchemas } from './cheers';
import { crewProgrammeEventSchemas } from './crewProgrammes';
import { crewEventSchemas } from './crews';
import { dropEventSchemas } from './drops';
import { liveWorkoutEventSchemas } from './liveWorkouts';
import { measurementEventSchemas } from './measurements';
import { messageEventSchemas } from './messages';
import { personalEntityEventSchemas } from './personalEntities';
import { rackEventSchemas } from './racks';
import { trainingEventSchemas } from './training';
import { userEventSchemas } from './users';
import { awayWeekEventSchemas } from './awayWeeks';
import { nudgeEventSchemas } from './nudges';
import { weekEventSchemas } from './weeks';

/** The payload of each Socket.IO event that the server emits, by event name. */
export const serverEventSchemas = {
  ...cardEventSchemas,
  ...challengeEventSchemas,
  ...cheerEventSchemas,
  ...crewEventSchemas,
  ...crewProgrammeEventSchemas,
  ...dropEventSchemas,
  ...liveWorkoutEventSchemas,
  ...measurementEventSchemas,
  ...messageEventSchemas,
  ...personalEntityEventSchemas,
  ...rackEventSchemas,
  ...plannedWorkoutEventSchemas,
  ...trainingEventSchemas,
  ...userEventSchemas,
  ...weekEventSchemas,
  ...awayWeekEventSchemas,
  ...nudgeEventSchemas,
  /** After losing this connection, the client waits a random time of up to `windowMs`. */
  'reconnect:window': z.object({ windowMs: z.number() }),
};

export type ServerEvents = EventPayloads<typeof serverEventSchemas>;
export type ServerEventName = keyof ServerEvents;
