import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type {
  AllOutSet,
  CrewProgramme,
  ProgrammeBoard,
  ProgrammeStanding,
} from '@rackmates/core/models/crewProgrammes';
import {
  computeStanding,
  findBestAllOutSet,
  selectProgrammeWorkouts,
} from '@rackmates/core/rules/crewProgrammes/board';
import { getWeekNumber } from '@rackmates/core/rules/crewProgrammes/schedule';
import { containsSlur } from '@rackmates/core/rules/slurs';
import type { Database } from '../../infrastructure/database/database';
import {
  listDayWorkouts,
  listLiftResults,
  listPerformances,
  type DayWorkout,
  type LoggedPerformance,
} from './logRepository';
import type { StoredProgramme } from './repository';

/** Bounds what one participant adds to a board: two workouts on each date of the week. */
const MAX_WEEK_WORKOUTS = 14;

function selectOwnRows<Row extends { userId: string }>(rows: Row[], userId: string): Row[] {
  return rows.filter((row) => row.userId === userId);
}

export function mapProgramme(programme: StoredProgramme, viewerId: string): CrewProgramme {
  const { authorId, authorDayIds, participations, ...fields } = programme;
  return {
    ...fields,
    dayIds: viewerId === authorId ? [...fields.dayIds, ...authorDayIds] : fields.dayIds,
    participantIds: participations.map(({ userId }) => userId),
  };
}

function selectAllOutSets(performances: readonly LoggedPerformance[]): AllOutSet[] {
  const performancesByKey = new Map<string, LoggedPerformance>();
  for (const performance of performances) {
    const key = performance.userId + performance.exerciseId;
    const laterBlocks = performancesByKey.get(key)?.performedBlocks ?? [];
    const performedBlocks = [...laterBlocks, ...performance.performedBlocks];
    performancesByKey.set(key, { ...performance, performedBlocks });
  }
  return [...performancesByKey.values()].flatMap((performance) => {
    const set = findBestAllOutSet(performance.performedBlocks.flat());
    const exercise = findCatalogExercise(performance.exerciseId) ?? performance.customExercise;
    if (!set || !exercise || containsSlur(exercise.name)) return [];
    return { userId: performance.userId, exercise, weightKg: set.weightKg, reps: set.reps };
  });
}

async function readAllOutSets(
  database: Database,
  programme: StoredProgramme,
  dayWorkouts: DayWorkout[],
  weekNumber: number,
): Promise<AllOutSet[]> {
  const workoutIds = programme.participations.flatMap((participation) =>
    selectProgrammeWorkouts(
      programme,
      participation,
      selectOwnRows(dayWorkouts, participation.userId),
    )
      .filter(({ localDate }) => getWeekNumber(programme, localDate) === weekNumber)
      .sort((left, right) => right.startedAt - left.startedAt)
      .slice(0, MAX_WEEK_WORKOUTS)
      .map(({ id }) => id),
  );
  return selectAllOutSets(await listPerformances(database, workoutIds));
}

export async function readBoard(
  database: Database,
  programme: StoredProgramme,
  viewer: { id: string; localDate: string },
): Promise<ProgrammeBoard> {
  const [dayWorkouts, liftResults] = await Promise.all([
    listDayWorkouts(database, programme),
    listLiftResults(database, programme),
  ]);
  const weekNumber = getWeekNumber(programme, viewer.localDate);
  return {
    ...mapProgramme(programme, viewer.id),
    standings: programme.participations.map((participation): ProgrammeStanding =>
      computeStanding(
        programme,
        participation,
        selectOwnRows(dayWorkouts, participation.userId),
        selectOwnRows(liftResults, participation.userId),
      ),
    ),
    allOutSets:
      programme.endedAt === null
        ? await readAllOutSets(database, programme, dayWorkouts, weekNumber)
        : [],
  };
}

/** Returns `false` for a user who is no participant. */
export async function hasBadgeDays(
  database: Database,
  programme: StoredProgramme,
  userId: string,
): Promise<boolean> {
  const participations = selectOwnRows(programme.participations, userId);
  const dayWorkouts = await listDayWorkouts(database, { ...programme, participations });
  return participations.some(
    (participation) => computeStanding(programme, participation, dayWorkouts, []).hasBadgeDays,
  );
}
