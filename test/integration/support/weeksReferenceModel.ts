import type { SimulationEvent } from '../../support/crewSimulation';

// The product rules, restated with no code from core or the server. Weeks are numbered from 1970.

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY_INDEX = 3;

type AwayRequest = Extract<SimulationEvent, { type: 'awayWeekRequested' }>;

interface ModelWeek {
  index: number;
  goal: number;
  closedAt: number;
  isFirstWeek: boolean;
  isMetByUserId: Map<string, boolean>;
  awayUserIds: Set<string>;
}

interface ModelDrop {
  userId: string;
  week: number;
  crewId: string;
  isSolo: boolean;
}

interface ModelCrew {
  joinWeeksByUserId: Map<string, number>;
  departuresByUserId: Map<string, { joinWeek: number; leftAt: number }>;
  goalEdits: { fromWeek: number; goal: number }[];
  /** In the order in which they were made. */
  optionEdits: { fromWeek: number; allowsAwayWeeks: boolean }[];
  openWeek: number;
  closedWeeks: ModelWeek[];
}

function getWeekIndex(time: number, timeZone: string): number {
  const localDate = new Date(time).toLocaleDateString('sv', { timeZone });
  return Math.floor((Date.parse(localDate) / DAY_MS + EPOCH_WEEKDAY_INDEX) / 7);
}

function formatWeekStart(weekIndex: number): string {
  return new Date((weekIndex * 7 - EPOCH_WEEKDAY_INDEX) * DAY_MS).toISOString().slice(0, 10);
}

function getGoal(crew: ModelCrew, week: number): number {
  return crew.goalEdits.filter(({ fromWeek }) => fromWeek <= week).at(-1)!.goal;
}

function allowsAway(crew: ModelCrew, week: number): boolean {
  return crew.optionEdits.findLast(({ fromWeek }) => fromWeek <= week)!.allowsAwayWeeks;
}

/** Counts each of the 13 windows that contain `week`. */
function exceedsAwayLimit(awayWeeks: Set<number>, week: number): boolean {
  const weeks = [...new Set([...awayWeeks, week])];
  return Array.from({ length: 13 }, (_, offset) => week - offset).some(
    (start) => weeks.filter((index) => index >= start && index < start + 13).length > 3,
  );
}

/** A first week needs any two at the goal and cannot be missed; any other needs every required member. */
function getOutcome({ isFirstWeek, isMetByUserId }: ModelWeek): 'met' | 'missed' | 'waiting' {
  const results = [...isMetByUserId.values()];
  if (results.length === 0) return 'waiting';
  if (isFirstWeek) return results.filter(Boolean).length >= 2 ? 'met' : 'waiting';
  return results.includes(false) ? 'missed' : 'met';
}

function listWeekMembers(crew: ModelCrew, week: number): [userId: string, joinWeek: number][] {
  return [...crew.joinWeeksByUserId].filter(([, joinWeek]) => joinWeek <= week);
}

export class WeeksReferenceModel {
  private readonly drops: ModelDrop[] = [];
  private readonly crews = new Map<string, ModelCrew>();
  private readonly workouts = new Map<string, { userId: string; week: number }>();
  private readonly timeZones: Map<string, string>;
  private readonly awayWeeks: Map<string, Set<number>>;
  /** The latest week that each user has been in, in any of their time zones. */
  private readonly latestWeeks = new Map<string, number>();

  constructor(users: { id: string; timeZone: string }[]) {
    this.timeZones = new Map(users.map(({ id, timeZone }) => [id, timeZone]));
    this.awayWeeks = new Map(users.map(({ id }) => [id, new Set()]));
  }

  /** Returns the error code that a request to mark or unmark must get, or `null`. */
  findAwayRefusal({ userId, weekStart, isAway }: AwayRequest, now: number): string | null {
    const week = getWeekIndex(Date.parse(weekStart), 'UTC');
    if (week < this.getLatestWeek(userId, now)) return 'week_ended';
    return isAway && exceedsAwayLimit(this.awayWeeks.get(userId)!, week)
      ? 'away_limit_reached'
      : null;
  }

