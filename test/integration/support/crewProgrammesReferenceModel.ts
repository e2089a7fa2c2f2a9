/** The crew programme rules as docs/crew-programmes.md states them, over whole logs. It imports no rule of core. */
import type { ProgrammeTerms } from '@rackmates/core/models/crewProgrammes';
import type { Workout } from '@rackmates/core/models/workouts';
import { formatDate } from './challengeScoresReferenceModel';

const DAY_MS = 86_400_000;
const EXERCISE_IDS_BY_LIFT = { squat: ['squat', 'low-bar-squat'], bench: ['bench-press'] };

export interface ModelProgramme extends ProgrammeTerms {
  id: string;
  dayIds: string[];
  isEnded: boolean;
  earlyEndTime: number;
  optInsByUserId: Map<string, { time: number; date: string; isActive: boolean }>;
}

export interface ExpectedStanding {
  completedDayCount: number;
  hasBadgeDays: boolean;
  gainsByLift: Record<string, number>;
}

function getDayIndex({ startDate }: ModelProgramme, date: string): number {
  return (Date.parse(date) - Date.parse(startDate)) / DAY_MS;
}

export function isOverInZones(
  programme: ModelProgramme,
  timeZones: string[],
  now: number,
): boolean {
  return timeZones.every(
    (timeZone) => getDayIndex(programme, formatDate(now, timeZone)) >= 7 * programme.weekCount,
  );
}

function listDoneSets({ blocks }: Workout, exerciseIds?: string[]) {
  return blocks
    .filter(({ exerciseId }) => exerciseIds?.includes(exerciseId) ?? true)
    .flatMap(({ sets }) => sets.filter(({ done }) => done));
}

export function getExpectedStanding(
  programme: ModelProgramme,
  userId: string,
  log: Workout[],
): ExpectedStanding {
  const optIn = programme.optInsByUserId.get(userId)!;
  const firstDayIndex = Math.max(0, getDayIndex(programme, optIn.date));
  const entries = log
    .map((workout) => ({
      ...workout,
      dayIndex: getDayIndex(programme, formatDate(workout.startedAt, workout.timeZone)),
    }))
    .filter(({ dayIndex }) => dayIndex < 7 * programme.weekCount)
    .filter(({ startedAt }) => startedAt < programme.earlyEndTime);

  const dayIndexes = new Set<number>();
  for (const entry of entries) {
    const isCounted =
      entry.endedAt! - entry.startedAt >= 600_000 && listDoneSets(entry).length >= 3;
    if (
      isCounted &&
      programme.dayIds.includes(entry.splitDayId!) &&
      entry.dayIndex >= firstDayIndex
    )
      dayIndexes.add(entry.dayIndex);
  }

  const gainsByLift: Record<string, number> = {};
  for (const [lift, exerciseIds] of Object.entries(EXERCISE_IDS_BY_LIFT)) {
    const best = { before: 0, firstTwoWeeks: 0, later: 0 };
    for (const entry of entries) {
      if (optIn.time - entry.startedAt > 90 * DAY_MS) continue;
      let period: keyof typeof best = 'later';
      if (entry.dayIndex - firstDayIndex < 14) period = 'firstTwoWeeks';
      if (entry.startedAt < optIn.time || entry.dayIndex < 0) period = 'before';
      for (const { weightKg, reps } of listDoneSets(entry, exerciseIds))
        if (reps <= 12) best[period] = Math.max(best[period], (weightKg * (30 + reps)) / 30);
    }
    const [baseline, current] = best.before
      ? [best.before, Math.max(best.firstTwoWeeks, best.later)]
      : [best.firstTwoWeeks, best.later];
    if (baseline && current)
      gainsByLift[lift] = Math.round((current / baseline - 1) * 1000 + 1e-8) / 10 || 0;
  }
  const elapsedWeekCount = Math.floor(
    (programme.earlyEndTime - Date.parse(programme.startDate)) / (7 * DAY_MS),
  );
  const weekCount = Math.min(programme.weekCount, Math.max(4, elapsedWeekCount));
  return {
    completedDayCount: dayIndexes.size,
    hasBadgeDays: 4 * dayIndexes.size >= 3 * weekCount * programme.daysPerWeek,
    gainsByLift,
  };
}
