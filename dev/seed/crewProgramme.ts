import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import { createSampleProgramme, type Lifter } from './lifters';
import { estimateMaxKg } from './sampleWorkouts';

const MAIN_LIFT_IDS = ['squat', 'bench-press', 'deadlift', 'overhead-press'];
const TRAINING_MAX_SHARE = 0.9;

/** The first lifter starts a percentage programme for the crew, and each lifter follows a copy. */
export async function startSampleProgramme(
  { clock, crewProgrammes, splits }: Services,
  terms: { crewId: string; startDate: string },
  lifters: readonly [Lifter, ...Lifter[]],
): Promise<void> {
  const { id: programmeId } = await crewProgrammes.startProgramme(
    lifters[0].user.id,
    randomUUID(),
    {
      ...terms,
      weekCount: 12,
      daysPerWeek: 3,
      split: { ...createSampleProgramme('5/3/1'), customExercises: [] },
    },
  );
  const now = clock.now();
  for (const { user, strength } of lifters) {
    const { customExercises: _, ...programme } = await crewProgrammes.getSnapshot(
      user.id,
      programmeId,
    );
    await splits.saveSplit(user.id, {
      ...programme,
      id: randomUUID(),
      sourceId: programmeId,
      trainingMaxes: MAIN_LIFT_IDS.map((exerciseId) => ({
        id: randomUUID(),
        exerciseId,
        weightKg: Math.round(estimateMaxKg(exerciseId, strength) * TRAINING_MAX_SHARE),
        setAt: now,
      })),
      activatedAt: now,
      updatedAt: now,
      revision: 0,
    });
    await crewProgrammes.joinProgramme(user.id, programmeId);
  }
}