  /** `userId weekStart crewId` */
  listDropKeys(): string[] {
    return this.drops.map(
      ({ userId, week, crewId }) => `${userId} ${formatWeekStart(week)} ${crewId}`,
    );
  }

  listClosedWeeks(crewId: string) {
    let streakWeeks = 0;
    return this.crews.get(crewId)!.closedWeeks.map((week) => {
      const { index, goal, closedAt, isMetByUserId, awayUserIds } = week;
      const outcome = getOutcome(week);
      if (outcome !== 'waiting') streakWeeks = outcome === 'met' ? streakWeeks + 1 : 0;
      return {
        outcome,
        weekStart: formatWeekStart(index),
        weeklyGoal: goal,
        streakWeeks,
        closedAt,
        isMetByUserId,
        awayUserIds,
      };
    });
  }

  applyEvent(event: SimulationEvent, now: number): void {
    switch (event.type) {
      case 'crewCreated':
        this.crews.set(event.crewId, {
          joinWeeksByUserId: new Map(),
          departuresByUserId: new Map(),
          goalEdits: [{ fromWeek: 0, goal: event.weeklyGoal }],
          optionEdits: [{ fromWeek: 0, allowsAwayWeeks: event.allowsAwayWeeks }],
          openWeek: this.getUserWeek(event.userId, now),
          closedWeeks: [],
        });
        return this.applyEvent({ ...event, type: 'joined' }, now);
      case 'joined':
        return this.addMember(event.crewId, event.userId, now);
      case 'left': {
        const { joinWeeksByUserId, departuresByUserId } = this.crews.get(event.crewId)!;
        const joinWeek = joinWeeksByUserId.get(event.userId)!;
        departuresByUserId.set(event.userId, { joinWeek, leftAt: now });
        return void joinWeeksByUserId.delete(event.userId);
      }
      case 'goalEdited': {
        const crew = this.crews.get(event.crewId)!;
        const fromWeek = Math.max(...this.listMemberWeeks(crew, now)) + 1;
        return void crew.goalEdits.push({ fromWeek, goal: event.weeklyGoal });
      }
      case 'awayOptionSet': {
        const { allowsAwayWeeks } = event;
        const crew = this.crews.get(event.crewId)!;
        const weeks = this.listMemberWeeks(crew, now);
        const fromWeek = allowsAwayWeeks ? Math.min(...weeks) : Math.max(...weeks) + 1;
        if (crew.optionEdits.at(-1)!.allowsAwayWeeks === allowsAwayWeeks) return;
        return void crew.optionEdits.push({ fromWeek, allowsAwayWeeks });
      }
      case 'awayWeekRequested': {
        if (this.findAwayRefusal(event, now)) return;
        const week = getWeekIndex(Date.parse(event.weekStart), 'UTC');
        return void this.awayWeeks.get(event.userId)![event.isAway ? 'add' : 'delete'](week);
      }
      case 'timeZoneChanged':
        this.latestWeeks.set(event.userId, this.getLatestWeek(event.userId, now));
        return void this.timeZones.set(event.userId, event.timeZone);
      case 'workoutSynced': {
        const { userId, workout } = event;
        const setCount = workout.blocks.flatMap(({ sets }) => sets).length;
        if (setCount < 3 || workout.endedAt! - workout.startedAt < 600_000) {
          return void this.workouts.delete(workout.id);
        }
        const week = getWeekIndex(workout.startedAt, workout.timeZone);
        this.workouts.set(workout.id, { userId, week });
        return this.creditWeek([...this.crews.keys()], userId, week, now);
      }
      case 'workoutDeleted':
        return void this.workouts.delete(event.workout.id);
      case 'jobsRan':
        return this.crews.forEach((crew) => this.closeEndedWeeks(crew, now));
    }
  }

  private getUserWeek(userId: string, now: number): number {
    return getWeekIndex(now, this.timeZones.get(userId)!);
  }

  private getLatestWeek(userId: string, now: number): number {
    return Math.max(this.latestWeeks.get(userId) ?? 0, this.getUserWeek(userId, now));
  }

  private listMemberWeeks(crew: ModelCrew, now: number): number[] {
    return [...crew.joinWeeksByUserId.keys()].map((userId) => this.getUserWeek(userId, now));
  }

