import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { exerciseSchema } from '../../models/exercises';
import { splitSchema } from '../../models/splits';
import { findCatalogExercise } from '../exercises';
import { createStarterDays, STARTER_SPLITS } from '../starterSplits';

test.each(STARTER_SPLITS)('$name gives valid days of catalogue exercises', (starter) => {
  const days = createStarterDays(
    starter,
    (id) => exerciseSchema.parse(findCatalogExercise(id)),
    randomUUID,
  );
  expect(splitSchema.shape.days.parse(days).map(({ name }) => name)).toEqual(
    Object.keys(starter.itemsByDayName),
  );
});
