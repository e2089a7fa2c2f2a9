import type { MainLift } from '../models/exercises';

/** The catalogue exercises that count toward each ranked lift. The first is the lift itself. */
export const EXERCISE_IDS_BY_MAIN_LIFT: Record<MainLift, readonly [string, ...string[]]> = {
  squat: ['squat', 'high-bar-squat', 'low-bar-squat'],
  bench: ['bench-press'],
  deadlift: ['deadlift', 'sumo-deadlift'],
  overheadPress: ['overhead-press'],
};

export const MAIN_LIFTS = Object.keys(EXERCISE_IDS_BY_MAIN_LIFT) as MainLift[];
export const MAIN_LIFT_EXERCISE_IDS = Object.values(EXERCISE_IDS_BY_MAIN_LIFT).flat();

export function findMainLift(exerciseId: string): MainLift | undefined {
  return MAIN_LIFTS.find((lift) => EXERCISE_IDS_BY_MAIN_LIFT[lift].includes(exerciseId));
}
