import { findCatalogExercise } from '../../catalog/exercises';
import { ApiError } from '../../models/errors';
import type { ExerciseLookup } from '../../models/exercises';
import { MAX_PLANNED_DAY_JSON_LENGTH } from '../../models/limits';
import type { PlannedDay } from '../../models/plannedWorkouts';
import type { Programme, SplitDay, SplitItem } from '../../models/splits';
import { applySetGroups, isItemInWeek, listSetGroups } from '../setGroups';
import { listWeekIds } from '../splitRotation';
import { createSplitSnapshot, sanitizeSnapshotDraft } from '../splitSnapshots';

/** Returns `preferredWeekId` if the day has items in it, or else the first week in which it has. */
export function selectDayWeekId(
  programme: Programme,
  day: SplitDay,
  preferredWeekId: string | null,
): string | null {
  const weekIds = listWeekIds(programme).filter((weekId) =>
    day.items.some((item) => isItemInWeek(item, weekId)),
  );
  return weekIds.includes(preferredWeekId) ? preferredWeekId : (weekIds[0] ?? null);
}

/** Keeps one week's sets, and drops what has no meaning outside the split. */
function detachItem(item: SplitItem, weekId: string | null): SplitItem {
  const { id, exerciseId, sets, reps, maxReps, durationSec, distanceM, supersetGroup } = item;
  const plainItem = { id, exerciseId, sets, reps, maxReps, durationSec, distanceM, supersetGroup };
  if (!item.setGroups?.length) return plainItem;
  const setGroups = listSetGroups(item, weekId).map(({ weekId: _, load, ...group }) =>
    load?.type === 'topSet' ? { ...group, load } : group,
  );
  return applySetGroups(plainItem, setGroups);
}

export function createPlannedDay(
  day: SplitDay,
  weekId: string | null,
  getExercise: ExerciseLookup,
): PlannedDay {
  const items = day.items
    .filter((item) => isItemInWeek(item, weekId))
    .map((item) => detachItem(item, weekId));
  return createSplitSnapshot({ name: day.name, days: [{ ...day, items }] }, getExercise);
}

/** Returns the day as it is stored: without loads and notes, whatever a client left in it. */
export function sanitizePlannedDay(plannedDay: PlannedDay): PlannedDay {
  const json = JSON.stringify(sanitizeSnapshotDraft(plannedDay));
  if (json.length > MAX_PLANNED_DAY_JSON_LENGTH) {
    throw new ApiError(
      'payload_too_large',
      `day must have at most ${MAX_PLANNED_DAY_JSON_LENGTH} characters as JSON, received ${json.length}`,
    );
  }
  return JSON.parse(json) as PlannedDay;
}

/** Whether `day` is the planned day or a copy of it, which has its name and catalogue exercises. */
export function matchesPlannedDay(day: SplitDay, { days: [source] }: PlannedDay): boolean {
  if (!source || day.items.length === 0) return false;
  if (day.id === source.id) return true;
  const hasExercise = ({ exerciseId }: SplitItem): boolean =>
    day.items.some((item) =>
      findCatalogExercise(exerciseId)
        ? item.exerciseId === exerciseId
        : !findCatalogExercise(item.exerciseId),
    );
  return day.name === source.name && source.items.every(hasExercise);
}
