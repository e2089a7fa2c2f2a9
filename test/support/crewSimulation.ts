import { randomUUID } from 'node:crypto';
import { ApiError } from '@rackmates/core/models/errors';
import type { SetEntry, Workout } from '@rackmates/core/models/workouts';
import { addDays, DAY_MS, getWeekStart, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { createSeededRandom, type SeededRandom } from '../../dev/seed/seededRandom';
import type { AdjustableClock } from '../../dev/server/adjustableClock';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { renewSession, startTestServer, type TestServer } from './testServer';
import type { TestUser } from './testUser';

/** UTC−11 to UTC+14, with DST in both hemispheres and offsets that are not whole hours. */
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const CREW_COUNT = 4;
const INITIAL_MEMBER_COUNT = 3;
const MAX_STEP_MS = 8 * HOUR_MS;

interface SimulatedCrew {
  id: string;
  code: string;
  /** In join order, so the first is the owner. */
  members: TestUser[];
}

/** An action that the server has just answered. `workoutSynced` with a known id is an edit. */
export type SimulationEvent =
  | {
      type: 'crewCreated';
      crewId: string;
      userId: string;
      weeklyGoal: number;
      allowsAwayWeeks: boolean;
    }
  | { type: 'joined' | 'left'; crewId: string; userId: string }
  | { type: 'goalEdited'; crewId: string; weeklyGoal: number }
  | { type: 'awayOptionSet'; crewId: string; allowsAwayWeeks: boolean }
  | {
      type: 'awayWeekRequested';
      userId: string;
      weekStart: string;
      isAway: boolean;
      errorCode: string | null;
    }
  | { type: 'timeZoneChanged'; userId: string; timeZone: string }
  | { type: 'workoutSynced' | 'workoutDeleted'; userId: string; workout: Workout }
  | { type: 'jobsRan' };

export type SimulationListener = (event: SimulationEvent, now: number) => void | Promise<void>;

export interface CrewSimulation {
  server: TestServer;
  random: SeededRandom;
  users: TestUser[];
  crews: SimulatedCrew[];
}

type WorkoutPeriod = Pick<Workout, 'startedAt' | 'endedAt' | 'lastActivityAt'>;

/** `null` means that the action did not apply. */
type Action = () => Promise<SimulationEvent | null>;

/** Does not advance between steps, so that the server and a reference model see the same time. */
function createManualClock(): AdjustableClock {
  let now = 0;
  return {
    now: () => now,
    getOffsetMs: () => now - Date.now(),
    advanceTime: (durationMs) => void (now += durationMs),
    setTime: (time) => void (now = new Date(time).getTime()),
  };
}

export async function startCrewSimulation(seed: number): Promise<CrewSimulation> {
  const server = await startTestServer({ clock: createManualClock() });
  const users = await Promise.all(TIME_ZONES.map((timeZone) => server.createUser({ timeZone })));
  return { server, random: createSeededRandom(seed), users, crews: [] };
}

function createCrewActions({ server: { services }, random, users, crews }: CrewSimulation) {
  const pickGoal = (): number => random.pickItem([1, 1, 2, 3]);
  let latestDeparture: { crew: SimulatedCrew; user: TestUser } | undefined;

  async function addMember(crew: SimulatedCrew, user: TestUser): Promise<SimulationEvent | null> {
    if (crew.members.length > INITIAL_MEMBER_COUNT || crew.members.includes(user)) return null;
    await services.crews.joinCrew(user.id, crew.code);
    crew.members.push(user);
    return { type: 'joined', crewId: crew.id, userId: user.id };
  }

  return {
    async createCrew() {
      const owner = random.pickItem(users);
      const weeklyGoal = pickGoal();
      const allowsAwayWeeks = crews.length % 2 === 0;
      const { id, code } = await services.crews.createCrew(owner.id, randomUUID(), {
        name: 'Crew',
        weeklyGoal,
        allowsAwayWeeks,
      });
      crews.push({ id, code, members: [owner] });
      return { type: 'crewCreated', crewId: id, userId: owner.id, weeklyGoal, allowsAwayWeeks };
    },
    joinCrew: (crew = random.pickItem(crews)) =>
      addMember(crew, random.pickItem(users.filter((user) => !crew.members.includes(user)))),
    rejoinCrew: () =>
      latestDeparture
        ? addMember(latestDeparture.crew, latestDeparture.user)
        : Promise.resolve(null),
    async leaveCrew() {
      const crew = random.pickItem(crews);
      if (crew.members.length === 1) return null;
      const user = random.pickItem(crew.members);
      await services.crews.leaveCrew(user.id, crew.id);
      crew.members = crew.members.filter((member) => member !== user);
      latestDeparture = { crew, user };
      return { type: 'left', crewId: crew.id, userId: user.id };
    },
    async editGoal() {
      const crew = random.pickItem(crews);
      const weeklyGoal = pickGoal();
      await services.weeks.updateWeeklyGoal(crew.members[0]!.id, crew.id, weeklyGoal);
      return { type: 'goalEdited', crewId: crew.id, weeklyGoal };
    },
  } satisfies Record<string, Action>;
}

function createUserActions({ server: { services, clock }, random, users }: CrewSimulation) {
  const syncedWorkouts: { userId: string; workout: Workout }[] = [];

  function pickPeriod(delayMs: number): WorkoutPeriod {
    const startedAt = clock.now() - HOUR_MS - delayMs;
    // Nine minutes are too short to count.
    const endedAt =
      startedAt + (random.nextInt(16) === 0 ? 9 : random.pickItem([10, 59])) * MINUTE_MS;
    return { startedAt, endedAt, lastActivityAt: endedAt };
  }

  /** Lifters differ in strength and gain with their workouts, so that kg and percent rank them differently. */
  function pickBlocks(
    userId: string,
    { startedAt, lastActivityAt }: WorkoutPeriod,
  ): Workout['blocks'] {
    const workoutCount = syncedWorkouts.filter((synced) => synced.userId === userId).length;
    const minWeightKg =
      40 + 20 * users.findIndex(({ id }) => id === userId) + 2.5 * Math.floor(workoutCount / 2);
    const pickSet = (): Partial<SetEntry> => ({
      weightKg: minWeightKg + 2.5 * random.nextInt(17),
      reps: 5,
      completedAt: startedAt + random.nextInt(lastActivityAt - startedAt),
    });
    const block = buildBlock('squat', [pickSet(), pickSet()]);
    // Two sets are too few to count.
    return random.nextInt(16) === 0 ? [block] : [block, buildBlock('low-bar-squat', [pickSet()])];
  }

  async function syncWorkout(userId: string, workout: Workout): Promise<SimulationEvent> {
    await services.workouts.saveWorkout(userId, workout);
    syncedWorkouts.push({ userId, workout });
    return { type: 'workoutSynced', userId, workout };
  }

  function syncNewWorkout(delayMs: number): Promise<SimulationEvent> {
    const { id, timeZone } = random.pickItem(users);
    const period = pickPeriod(delayMs);
    return syncWorkout(id, buildWorkout({ ...period, timeZone, blocks: pickBlocks(id, period) }));
  }

  const takeRecentWorkout = () => syncedWorkouts.splice(-1 - random.nextInt(20), 1).at(0);

  return {
    finishWorkout: () => syncNewWorkout(0),
    syncLateWorkout: () => syncNewWorkout(random.nextInt(16 * DAY_MS)),
    async moveWorkout() {
      const entry = takeRecentWorkout();
      if (!entry) return null;
      const period = pickPeriod(random.nextInt(16 * DAY_MS));
      return syncWorkout(entry.userId, { ...entry.workout, ...period, updatedAt: clock.now() });
    },
    async deleteWorkout() {
      const entry = takeRecentWorkout();
      if (!entry) return null;
      await services.workouts.deleteWorkout(entry.userId, entry.workout.id);
      return { type: 'workoutDeleted', ...entry };
    },
    async changeTimeZone() {
      const user = random.pickItem(users);
      user.timeZone = random.pickItem(TIME_ZONES);
      await services.accounts.updateProfile(user.id, { timeZone: user.timeZone });
      return { type: 'timeZoneChanged', userId: user.id, timeZone: user.timeZone };
    },
  } satisfies Record<string, Action>;
}

function createAwayActions({ server: { services, clock }, random, users, crews }: CrewSimulation) {
  return {
    async setAwayOption() {
      const crew = random.pickItem(crews);
      const allowsAwayWeeks = random.nextInt(3) > 0;
      await services.crews.updateCrew(crew.members[0]!.id, crew.id, { allowsAwayWeeks });
      return { type: 'awayOptionSet', crewId: crew.id, allowsAwayWeeks };
    },
    async requestAwayWeek() {
      const { id: userId, timeZone } = random.pickItem(users);
      const weekStart = addDays(
        getWeekStart(clock.now(), timeZone),
        7 * random.pickItem([-1, 0, 0, 0, 1, 13]),
      );
      const isAway = random.nextInt(4) > 0;
      const errorCode = await services.weeks.setWeekAway(userId, weekStart, isAway).then(
        () => null,
        (error: unknown) => {
          if (error instanceof ApiError) return error.code;
          throw error;
        },
      );
      return { type: 'awayWeekRequested', userId, weekStart, isAway, errorCode };
    },
  } satisfies Record<string, Action>;
}

function createJobActions({ server: { clock, runJobs }, random }: CrewSimulation) {
  let downtimeEnd = 0;
  return {
    async runJobs() {
      if (clock.now() < downtimeEnd) return null;
      await Promise.all(Array.from({ length: 1 + random.nextInt(2) }, runJobs));
      return { type: 'jobsRan' };
    },
    startDowntime() {
      downtimeEnd = clock.now() + random.nextInt(20 * DAY_MS);
      return Promise.resolve(null);
    },
  } satisfies Record<string, Action>;
}

/** Creates the crews, then performs random actions for `weekCount` weeks, awaiting `onEvent` after each. */
export async function runCrewSimulation(
  simulation: CrewSimulation,
  weekCount: number,
  onEvent: SimulationListener,
): Promise<void> {
  const {
    server: { clock },
    random,
    crews,
  } = simulation;
  const crewActions = createCrewActions(simulation);
  const userActions = createUserActions(simulation);
  const awayActions = createAwayActions(simulation);
  const jobActions = createJobActions(simulation);
  const actionWeights: [Action, number][] = [
    [userActions.finishWorkout, 130],
    [userActions.syncLateWorkout, 50],
    [userActions.moveWorkout, 8],
    [userActions.deleteWorkout, 8],
    [userActions.changeTimeZone, 2],
    [crewActions.joinCrew, 10],
    [crewActions.rejoinCrew, 6],
    [crewActions.leaveCrew, 16],
    [crewActions.editGoal, 16],
    [awayActions.setAwayOption, 12],
    [awayActions.requestAwayWeek, 36],
    [jobActions.runJobs, 170],
    [jobActions.startDowntime, 1],
  ];
  const actions = actionWeights.flatMap(([action, weight]) => Array<Action>(weight).fill(action));

  async function performAction(action: Action): Promise<void> {
    clock.advanceTime(MINUTE_MS);
    const event = await action();
    if (event) await onEvent(event, clock.now());
  }

  while (crews.length < CREW_COUNT) await performAction(crewActions.createCrew);
  for (const crew of crews) {
    while (crew.members.length < INITIAL_MEMBER_COUNT)
      await performAction(() => crewActions.joinCrew(crew));
  }
  const endTime = clock.now() + weekCount * 7 * DAY_MS;
  while (clock.now() < endTime) {
    clock.advanceTime(random.nextInt(MAX_STEP_MS));
    await performAction(random.pickItem(actions));
  }
  for (const user of simulation.users) await renewSession(simulation.server, user);
}
