import type { SimulationEvent } from '../../support/crewSimulation';

// The product rules, restated with no code from core or the server. Weeks are numbered from 1970.

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY_INDEX = 3;

interface ModelWeek {
  index: number;
  goal: number;
  closedAt: number;
  isMetByUserId: Map<string, boolean>;
}

interface ModelCrew {
  joinWeeksByUserId: Map<string, number>;
  goalEdits: { fromWeek: number; goal: number }[];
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

export class WeeksReferenceModel {
  /** `userId weekStart crewId` */
  readonly dropKeys = new Set<string>();
  private readonly crews = new Map<string, ModelCrew>();
  private readonly workouts = new Map<string, { userId: string; week: number }>();
  private readonly timeZones: Map<string, string>;

  constructor(users: { id: string; timeZone: string }[]) {
    this.timeZones = new Map(users.map(({ id, timeZone }) => [id, timeZone]));
  }

  listClosedWeeks(crewId: string) {
    let streakWeeks = 0;
    return this.crews.get(crewId)!.closedWeeks.map(({ index, goal, closedAt, isMetByUserId }) => {
      const results = [...isMetByUserId.values()];
      if (results.length > 0) streakWeeks = results.includes(false) ? 0 : streakWeeks + 1;
      return {
        weekStart: formatWeekStart(index),
        weeklyGoal: goal,
        streakWeeks,
        closedAt,
        isMetByUserId,
      };
    });
  }

  applyEvent(event: SimulationEvent, now: number): void {
    switch (event.type) {
      case 'crewCreated':
        this.crews.set(event.crewId, {
          joinWeeksByUserId: new Map(),
          goalEdits: [{ fromWeek: 0, goal: event.weeklyGoal }],
          openWeek: this.getUserWeek(event.userId, now),
          closedWeeks: [],
        });
        return this.applyEvent({ ...event, type: 'joined' }, now);
      case 'joined': {
        const week = this.getUserWeek(event.userId, now);
        this.crews.get(event.crewId)!.joinWeeksByUserId.set(event.userId, week);
        return this.creditWeek(event.crewId, event.userId, week, now);
      }
      case 'left':
        return void this.crews.get(event.crewId)!.joinWeeksByUserId.delete(event.userId);
      case 'goalEdited': {
        const crew = this.crews.get(event.crewId)!;
        const fromWeek = Math.max(...this.listMemberWeeks(crew, now)) + 1;
        return void crew.goalEdits.push({ fromWeek, goal: event.weeklyGoal });
      }
      case 'timeZoneChanged':
        return void this.timeZones.set(event.userId, event.timeZone);
      case 'workoutSynced': {
        const { userId, workout } = event;
        const setCount = workout.blocks.flatMap(({ sets }) => sets).length;
        if (setCount < 3 || workout.endedAt! - workout.startedAt < 600_000) {
          return void this.workouts.delete(workout.id);
        }
        const week = getWeekIndex(workout.startedAt, workout.timeZone);
        this.workouts.set(workout.id, { userId, week });
        return this.crews.forEach((_, crewId) => this.creditWeek(crewId, userId, week, now));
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

  private listMemberWeeks(crew: ModelCrew, now: number): number[] {
    return [...crew.joinWeeksByUserId.keys()].map((userId) => this.getUserWeek(userId, now));
  }

  private countWorkouts(userId: string, week: number): number {
    return [...this.workouts.values()].filter(
      (entry) => entry.userId === userId && entry.week === week,
    ).length;
  }

  private creditWeek(crewId: string, userId: string, week: number, now: number): void {
    const crew = this.crews.get(crewId)!;
    const joinWeek = crew.joinWeeksByUserId.get(userId);
    const closedWeek = crew.closedWeeks.find(({ index }) => index === week);
    const wasRequired = closedWeek?.isMetByUserId.has(userId);
    if (joinWeek === undefined || (week < joinWeek && !wasRequired)) return;
    if (closedWeek && now - closedWeek.closedAt > 7 * DAY_MS) return;
    if (this.countWorkouts(userId, week) < (closedWeek?.goal ?? getGoal(crew, week))) return;
    this.dropKeys.add(`${userId} ${formatWeekStart(week)} ${crewId}`);
    if (wasRequired) closedWeek?.isMetByUserId.set(userId, true);
  }

  private closeEndedWeeks(crew: ModelCrew, now: number): void {
    const earliestMemberWeek = Math.min(...this.listMemberWeeks(crew, now));
    for (; crew.openWeek < earliestMemberWeek; crew.openWeek += 1) {
      const index = crew.openWeek;
      const goal = getGoal(crew, index);
      const members = [...crew.joinWeeksByUserId].filter(([, joinWeek]) => joinWeek <= index);
      let required = members.filter(([, joinWeek]) => joinWeek < index);
      if (required.length === 0) required = members;
      if (members.length < 2) required = [];
      const isMetByUserId = new Map(
        required.map(([userId]) => [userId, this.countWorkouts(userId, index) >= goal]),
      );
      crew.closedWeeks.push({ index, goal, closedAt: now, isMetByUserId });
    }
  }
}
