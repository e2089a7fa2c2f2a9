import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import type { Lifter } from './lifters';

/** The owner starts their split for the crew, and each member replaces their own with a copy. */
export async function startSampleProgramme(
  { clock, crewProgrammes, database, splits }: Services,
  terms: { crewId: string; startDate: string },
  owner: Lifter,
  members: readonly Lifter[],
): Promise<void> {
  const { id: programmeId } = await crewProgrammes.startProgramme(owner.user.id, randomUUID(), {
    ...terms,
    weekCount: 8,
    daysPerWeek: 3,
    split: { name: 'Push Pull Legs', days: owner.days, customExercises: [] },
  });
  await crewProgrammes.joinProgramme(owner.user.id, programmeId);
  const { name, days } = await crewProgrammes.getSnapshot(owner.user.id, programmeId);
  for (const member of members) {
    const userId = member.user.id;
    for (const { id } of (await splits.getSnapshot(database, userId)).splits)
      await splits.deleteSplit(userId, id);
    await splits.saveSplit(userId, {
      id: randomUUID(),
      name,
      days,
      activatedAt: clock.now(),
      updatedAt: clock.now(),
      revision: 0,
    });
    member.days = days;
    await crewProgrammes.joinProgramme(userId, programmeId);
  }
}
