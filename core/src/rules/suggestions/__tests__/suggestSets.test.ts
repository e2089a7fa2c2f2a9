import { suggestSets } from '@rackmates/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SetNumbers } from '../context';
import { countEditTaps } from '../tapCounts';

function parseSets(text: string): SetNumbers[] {
  return [...text.matchAll(/([\d.]+)×(\d+)/g)].map(([, weight, reps]) => ({
    weight: Number(weight),
    reps: Number(reps),
  }));
}

function listSuggestions(sessions: string[], doneSets: string, currentSet: string): string[] {
  return suggestSets({
    sessions: sessions.map((text, startedAt) => ({ startedAt, sets: parseSets(text) })),
    doneSets: parseSets(doneSets),
    currentSet: parseSets(currentSet)[0]!,
    weightStep: 2.5,
  }).map(({ weight, reps }) => `${weight}×${reps}`);
}

test.each([
  ['adds 5 kg each session', ['80×5', '85×5', '90×5', '95×5'], '', '95×5', '100×5'],
  ['climbs by 20 kg a set', ['50×8 70×8 90×8', '60×8 80×8 100×8'], '70×8 90×8', '100×8', '110×8'],
  ['alternates heavy and light days', ['100×5', '70×12', '100×5', '70×12'], '', '70×12', '100×5'],
  ['loses two reps a set', ['0×12 0×10 0×8', '0×12 0×10 0×8'], '0×14 0×12', '0×8', '0×10'],
])(
  'a lifter who %s is offered the next such set',
  (_, sessions, doneSets, currentSet, expected) => {
    expect(listSuggestions(sessions, doneSets, currentSet)).toContain(expected);
  },
);

test('there is no suggestion without an earlier set', () => {
  expect(listSuggestions([''], '', '20×8')).toEqual([]);
});

test('suggestions are three distinct valid sets that differ from the row', () => {
  const setArbitrary = fc.record({
    weight: fc.integer({ min: 0, max: 4000 }).map((quarters) => quarters / 4),
    reps: fc.integer({ min: 0, max: 100 }),
  });
  const inputArbitrary = fc.record({
    sessions: fc.array(fc.record({ startedAt: fc.nat(), sets: fc.array(setArbitrary) })),
    doneSets: fc.array(setArbitrary, { minLength: 1 }),
    currentSet: setArbitrary,
    weightStep: fc.constantFrom(0.01, 2.5, 5),
  });
  const property = fc.property(inputArbitrary, (input) => {
    const sets = suggestSets(input);
    expect(
      new Set([...sets, input.currentSet].map(({ weight, reps }) => `${weight}×${reps}`)).size,
    ).toBe(4);
    expect(sets.filter(({ weight, reps }) => weight >= 0 && reps >= 1 && reps <= 100)).toEqual(
      sets,
    );
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['100×5', 0],
  ['105×4', 3],
  ['140×12', 7],
  ['101×5', 4],
])('turning 100×5 into %s takes %d taps', (target, expected) => {
  expect(
    countEditTaps({ weight: 100, reps: 5 }, parseSets(target)[0]!, { weight: 2.5, reps: 1 }),
  ).toBe(expected);
});
