import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import { plannedWorkoutSchema, type PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

export const plannedWorkoutsQuery = defineWorkingSetQuery({
  storageKey: 'plannedWorkouts',
  schema: z.object({ plannedWorkouts: z.array(plannedWorkoutSchema) }),
  emptyData: { plannedWorkouts: [] },
  selectFromBootstrap: ({ plannedWorkouts = [] }) => ({ plannedWorkouts }),
  fetchData: () => getServices().apiClient.callRoute(plannedWorkoutRoutes.listPlannedWorkouts),
});

export const usePlannedWorkouts = (): PlannedWorkout[] =>
  useWorkingSet(plannedWorkoutsQuery, ({ plannedWorkouts }) => plannedWorkouts);
