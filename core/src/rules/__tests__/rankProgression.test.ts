import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import {
  canAlterSteps,
  computeRankProgression,
  planStandardChange,
  type RankLog,
} from '../rankProgression';

const eventArbitrary = fc.record({
  type: fc.constantFrom('workout', 'weighIn', 'switch'),
  delayMs: fc.constantFrom(0, 1, DAY_MS),
  syncDelayMs: fc.constantFrom(0, 3 * DAY_MS),
  weightKg: fc.integer({ min: 20, max: 120 }),
});

test('a change of standard alters no step whenever it was chosen, and no tier gets a second step', () => {
  fc.assert(
    fc.property(fc.array(eventArbitrary, { minLength: 10, maxLength: 30 }), (events) => {
      const log: RankLog = {
        records: [],
        bodyweightEntries: [],
        standardChanges: [],
        signedUpAt: 0,
      };
      let now = 10 * DAY_MS;
      for (const [index, { type, delayMs, syncDelayMs, weightKg }] of events.entries()) {
        const id = String(index);
        now += delayMs;
        if (type === 'workout') {
          log.records = [
            ...log.records,
            { workoutId: id, exerciseId: 'bench-press', e1rmKg: weightKg, endedAt: now },
          ];
        } else if (type === 'weighIn') {
          log.bodyweightEntries = [...log.bodyweightEntries, { id, weightKg, measuredAt: now }];
        } else {
          const expectedSteps = computeRankProgression(log);
          const standard = log.standardChanges.at(-1)?.standard === 'womens' ? 'default' : 'womens';
          const { change, replacedChange } = planStandardChange(log, standard, now - syncDelayMs);
          log.standardChanges = [
            ...log.standardChanges.filter((other) => other !== replacedChange),
            change,
          ];
          expect(computeRankProgression(log)).toEqual(expectedSteps);
        }
      }
      const tiers = computeRankProgression(log).map(({ tier }) => tier);
      expect(tiers).toEqual([...new Set(tiers)]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a workout that cannot alter a step gives the steps of a log without it', () => {
  const time = fc.integer({ min: 1, max: 8 }).map((day) => day * DAY_MS);
  const workoutId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'new');
  const sortBy = <Item>(items: Item[], getTime: (item: Item) => number): Item[] =>
    items.sort((left, right) => getTime(left) - getTime(right));
  const logArbitrary = fc.record<RankLog>({
    records: fc.array(
      fc.record({
        workoutId,
        exerciseId: fc.constantFrom('bench-press', 'squat'),
        e1rmKg: fc.integer({ min: 40, max: 110 }),
        endedAt: time,
      }),
      { minLength: 6 },
    ),
    bodyweightEntries: fc
      .array(
        fc.record({ id: fc.uuid(), weightKg: fc.integer({ min: 55, max: 95 }), measuredAt: time }),
        { maxLength: 3 },
      )
      .map((entries) => sortBy(entries, ({ measuredAt }) => measuredAt)),
    standardChanges: fc
      .array(
        fc.record({
          standard: fc.constantFrom('default', 'womens'),
          changedAt: time,
          earlierWorkoutIds: fc.array(workoutId, { maxLength: 1 }),
        }),
        { maxLength: 2 },
      )
      .map((changes) => sortBy(changes, ({ changedAt }) => changedAt)),
    signedUpAt: time,
  });
  fc.assert(
    fc.property(logArbitrary, (log) => {
      const records = log.records.filter((record) => record.workoutId !== 'new');
      fc.pre(records.length < log.records.length && !canAlterSteps(log, 'new'));
      expect(computeRankProgression(log)).toEqual(computeRankProgression({ ...log, records }));
    }),
    { numRuns: 1000 },
  );
});
