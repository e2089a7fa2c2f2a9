import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { exerciseSchema } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import { splitSchema, type Programme, type Split } from '@rackmates/core/models/splits';
import type { ExercisePerformance } from '@rackmates/core/models/training';
import {
  workoutSchema,
  type SetEntry,
  type Workout,
  type WorkoutBlock,
} from '@rackmates/core/models/workouts';
import { computeAvailableLoads } from '@rackmates/core/rules/availableLoads';
import { DAY_MS, getLocalDate } from '@rackmates/core/rules/calendar';
import { addBlocks } from '@rackmates/core/rules/editing/blocks';
import { createWorkout, finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import type { ProgressionContext } from '@rackmates/core/rules/progression/context';
import { listHistoryDepths, listWorkingSets } from '@rackmates/core/rules/progression/itemSessions';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { enterTrainingMax } from '@rackmates/core/rules/progression/trainingMaxes';
import { findNextPosition } from '@rackmates/core/rules/splitRotation';
import { convertToKg, getDisplayWeight } from '@rackmates/core/rules/units';
import { randomUUID } from 'node:crypto';

/** Returns the block as it was performed. */
export type PerformBlock = (block: WorkoutBlock, blockIndex: number) => WorkoutBlock;

/** Ticks every set. `changes` apply to the working sets, counted from the last. */
export function performSets(block: WorkoutBlock, ...changes: Partial<SetEntry>[]): WorkoutBlock {
  const offset = block.sets.length - changes.length;
  return {
    ...block,
    sets: block.sets.map((set, index) => ({ ...set, done: true, ...changes[index - offset] })),
  };
}

/** Follows a split with no more history than a new phone has before its download. */
export class SimulatedLifter {
  split: Split;
  /** Latest first. */
  workouts: Workout[] = [];
  now = Date.parse('2027-01-04T08:00:00Z');
  unit: Unit;

  constructor(programme: Programme, trainingMaxes: Record<string, number> = {}, unit: Unit = 'kg') {
    this.unit = unit;
    this.split = splitSchema.parse({
      ...programme,
      id: randomUUID(),
      activatedAt: 0,
      updatedAt: 0,
      revision: 0,
    });
    for (const [exerciseId, weight] of Object.entries(trainingMaxes))
      this.setTrainingMax(exerciseId, weight);
  }

  setTrainingMax(exerciseId: string, weight: number): void {
    const entry = { exerciseId, weightKg: convertToKg(weight, this.unit), setAt: this.now };
    this.split.trainingMaxes = enterTrainingMax(this.split, entry);
  }

  listBoundedPerformances(): ExercisePerformance[] {
    const depths = listHistoryDepths([this.split]);
    const countsByKey = new Map<string, number>();
    return this.workouts.flatMap(listPerformances).filter((performance) => {
      const { splitDayId, exerciseId, blocks, plans } = performance;
      const depth = depths.find((candidate) => candidate.splitDayId === splitDayId);
      const itemKeys = depth?.repeatedExerciseIds.includes(exerciseId)
        ? blocks.flatMap(({ length }, index) =>
            length > 0 ? (plans?.[index]?.itemId ?? index) : [],
          )
        : [''];
      const counts = itemKeys.map((itemKey) => {
        const key = `${splitDayId} ${exerciseId} ${itemKey}`;
        const count = (countsByKey.get(key) ?? 0) + 1;
        countsByKey.set(key, count);
        return count;
      });
      return Math.min(...counts) <= (depth?.performanceCount ?? 2);
    });
  }

  getContext(): ProgressionContext {
    const { unit } = this;
    const getExercise: ProgressionContext['getExercise'] = (id) =>
      exerciseSchema.parse(findCatalogExercise(id));
    const preference = { weightStepKg: null, barWeightKg: null };
    return {
      unit,
      getExercise,
      performances: this.listBoundedPerformances(),
      getAvailableLoads: (id) =>
        computeAvailableLoads({ exercise: getExercise(id), preference, unit }),
    };
  }

  startWorkout(): Workout {
    const position = findNextPosition(this.split, this.workouts, getLocalDate(this.now, 'UTC'));
    if (!position) throw new Error(`split ${this.split.name} has no next position`);
    const editContext = { now: this.now, generateId: randomUUID };
    const workout = createWorkout(
      { name: 'Workout', splitDayId: position.dayId },
      'UTC',
      editContext,
    );
    return addBlocks(workout, prescribeDay(this.getContext(), this.split, position), editContext);
  }

  logWorkout(
    performBlock: PerformBlock = (block) => performSets(block),
    workout = this.startWorkout(),
  ): Workout {
    const finished = finishWorkout(
      { ...workout, blocks: workout.blocks.map(performBlock) },
      this.now,
      this.now,
    );
    this.workouts.unshift(workoutSchema.parse(finished));
    this.now += DAY_MS;
    return finished;
  }

  /** "100×5 100×5 100×5+" */
  formatSets({ sets }: WorkoutBlock): string {
    return listWorkingSets(sets)
      .map(
        ({ weightKg, reps, target }) =>
          `${getDisplayWeight(weightKg, this.unit)}×${reps}${target?.isAmrap ? '+' : ''}`,
      )
      .join(' ');
  }

  listNextSets(): string[] {
    return this.startWorkout().blocks.map((block) => this.formatSets(block));
  }
}
