import { expect, test } from 'vitest';
import { buildMessage, buildStreakPost, buildThread } from '../../../../test/factories/messages';
import { buildCustomExercise } from '../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { cardDecorationSchema, EMPTY_DECORATION } from '../cards';
import { classifyErrorCode } from '../errors';
import { customExerciseSchema } from '../exercises';
import { isMessageUnsupported, threadSchema } from '../messages';
import { createPageSchema } from '../pages';
import { parseTolerantly } from '../tolerantParsing';
import { hasUnknownValue, serializeForServer } from '../unknownValues';
import { workoutSchema } from '../workouts';

const sendBack = (value: unknown): unknown => JSON.parse(serializeForServer(value));

test('known data keeps its identity, also with a new field or past a limit', () => {
  const workout = { ...buildWorkout({ name: 'x'.repeat(500) }), mood: 'good' };
  const { value, isComplete } = parseTolerantly(workoutSchema, workout);
  expect(value).toBe(workout);
  expect(isComplete).toBe(true);
});

test('messages of an unknown kind, status or outcome keep their positions as unsupported', () => {
  const messages = [
    { body: 'Before' },
    { kind: 'poll', post: { kind: 'poll', question: 'Legs?' } },
    { kind: 'voice', body: null },
    { status: 'hidden' },
    { kind: 'streak', post: buildStreakPost({ outcome: 'frozen' }) },
    { kind: 'poll', status: 'deleted' },
    { kind: 'streak', post: buildStreakPost() },
  ].map(buildMessage);
  const { value } = parseTolerantly(threadSchema, buildThread({ messages }));
  const expected = [false, true, true, true, true, false, false];
  expect(value.messages.map(isMessageUnsupported)).toEqual(expected);
});

test('a list loses only its unreadable items, and says so', () => {
  const items = [buildWorkout({ status: 'planned' }), buildWorkout(), null];
  const { value } = parseTolerantly(createPageSchema(workoutSchema), { items, nextCursor: null });
  expect(value.items).toEqual([items[1]]);
  expect(hasUnknownValue(value, 'items')).toBe(true);
  expect(parseTolerantly(workoutSchema, items[0])).toBeUndefined();
});

test('an unknown set type reads as normal, and survives an edit of the reps', () => {
  const workout = buildWorkout({ blocks: [buildBlock('squat', [{ type: 'cluster' }])] });
  const [set] = parseTolerantly(workoutSchema, workout).value.blocks[0].sets;
  expect(set.type).toBe('normal');
  expect(sendBack({ ...set, reps: 3 })).toEqual({ ...workout.blocks[0].sets[0], reps: 3 });
  expect(sendBack({ ...set, type: 'warmup' })).toMatchObject({ type: 'warmup' });
  expect(workoutSchema.safeParse(workout).success).toBe(false);
});

test('renaming an exercise keeps its unknown tracking type, bar and muscle group', () => {
  const exercise = buildCustomExercise({
    trackingType: 'calories',
    barType: 'sled',
    muscleGroup: 'neck',
  });
  const { value } = parseTolerantly(customExerciseSchema, exercise);
  expect(value).toMatchObject({ trackingType: 'weighted', muscleGroup: 'other' });
  expect(sendBack({ ...value, name: 'Drag' })).toEqual({ ...exercise, name: 'Drag' });
});

test('an unknown sticker is hidden, and keeps its layer when the caption is edited', () => {
  const stickers = ['flame', 'unicorn', 'star'].map((id) => ({
    id,
    x: 0,
    y: 0,
    scale: 1,
    rotation: 0,
  }));
  const { value } = parseTolerantly(cardDecorationSchema, { ...EMPTY_DECORATION, stickers });
  expect(value.stickers.map(({ id }) => id)).toEqual(['flame', 'star']);
  expect(sendBack({ ...value, caption: 'New' })).toMatchObject({ stickers, caption: 'New' });
});

test.each([
  ['crew_full', 409, 'crew_full'],
  ['poll_closed', 409, 'conflict'],
  ['session_locked', 401, 'unauthorized'],
  ['too_young', 451, 'invalid_input'],
  ['overloaded', 503, 'service_unavailable'],
  ['constructor', 507, 'internal_error'],
])('the code %s with status %i is handled as %s', (code, status, expected) => {
  expect(classifyErrorCode(code, status)).toBe(expected);
});
