import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildSetGroup,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { findCatalogExercise } from '../../../catalog/exercises';
import { createPlannedDay, matchesPlannedDay, sanitizePlannedDay } from '../plannedDays';

test("a planned day has one week's sets, and none of the split's loads, rules or notes", () => {
  const weekId = randomUUID();
  const squat = buildSplitItem({
    exerciseId: 'squat',
    note: 'Knee hurts',
    startWeightKg: 101.25,
    setGroups: [
      buildSetGroup({ count: 5, reps: 10 }),
      buildSetGroup({ weekId, reps: 3, load: { type: 'fixed', weightKg: 142.5 } }),
      buildSetGroup({ weekId, count: 2, load: { type: 'trainingMax', percent: 85 } }),
    ],
  });
  const day = {
    ...buildSplitDay('Legs'),
    weekdays: [1],
    items: [squat, buildSplitItem({ skippedWeekIds: [weekId] })],
  };
  const id = expect.any(String);
  const setGroups = [
    { id, count: 1, reps: 3 },
    { id, count: 2, reps: 5 },
  ];
  expect(createPlannedDay(day, weekId, findCatalogExercise)).toEqual({
    name: 'Legs',
    customExercises: [],
    days: [
      {
        id: day.id,
        name: 'Legs',
        items: [buildSplitItem({ id, exerciseId: 'squat', sets: 3, reps: 3, setGroups })],
      },
    ],
  });
});

test('a day matches by its id, or as a copy with the same name and exercises', () => {
  const day = buildSplitDay('Legs', ['squat', 'deadlift']);
  const plannedDay = createPlannedDay(day, null, findCatalogExercise);
  const candidates = [
    { ...day, name: 'Renamed' },
    buildSplitDay('Legs', ['squat', 'deadlift']),
    buildSplitDay('Legs', ['squat']),
    buildSplitDay('Lower', ['squat', 'deadlift']),
  ];
  expect(candidates.map((candidate) => matchesPlannedDay(candidate, plannedDay))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a day may have 50 plain exercises, but not 50 with 20 set groups each', () => {
  const sanitizeDay = (groupCount: number) => {
    const items = Array.from({ length: 50 }, () =>
      buildSplitItem({ setGroups: Array.from({ length: groupCount }, () => buildSetGroup()) }),
    );
    return sanitizePlannedDay(
      createPlannedDay({ ...buildSplitDay(), items }, null, findCatalogExercise),
    );
  };
  expect(sanitizeDay(0).days[0].items).toHaveLength(50);
  expect(() => sanitizeDay(20)).toThrow('day must have at most 20000 characters');
});
