import { expect, test } from 'vitest';
import { IMPORTED_UPDATED_AT } from '../../models/measurements';
import { mergeMeasurementChanges } from '../measurementMerge';

const createChange = (value: number | null, updatedAt = IMPORTED_UPDATED_AT) =>
  ({ metric: 'bodyweight', date: '2026-03-02', value, updatedAt }) as const;

test.each([
  ['a second import keeps the first value', [createChange(80), createChange(81)], 80],
  [
    'an import can be undone and corrected',
    [createChange(176), createChange(null), createChange(80)],
    80,
  ],
  [
    "an undo keeps the user's own value",
    [createChange(80), createChange(79, 1000), createChange(null)],
    79,
  ],
  [
    "an import does not revive the user's deletion",
    [createChange(null, 1000), createChange(80)],
    null,
  ],
])('%s', (_, changes, expectedValue) => {
  expect([...mergeMeasurementChanges(changes).values()]).toMatchObject([{ value: expectedValue }]);
});