  private countWorkouts(userId: string, week: number): number {
    return [...this.workouts.values()].filter(
      (entry) => entry.userId === userId && entry.week === week,
    ).length;
  }

  private addMember(crewId: string, userId: string, now: number): void {
    const { joinWeeksByUserId, departuresByUserId } = this.crews.get(crewId)!;
    const week = this.getUserWeek(userId, now);
    // Leaving and rejoining within a week is as if the member had stayed.
    const departure = departuresByUserId.get(userId);
    const hasLeftThisWeek = departure && this.getUserWeek(userId, departure.leftAt) === week;
    joinWeeksByUserId.set(userId, hasLeftThisWeek ? departure.joinWeek : week);
    this.creditWeek([crewId], userId, week, now);
    if (joinWeeksByUserId.size !== 2) return;
    // The other member is no longer alone, in this week and in the next, which they may have begun.
    const [firstMemberId] = joinWeeksByUserId.keys();
    for (const sharedWeek of [week, week + 1]) {
      this.creditWeek([...this.crews.keys()], firstMemberId!, sharedWeek, now);
    }
  }

  private creditWeek(crewIds: string[], userId: string, week: number, now: number): void {
    const earnedDrops = crewIds.sort().flatMap((crewId) => {
      const crew = this.crews.get(crewId)!;
      const joinWeek = crew.joinWeeksByUserId.get(userId);
      const closedWeek = crew.closedWeeks.find(({ index }) => index === week);
      const wasRequired = closedWeek?.isMetByUserId.has(userId);
      const wasAway = closedWeek?.awayUserIds.has(userId);
      if (joinWeek === undefined || (week < joinWeek && !wasRequired && !wasAway)) return [];
      if (closedWeek && now - closedWeek.closedAt > 7 * DAY_MS) return [];
      if (this.countWorkouts(userId, week) < (closedWeek?.goal ?? getGoal(crew, week))) return [];
      if (wasRequired) closedWeek?.isMetByUserId.set(userId, true);
      const isSolo = closedWeek
        ? closedWeek.isMetByUserId.size + closedWeek.awayUserIds.size === 0
        : listWeekMembers(crew, week).length < 2;
      return { userId, week, crewId, isSolo };
    });
    const realCrewsFirst = earnedDrops.sort(
      (left, right) => Number(left.isSolo) - Number(right.isSolo),
    );
    for (const drop of realCrewsFirst) this.grantDrop(drop);
  }

  /** Each crew gives one drop a week, and all one-member crews together give one. */
  private grantDrop(drop: ModelDrop): void {
    const weekDrops = this.drops.filter(
      ({ userId, week }) => userId === drop.userId && week === drop.week,
    );
    const crewDrop = weekDrops.find(({ crewId }) => crewId === drop.crewId);
    if (crewDrop) crewDrop.isSolo &&= drop.isSolo;
    else if (!drop.isSolo || !weekDrops.some(({ isSolo }) => isSolo)) this.drops.push(drop);
  }

  private closeEndedWeeks(crew: ModelCrew, now: number): void {
    const earliestMemberWeek = Math.min(...this.listMemberWeeks(crew, now));
    for (; crew.openWeek < earliestMemberWeek; crew.openWeek += 1) {
      const index = crew.openWeek;
      const goal = getGoal(crew, index);
      const members = listWeekMembers(crew, index);
      let required = members.filter(([, joinWeek]) => joinWeek < index);
      const isFirstWeek = required.length === 0;
      if (isFirstWeek) required = members;
      if (members.length < 2) required = [];
      const awayUserIds = new Set(
        required
          .map(([userId]) => userId)
          .filter((userId) => allowsAway(crew, index) && this.awayWeeks.get(userId)!.has(index)),
      );
      required = required.filter(([userId]) => !awayUserIds.has(userId));
      const isMetByUserId = new Map(
        required.map(([userId]) => [userId, this.countWorkouts(userId, index) >= goal]),
      );
      crew.closedWeeks.push({
        index,
        goal,
        closedAt: now,
        isFirstWeek,
        isMetByUserId,
        awayUserIds,
      });
    }
  }
}
