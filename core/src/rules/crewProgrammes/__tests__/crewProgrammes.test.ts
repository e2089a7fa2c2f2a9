import { expect, test } from 'vitest';
import { buildSplitDay } from '../../../../../test/factories/training';
import { buildSet } from '../../../../../test/factories/workouts';
import type { ProgrammeStanding } from '../../../models/crewProgrammes';
import type { MainLift } from '../../../models/exercises';
import { DAY_MS } from '../../calendar';
import {
  collapseStandings,
  computeCrewGainPercent,
  computeStanding,
  findBestAllOutSet,
  rankStandings,
  type LiftResult,
  type ScoredProgramme,
  type WorkoutTiming,
} from '../board';
import { countBadgeDays, countDueDays, getEndTime, getLastDate, getWeekNumber } from '../schedule';
import { listScoredLifts, suggestDaysPerWeek } from '../splits';

const PROGRAMME: ScoredProgramme = {
  startDate: '2027-01-04',
  weekCount: 8,
  daysPerWeek: 4,
  lifts: ['squat', 'bench'],
  endedAt: null,
  isEndedEarly: false,
};
const JOIN_TIME = Date.parse('2027-01-04T12:00:00Z');
const PARTICIPATION = { userId: 'user', joinedAt: JOIN_TIME, joinDate: '2027-01-04' };

function buildTiming(dayOffset: number): WorkoutTiming {
  const startedAt = JOIN_TIME + dayOffset * DAY_MS;
  return { startedAt, localDate: new Date(startedAt).toISOString().slice(0, 10) };
}

type ResultRow = [dayOffset: number, e1rmKg: number, lift?: MainLift];

function computeGain(rows: ResultRow[], programme = PROGRAMME): number | null {
  const results = rows.map(([dayOffset, e1rmKg, lift = 'squat']): LiftResult => ({
    ...buildTiming(dayOffset),
    e1rmKg,
    lift,
  }));
  return computeStanding(programme, PARTICIPATION, [], results).gainPercent;
}

function buildStanding(
  userId: string,
  gainPercent: number | null,
  completedDayCount = 0,
): ProgrammeStanding {
  return { userId, gainPercent, completedDayCount, hasBadgeDays: false, liftGains: [] };
}

test('eight weeks from 4 January end on 28 February, with 22 days due on the Thursday of week 6', () => {
  expect(getLastDate(PROGRAMME)).toBe('2027-02-28');
  const dates = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-02-11', '2027-03-20'];
  expect(dates.map((date) => getWeekNumber(PROGRAMME, date))).toEqual([0, 1, 1, 6, 8]);
  expect(dates.map((date) => countDueDays(PROGRAMME, date))).toEqual([0, 1, 4, 22, 32]);
  expect(getEndTime(PROGRAMME, ['Europe/Berlin', 'America/New_York'])).toBe(
    Date.parse('2027-03-01T05:00:00Z'),
  );
});

test('the badge takes three quarters of the days, rounded up, and a date counts once', () => {
  expect(countBadgeDays({ weekCount: 5, daysPerWeek: 3 })).toBe(12);
  const workouts = Array.from({ length: 23 }, (_, index) => buildTiming(index));
  const computeWith = (...dayOffsets: number[]) =>
    computeStanding(PROGRAMME, PARTICIPATION, [...workouts, ...dayOffsets.map(buildTiming)], []);
  expect(computeWith(-1, 0.1, 56)).toMatchObject({ completedDayCount: 23, hasBadgeDays: false });
  expect(computeWith(55)).toMatchObject({ completedDayCount: 24, hasBadgeDays: true });
});

test.each([
  [1, 12],
  [41, 15],
  [42, 18],
])('after an early end on day %i, %i days earn the badge', (dayOffset, expectedCount) => {
  const endedAt = buildTiming(dayOffset).startedAt;
  expect(countBadgeDays({ ...PROGRAMME, endedAt, isEndedEarly: true })).toBe(expectedCount);
});

