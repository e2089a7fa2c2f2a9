import type { Workout } from '@rackmates/core/models/workouts';
import { addDays, DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { buildProgrammeInput } from '../support/crewProgrammes';
import {
  runCrewSimulation,
  startCrewSimulation,
  type SimulationEvent,
} from '../support/crewSimulation';
import type { TestUser } from '../support/testUser';
import { editSet } from '../support/workouts';
import { formatDate } from './support/challengeScoresReferenceModel';
import {
  getExpectedStanding,
  isOverInZones,
  type ModelProgramme,
} from './support/crewProgrammesReferenceModel';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WEEK_COUNT = 26;

const simulation = await startCrewSimulation(SEED);
const { server, random, users, crews } = simulation;
const { clock, services } = server;
afterAll(server.close);

const programmes: ModelProgramme[] = [];
const logsByUserId = new Map(users.map(({ id }) => [id, new Map<string, Workout>()]));
const programmeWorkouts: { userId: string; workout: Workout }[] = [];
const badgeOwnerIds = new Set<string>();

const listMembers = ({ crewId }: ModelProgramme): TestUser[] =>
  crews.find(({ id }) => id === crewId)!.members;
const listRunning = (): ModelProgramme[] => programmes.filter(({ isEnded }) => !isEnded);
const isOver = (programme: ModelProgramme): boolean =>
  isOverInZones(
    programme,
    listMembers(programme).map(({ timeZone }) => timeZone),
    clock.now(),
  );

function listExpectedStandings(programme: ModelProgramme, userIds = [...logsByUserId.keys()]) {
  return userIds
    .filter((userId) => programme.optInsByUserId.get(userId)?.isActive)
    .filter((userId) => listMembers(programme).some(({ id }) => id === userId))
    .map((userId) => ({
      userId,
      ...getExpectedStanding(programme, userId, [...logsByUserId.get(userId)!.values()]),
    }));
}

function awardBadges(programme: ModelProgramme, userIds?: string[]): void {
  for (const { userId, hasBadgeDays } of listExpectedStandings(programme, userIds))
    if (hasBadgeDays) badgeOwnerIds.add(userId);
}

function endModelProgramme(programme: ModelProgramme): void {
  if (!isOver(programme)) programme.earlyEndTime = clock.now();
  programme.isEnded = true;
  awardBadges(programme);
}

function applyEvent(event: SimulationEvent): void {
  if (event.type === 'jobsRan') listRunning().filter(isOver).forEach(endModelProgramme);
  if (event.type === 'left') {
    const programme = listRunning().find(({ crewId }) => crewId === event.crewId);
    const optIn = programme?.optInsByUserId.get(event.userId);
    if (optIn) optIn.isActive = false;
  }
  if (event.type === 'workoutDeleted') logsByUserId.get(event.userId)!.delete(event.workout.id);
  if (event.type === 'workoutSynced')
    logsByUserId.get(event.userId)!.set(event.workout.id, event.workout);
}

async function syncWorkout(userId: string, draft: Workout): Promise<void> {
  const workout = await services.workouts.saveWorkout(userId, draft);
  programmeWorkouts.push({ userId, workout });
  applyEvent({ type: 'workoutSynced', userId, workout: draft });
  const programme = programmes.find(({ dayIds }) => dayIds.includes(draft.splitDayId!))!;
  if (programme.isEnded) awardBadges(programme, [userId]);
}

async function startProgramme(): Promise<void> {
  const { id: crewId, members } = random.pickItem(crews);
  if (listRunning().some((programme) => programme.crewId === crewId)) return;
  const owner = members[0]!;
  const input = buildProgrammeInput(crewId, {
    startDate: addDays(formatDate(clock.now(), owner.timeZone), random.pickItem([0, 0, 5])),
    weekCount: random.pickItem([4, 4, 6, 16]),
    daysPerWeek: random.pickItem([1, 2, 3]),
  });
  const { id, dayIds } = await services.crewProgrammes.startProgramme(
    owner.id,
    randomUUID(),
    input,
  );
  const state = { isEnded: false, earlyEndTime: Infinity, optInsByUserId: new Map() };
  programmes.push({ ...input, ...state, id, dayIds: dayIds.slice(0, input.split.days.length) });
}

async function setParticipation(programme: ModelProgramme): Promise<void> {
  if (isOver(programme)) return;
  const { id, timeZone } = random.pickItem(listMembers(programme));
  const optIn = programme.optInsByUserId.get(id);
  if (optIn && random.nextInt(5) === 0) {
    await services.crewProgrammes.leaveProgramme(id, programme.id);
    optIn.isActive = false;
    return;
  }
  await services.crewProgrammes.joinProgramme(id, programme.id);
  const firstOptIn = optIn ?? { time: clock.now(), date: formatDate(clock.now(), timeZone) };
  programme.optInsByUserId.set(id, { ...firstOptIn, isActive: true });
}

const pickSet = () => ({ weightKg: 40 + 2.5 * random.nextInt(20), reps: 1 + random.nextInt(14) });

function logProgrammeDay(programme: ModelProgramme): Promise<void> {
  const { id, timeZone } = random.pickItem(listMembers(programme));
  const delayMs = random.nextInt(3) === 0 ? random.nextInt(20 * DAY_MS) : 0;
  const sets = Array.from({ length: random.pickItem([2, 3, 3, 3, 4]) }, pickSet);
  return syncWorkout(
    id,
    buildWorkout({
      timeZone,
      startedAt: clock.now() - HOUR_MS - delayMs,
      splitDayId: random.pickItem(programme.dayIds),
      blocks: [buildBlock('bench-press', sets)],
    }),
  );
}

async function correctProgrammeDay(): Promise<void> {
  const [entry] = programmeWorkouts.splice(-1 - random.nextInt(20), 1);
  if (!entry) return;
  if (random.nextInt(2) === 0) return syncWorkout(entry.userId, editSet(entry.workout, pickSet()));
  await services.workouts.deleteWorkout(entry.userId, entry.workout.id);
  applyEvent({ type: 'workoutDeleted', ...entry });
}

async function endProgramme(programme: ModelProgramme): Promise<void> {
  await services.crewProgrammes.endProgramme(listMembers(programme)[0]!.id, programme.id);
  endModelProgramme(programme);
}

async function checkBoard(programme: ModelProgramme): Promise<void> {
  const board = await services.crewProgrammes.getBoard(listMembers(programme)[0]!.id, programme.id);
  const expectedStandings = listExpectedStandings(programme).map(({ gainsByLift, ...standing }) => {
    const gains = Object.entries(gainsByLift);
    const gainSum = gains.reduce((sum, [, gain]) => sum + gain, 0);
    return {
      ...standing,
      gainPercent: gains.length === 0 ? null : expect.closeTo(gainSum / gains.length, 6),
      liftGains: gains.map(([lift, gain]) => ({ lift, gainPercent: expect.closeTo(gain, 6) })),
    };
  });
  const indexByUserId = (standings: { userId: string }[]) =>
    Object.fromEntries(standings.map((standing) => [standing.userId, standing]));
  expect(indexByUserId(board.standings)).toEqual(indexByUserId(expectedStandings));
  expect(board.endedAt !== null).toBe(programme.isEnded);
}

async function performAction(): Promise<void> {
  const roll = random.nextInt(200);
  if (roll < 12 || listRunning().length === 0) return startProgramme();
  const running = random.pickItem(listRunning());
  const recent = random.pickItem([...listRunning(), ...programmes.slice(-6)]);
  if (roll < 13) return endProgramme(running);
  if (roll < 60) return setParticipation(running);
  if (roll < 120) return logProgrammeDay(recent);
  if (roll < 135) return correctProgrammeDay();
  return checkBoard(recent);
}

test(
  'boards and badges equal the reference model over 26 weeks',
  { timeout: 600_000 },
  async () => {
    await runCrewSimulation(simulation, WEEK_COUNT, async (event) => {
      applyEvent(event);
      await performAction();
      const { id } = random.pickItem(users);
      const itemIds = await services.cosmetics.listOwnedItemIds(services.database, id);
      expect(itemIds.includes('badge-finisher')).toBe(badgeOwnerIds.has(id));
    });
    for (const programme of programmes) await checkBoard(programme);

    const endKinds = programmes.map(({ isEnded, earlyEndTime }) =>
      earlyEndTime < Infinity ? 'early' : isEnded ? 'complete' : 'running',
    );
    expect(new Set(endKinds)).toEqual(new Set(['early', 'complete', 'running']));
    expect(badgeOwnerIds.size).toBeGreaterThan(0);
  },
);
