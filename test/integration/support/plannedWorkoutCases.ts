import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import { randomUUID } from 'node:crypto';
import { buildSchedule } from '../../factories/plannedWorkouts';
import { TEST_START_TIME } from '../../factories/time';
import { buildSplitDay } from '../../factories/training';
import { CREW, defineCase, SIGNED_IN, type Role } from './requestCase';
import type { Scenario } from './scenario';

const MANAGERS: Role[] = ['owner', 'author'];

const buildProposal = (threadId: string) => ({
  threadId,
  schedule: buildSchedule({ localTime: '07:30' }),
  location: 'Iron Works',
  day: { name: 'Push', days: [buildSplitDay()], customExercises: [] },
});

const buildDateInput = ({ plannedWorkout: { id, schedule } }: Scenario) => ({
  params: { plannedWorkoutId: id, date: schedule.startDate },
});

const buildAnswerInput = ({ id, schedule }: Scenario['plannedWorkout']) => ({
  params: { plannedWorkoutId: id },
  body: { date: schedule.startDate, isIn: true, answeredAt: TEST_START_TIME },
});

export const PLANNED_WORKOUT_CASES = [
  defineCase(plannedWorkoutRoutes.listPlannedWorkouts, SIGNED_IN),
  defineCase(
    plannedWorkoutRoutes.savePlannedWorkout,
    CREW,
    ({ crewId }) => ({ params: { plannedWorkoutId: randomUUID() }, body: buildProposal(crewId) }),
    { isSingleUse: true },
  ),
  defineCase(
    plannedWorkoutRoutes.savePlannedWorkout,
    MANAGERS,
    ({ crewId, plannedWorkout }) => ({
      params: { plannedWorkoutId: plannedWorkout.id },
      body: buildProposal(crewId),
    }),
    { variant: "the author's id" },
  ),
  defineCase(
    plannedWorkoutRoutes.cancelPlannedWorkout,
    MANAGERS,
    ({ plannedWorkout }) => ({ params: { plannedWorkoutId: plannedWorkout.id } }),
    { isSingleUse: true },
  ),
  defineCase(plannedWorkoutRoutes.cancelOccurrence, MANAGERS, buildDateInput),
  defineCase(plannedWorkoutRoutes.restoreOccurrence, MANAGERS, buildDateInput),
  defineCase(plannedWorkoutRoutes.answerPlannedWorkout, CREW, ({ plannedWorkout }) =>
    buildAnswerInput(plannedWorkout),
  ),
  defineCase(
    plannedWorkoutRoutes.answerPlannedWorkout,
    ['member', 'author'],
    ({ directPlannedWorkout }) => buildAnswerInput(directPlannedWorkout),
    { variant: 'a direct thread', refusalStatus: 404 },
  ),
];
