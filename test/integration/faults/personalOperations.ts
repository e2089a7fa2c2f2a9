/** Queued changes to what only the user reads, and to their profile. */
import type { Gym } from '@rackmates/core/models/gyms';
import type { PersonalEntityKind } from '@rackmates/core/models/personalEntityKinds';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import { randomUUID } from 'node:crypto';
import { buildGoal } from '../../factories/body';
import { buildGym } from '../../factories/training';
import {
  listEntities,
  pickExerciseId,
  pickIfAny,
  type Operation,
  type OperationContext,
} from './operationContext';

/** Few, so that two devices often edit the same one. */
const MAX_ENTITY_COUNT = 2;
const DATES = ['2026-11-02', '2026-11-09', '2026-11-16'];

type CreateValue = (context: OperationContext) => string | number;
const pickDate: CreateValue = ({ random }) => random.pickItem(DATES);

/** The fields that the simulated users edit. */
export const EDITED_FIELDS: Record<PersonalEntityKind, Record<string, CreateValue>> = {
  gym: { name: ({ now }) => `Gym ${now}`, activatedAt: ({ now }) => now },
  goal: { targetValue: ({ random }) => 100 + random.nextInt(900), startDate: pickDate },
  pinnedLift: { exerciseId: ({ random }) => random.pickItem(['barbell-row', 'front-squat']) },
  weeklyGoal: { weekStart: pickDate, workoutCount: ({ random }) => 1 + random.nextInt(7) },
  progressPhoto: { date: pickDate },
};
const DEFAULT_FIELDS: Partial<Record<PersonalEntityKind, object>> = {
  gym: buildGym({ dumbbellWeights: [] }),
  goal: buildGoal(),
};

const pickKind = ({ random }: OperationContext) =>
  random.pickItem(Object.keys(EDITED_FIELDS) as PersonalEntityKind[]);

/** Creates an entity, or edits one field, which must not undo another device's edit of the other. */
const saveEntity: Operation = async (context) => {
  const { app, random, now } = context;
  const kind = pickKind(context);
  const replica = app.training.personalEntities[kind];
  const base = listEntities(replica)[random.nextInt(MAX_ENTITY_COUNT)];
  const fields = Object.entries(EDITED_FIELDS[kind]);
  const changes = (base ? [random.pickItem(fields)] : fields).map(
    ([field, createValue]) => [field, createValue(context)] as const,
  );
  if (changes.some(([field, value]) => base?.[field] === value)) return;
  const entity = {
    ...(base ?? { ...DEFAULT_FIELDS[kind], id: randomUUID(), revision: 0 }),
    ...Object.fromEntries(changes),
    updatedAt: now,
  };
  if (kind === 'progressPhoto' && !base)
    await app.training.photoFiles.saveFile('file:///photo.jpg', () => {}, entity.id);
  replica.saveEntity(entity);
  const parentKey = `${kind} ${entity.id}`;
  return changes.map(([field, value]) => ({
    key: `${parentKey} ${field}`,
    value: String(value),
    parentKey,
  }));
};

const deleteEntity: Operation = (context) => {
  const kind = pickKind(context);
  const replica = context.app.training.personalEntities[kind];
  const entity = pickIfAny(context.random, listEntities(replica));
  if (!entity) return;
  replica.saveEntity(createTombstone(entity));
  return [{ key: `${kind} ${entity.id}`, value: null }];
};

/** Dumbbells that two devices add to one gym are all kept. */
const addDumbbell: Operation = ({ app, random, now }) => {
  const gym = pickIfAny(random, listEntities(app.training.personalEntities.gym) as Gym[]);
  const weight = 1 + random.nextInt(60);
  if (!gym || gym.dumbbellWeights.includes(weight)) return;
  const dumbbellWeights = [...gym.dumbbellWeights, weight].sort((left, right) => left - right);
  app.training.personalEntities.gym.saveEntity({ ...gym, dumbbellWeights, updatedAt: now });
  return [{ key: `dumbbell ${gym.id} ${weight}`, value: 'true', parentKey: `gym ${gym.id}` }];
};

/** A deleted measurement can be logged again, so its deletion is a value like any other. */
const saveMeasurement: Operation = ({ app, random, now }) => {
  const metric = random.pickItem(['bodyweight', 'waist'] as const);
  const date = random.pickItem(DATES);
  const value = random.nextInt(4) === 0 ? null : 60 + random.nextInt(60);
  app.measurements.saveChanges([{ metric, date, value, updatedAt: now }]);
  return [{ key: `${metric} ${app.userId} ${date}`, value: String(value ?? 'deleted') }];
};

const savePinnedNote: Operation = (context) => {
  const { app, now } = context;
  const { exercisePreferences } = app.training;
  const id = pickExerciseId(context);
  const defaults = { id, restSec: null, weightStepKg: null, barWeightKg: null, revision: 0 };
  const base = exercisePreferences.getRecords()[id]?.entity ?? defaults;
  exercisePreferences.saveEntity({ ...base, pinnedNote: `Seat ${now}`, updatedAt: now });
  return [{ key: `note ${app.userId} ${id}`, value: `Seat ${now}` }];
};

const chooseRankStandard: Operation = ({ app, random, now }) => {
  const rankStandard = random.pickItem(['default', 'womens'] as const);
  const changes = { rankStandard, rankStandardChosenAt: now };
  app.profileUpdates.saveEntity({ id: app.userId, changes });
  return [{ key: `standard ${app.userId}`, value: rankStandard }];
};

export const PERSONAL_OPERATIONS: [Operation, weight: number][] = [
  [saveEntity, 14],
  [deleteEntity, 2],
  [addDumbbell, 3],
  [saveMeasurement, 5],
  [savePinnedNote, 2],
  [chooseRankStandard, 3],
];
