import { createStarterProgramme, STARTER_SPLITS } from '@rackmates/core/catalog/starterSplits';
import type { Programme, SplitDay } from '@rackmates/core/models/splits';
import type { User } from '@rackmates/core/models/users';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import { getTestEmail, TEST_PASSWORD, type TestUserName } from './testLogins';

interface LifterProfile extends Pick<User, 'unit' | 'bodyweightKg'> {
  strength: number;
  /** 0 is Monday. */
  weekdayIndexes: number[];
  startHour: number;
}

export interface Lifter extends LifterProfile {
  user: User;
  days: SplitDay[];
}

const PROFILES: Record<TestUserName, LifterProfile> = {
  Alex: { unit: 'kg', bodyweightKg: 80, strength: 1, weekdayIndexes: [0, 2, 4], startHour: 7 },
  Maya: { unit: 'kg', bodyweightKg: 63, strength: 0.66, weekdayIndexes: [0, 1, 5], startHour: 12 },
  Jo: { unit: 'kg', bodyweightKg: 88, strength: 1.14, weekdayIndexes: [0, 1, 3], startHour: 17 },
  Sam: { unit: 'lb', bodyweightKg: null, strength: 0.85, weekdayIndexes: [1, 4, 6], startHour: 19 },
};

export function createSampleProgramme(starterName: string): Programme {
  const starter = STARTER_SPLITS.find(({ name }) => name === starterName);
  if (!starter) throw new Error(`STARTER_SPLITS has no split named ${starterName}`);
  return createStarterProgramme(starter, randomUUID);
}

export async function createLifter(
  services: Services,
  displayName: TestUserName,
  timeZone: string,
): Promise<Lifter> {
  const { auth, clock, database, splits } = services;
  const profile = PROFILES[displayName];
  const { unit, bodyweightKg } = profile;
  const user = await auth.createAccount(
    database,
    { email: getTestEmail(displayName), displayName, unit, bodyweightKg, timeZone },
    TEST_PASSWORD,
  );

  const { name, days } = createSampleProgramme('Push Pull Legs');
  await splits.saveSplit(user.id, {
    id: randomUUID(),
    name,
    days,
    activatedAt: clock.now(),
    updatedAt: clock.now(),
    revision: 0,
  });
  return { ...profile, user, days };
}
