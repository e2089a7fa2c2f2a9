import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import { computeRankProgression, planStandardChange, type RankLog } from '../rankProgression';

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
