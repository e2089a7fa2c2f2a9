import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import type { Goal } from '@rackmates/core/models/goals';
import { measurementRoutes, type MeasurementChange } from '@rackmates/core/models/measurements';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { buildGoal, buildMeasurement, TEST_START_DATE } from '../factories/body';
import { TEST_START_TIME } from '../factories/time';
import { uploadMedia } from './cards';
import type { TestUser } from './testUser';

export function saveMeasurement(user: TestUser, ...changes: Partial<MeasurementChange>[]) {
  return user.callRoute(measurementRoutes.saveMeasurements, {
    body: { changes: changes.map(buildMeasurement) },
  });
}

/** Returns the values of the feed's first page by measurement id, without the deleted ones. */
export async function getMeasurementValues(user: TestUser): Promise<Record<string, number>> {
  const { items } = await user.callRoute(changeFeedRoutes.listMeasurementChanges, {
    query: { afterRevision: 0 },
  });
  return Object.fromEntries(items.flatMap(({ id, value }) => (value ? [[id, value]] : [])));
}

export async function saveGoal(user: TestUser, overrides: Partial<Goal> = {}): Promise<Goal> {
  const goal = buildGoal(overrides);
  await user.callRoute(PERSONAL_ENTITIES.goal.saveRoute, { params: { id: goal.id }, body: goal });
  return goal;
}

export async function addProgressPhoto(user: TestUser, date = TEST_START_DATE) {
  const id = await uploadMedia(user);
  const body = { date, updatedAt: TEST_START_TIME, revision: 0 };
  await user.callRoute(PERSONAL_ENTITIES.progressPhoto.saveRoute, { params: { id }, body });
  return { id, ...body };
}