// prettier-ignore
test.each<[string, ResultRow[], number | null]>([
  ['the best of the 90 days before the opt-in', [[-90.01, 200], [-90, 100], [-1, 80], [3, 110]], 10],
  ['else the best of the first two weeks', [[-91, 200], [0, 60], [13, 80], [14, 100]], 25],
  ['nothing while those two weeks last', [[0, 60], [13, 80]], null],
  ['nothing for a lift first logged after them', [[14, 60], [20, 80]], null],
  ['a loss too', [[-5, 100], [3, 85]], -15],
  ['a loss against a gain', [[-5, 100], [3, 110], [-5, 100, 'bench'], [3, 90, 'bench']], 0],
  ['the mean of the lifts', [[-5, 200], [3, 210], [-5, 40, 'bench'], [3, 46, 'bench']], 10],
  ['no lift that is not trained yet', [[-5, 200], [3, 210], [-5, 40, 'bench']], 5],
  ['no lift outside the split', [[-5, 100, 'deadlift'], [3, 150, 'deadlift']], null],
  ['no workout after the last date', [[-5, 100], [55, 105], [56, 150]], 5],
])('the gain uses %s', (_, rows, expectedPercent) => {
  expect(computeGain(rows)).toBe(expectedPercent);
});

// prettier-ignore
test('a lift between the opt-in and a later start is baseline, and one after an early end is ignored', () => {
  const rows: ResultRow[] = [[-5, 80], [2, 100], [8, 110], [9.2, 150]];
  const programme = { ...PROGRAMME, startDate: '2027-01-11', isEndedEarly: true };
  expect(computeGain(rows, { ...programme, endedAt: JOIN_TIME + 9.1 * DAY_MS })).toBe(10);
});

test('gains that read alike share a position, and the crew gain omits members without one', () => {
  const standings = [
    buildStanding('new', null, 9),
    buildStanding('weaker', -15),
    buildStanding('level', 0),
    buildStanding('jo', 3.24, 1),
    buildStanding('sam', 3.16, 2),
    buildStanding('ben', 11.8),
  ];
  expect(rankStandings(standings).map(({ userId, position }) => `${position} ${userId}`)).toEqual([
    '1 ben',
    '2 sam',
    '2 jo',
    'null level',
    'null weaker',
    'null new',
  ]);
  const gains = [11.8, 6.5, 3.2, 2.9, null];
  expect(computeCrewGainPercent(gains.map((gain) => buildStanding('user', gain)))).toBe(6.1);
});

test('a board of 30 collapses to its four leaders and the viewer, and one of 8 does not', () => {
  const ranked = rankStandings(
    Array.from({ length: 30 }, (_, index) => buildStanding(`user${index + 1}`, 30 - index)),
  );
  expect(collapseStandings(ranked, 'user22').map(({ position }) => position)).toEqual([
    1, 2, 3, 4, 22,
  ]);
  expect(collapseStandings(ranked.slice(0, 8), 'user1')).toHaveLength(8);
});

test('an all-out set is one for as many reps as possible, or one to failure', () => {
  const amrapSet = buildSet({ weightKg: 100, reps: 7, target: { reps: 5, isAmrap: true } });
  const failureSet = buildSet({ weightKg: 100, reps: 8, type: 'failure' });
  const heavySet = buildSet({ weightKg: 120 });
  expect(findBestAllOutSet([heavySet])).toBeUndefined();
  expect(findBestAllOutSet([heavySet, amrapSet])).toBe(amrapSet);
  expect(findBestAllOutSet([amrapSet, failureSet])).toBe(failureSet);
});

test('a split is scored on its main lifts, or on all four when it has none', () => {
  const listLifts = (...exerciseIds: string[]) =>
    listScoredLifts({ name: 'Split', days: [buildSplitDay('Day', exerciseIds)] });
  expect(listLifts('sumo-deadlift', 'low-bar-squat', 'pull-up')).toEqual(['squat', 'deadlift']);
  expect(listLifts('pull-up')).toEqual(['squat', 'bench', 'deadlift', 'overheadPress']);
});

test('an alternating split is suggested three times a week, and one with weekdays on those', () => {
  const days = [buildSplitDay(), buildSplitDay()];
  expect(suggestDaysPerWeek({ name: 'Split', days })).toBe(3);
  const tiedDays = days.map((day, index) => ({ ...day, weekdays: [1 + index, 4 + index] }));
  expect(suggestDaysPerWeek({ name: 'Split', days: tiedDays })).toBe(4);
});
