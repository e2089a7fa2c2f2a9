import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPlannedWorkout, buildSchedule } from '../../../../../test/factories/plannedWorkouts';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import type { Answer, PlannedWorkout, Schedule } from '../../../models/plannedWorkouts';
import {
  countPlannedWorkouts,
  findAnswer,
  mergeAnswer,
  selectFeaturedOccurrence,
} from '../attendance';
import { applyProposal, listUpcomingDates } from '../changes';
import { getGroupId, listNextOccurrences } from '../occurrences';

const WEEKLY = buildSchedule({ isWeekly: true });

const buildAnswer = (overrides: Partial<Answer> = {}): Answer => ({
  userId: 'maya',
  date: null,
  isIn: true,
  answeredAt: 1,
  ...overrides,
});
const SKIPPED_WEEK = buildAnswer({ date: '2027-01-14', isIn: false, answeredAt: 2 });

/** Maya's answer for each of the next three occurrences. */
const listAnswers = (plannedWorkout: PlannedWorkout) =>
  listUpcomingDates(plannedWorkout, TEST_START_TIME)
    .slice(0, 3)
    .map((date) => findAnswer(plannedWorkout, 'maya', date)?.isIn);

function editSchedule(stored: PlannedWorkout, changes: Partial<Schedule>): PlannedWorkout {
  const proposal = { ...stored, schedule: { ...stored.schedule, ...changes } };
  return applyProposal(stored, proposal, 'alex', TEST_START_TIME);
}

test.each([
  ['skips one week', [buildAnswer(), SKIPPED_WEEK], [true, false, true]],
  ['joins one week', [buildAnswer({ date: '2027-01-07' })], [true, undefined, undefined]],
  [
    'joins one week and then leaves the series',
    [buildAnswer({ date: '2027-01-07' }), buildAnswer({ isIn: false, answeredAt: 2 })],
    [false, false, false],
  ],
])('the later answer applies when a user %s', (_, answers, expectedAnswers) => {
  expect(listAnswers(buildPlannedWorkout({ schedule: WEEKLY, answers }))).toEqual(expectedAnswers);
});

test('answers give the same attendance in any order and with repeats', () => {
  const answerArbitrary = fc
    .record({
      date: fc.constantFrom(null, '2027-01-07', '2027-01-14'),
      isIn: fc.boolean(),
      answeredAt: fc.nat(3),
    })
    .map(buildAnswer);
  const applyAnswers = (answers: Answer[]) =>
    listAnswers(
      buildPlannedWorkout({ schedule: WEEKLY, answers: answers.reduce(mergeAnswer, []) }),
    );
  fc.assert(
    fc.property(fc.array(answerArbitrary), (answers) => {
      expect(applyAnswers(answers.toReversed())).toEqual(applyAnswers([...answers, ...answers]));
    }),
    { seed: 1 },
  );
});

test.each([
  ['a new time', { localTime: '19:00' }, '2027-01-21'],
  ['a new weekday', { startDate: '2027-01-10' }, '2027-01-24'],
  [
    'a zone in which it is the next day',
    { startDate: '2027-01-08', localTime: '05:15', timeZone: 'Australia/Sydney' },
    '2027-01-22',
  ],
])('%s keeps a skipped and a cancelled week', (_, changes, expectedDate) => {
  const stored = buildPlannedWorkout({
    schedule: WEEKLY,
    answers: [buildAnswer(), SKIPPED_WEEK],
    cancelledDates: ['2027-01-21'],
  });
  const edited = editSchedule(stored, changes);
  expect([listAnswers(edited), edited.cancelledDates]).toEqual([
    [true, false, true],
    [expectedDate],
  ]);
});

test("a past occurrence's answer does not move to a later weekday", () => {
  const stored = buildPlannedWorkout({
    schedule: { ...WEEKLY, startDate: '2027-01-04' },
    answers: [buildAnswer({ date: '2027-01-04' }), buildAnswer({ date: '2027-01-11' })],
  });
  expect(listAnswers(editSchedule(stored, { startDate: '2027-01-08' }))).toEqual([
    undefined,
    true,
    undefined,
  ]);
  expect(listAnswers(editSchedule(stored, { startDate: '2027-01-12', isWeekly: false }))).toEqual([
    true,
  ]);
});

test('a single workout keeps its answers on a new date, and commits only its editor by becoming weekly', () => {
  const stored = buildPlannedWorkout({ answers: [buildAnswer(), buildAnswer({ userId: 'alex' })] });
  expect(listAnswers(editSchedule(stored, { startDate: '2027-01-09' }))).toEqual([true]);
  const weekly = editSchedule(stored, { isWeekly: true });
  expect(listAnswers(weekly)).toEqual([true, undefined, undefined]);
  expect(findAnswer(weekly, 'alex', '2027-01-21').isIn).toBe(true);
});

test('countPlannedWorkouts leaves out skipped, cancelled and later occurrences, and counts simultaneous ones once', () => {
  const answers = [buildAnswer(), buildAnswer({ userId: 'jo' })];
  const buildOnDate = (startDate: string, overrides = {}) =>
    buildPlannedWorkout({ schedule: { ...WEEKLY, startDate }, answers, ...overrides });
  const plannedWorkouts = [
    buildOnDate('2027-01-05'),
    buildOnDate('2027-01-07'),
    buildOnDate('2027-01-07'),
    buildOnDate('2027-01-08', { answers: [...answers, { ...SKIPPED_WEEK, date: '2027-01-08' }] }),
    buildOnDate('2027-01-09', { cancelledDates: ['2027-01-09'] }),
  ];
  const range = { from: TEST_START_TIME, to: Date.parse('2027-01-11') };
  expect(countPlannedWorkouts(plannedWorkouts, range, {})).toEqual({ maya: 1, jo: 2 });
});

test.each([
  ['before', '2027-01-07T17:45Z', { maya: 1, jo: 2, ben: 1 }],
  ['after', '2027-01-07T18:15Z', { maya: 1, jo: 1 }],
])('a workout in progress counts once as planned %s the planned time', (_, time, expected) => {
  const answers = ['maya', 'jo', 'ben'].map((userId) => buildAnswer({ userId }));
  const plannedWorkouts = [buildPlannedWorkout({ answers })];
  const [occurrence] = listNextOccurrences(plannedWorkouts, TEST_START_TIME);
  const range = { from: Date.parse(time), to: Date.parse('2027-01-11') };
  const groupIds = { maya: getGroupId(occurrence), jo: 'solo-workout' };
  expect(countPlannedWorkouts(plannedWorkouts, range, groupIds)).toEqual(expected);
});

test('an occurrence that the user can start is featured before an earlier one that they ignored', () => {
  const ignored = buildPlannedWorkout({ schedule: buildSchedule({ localTime: '17:00' }) });
  const attended = buildPlannedWorkout({ answers: [buildAnswer()] });
  const selectAt = (time: string) => {
    const now = Date.parse(`2027-01-07T${time}Z`);
    return selectFeaturedOccurrence(listNextOccurrences([attended, ignored], now), 'maya', now)
      .plannedWorkout;
  };
  expect([selectAt('16:00'), selectAt('18:00')]).toEqual([ignored, attended]);
});
