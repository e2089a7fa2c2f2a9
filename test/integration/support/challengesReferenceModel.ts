import type { ChallengeInput } from '@rackmates/core/models/challenges';
import type { SimulationEvent } from '../../support/crewSimulation';

const QUARTER_HOUR_MS = 900_000;
const DAY_MS = 86_400_000;

/** From `from`, inclusive, to `to`, which is `Infinity` until the period ends. */
interface Period {
  userId: string;
  from: number;
  to: number;
}

export interface ModelChallenge extends ChallengeInput {
  id: string;
  creatorId: string;
  createdAt: number;
  startsAt: number;
  endsAt: number;
  acceptedAt?: number;
  isWithdrawn?: boolean;
}

export interface ExpectedResult {
  status: 'pending' | 'active' | 'declined' | 'finished';
  /** Empty for a declined challenge. */
  scoresByUserId: Record<string, number>;
  winnerIds: string[];
}

/** Finds midnight by stepping through time, so that it shares no arithmetic with the server. */
export function findMidnight(date: string, timeZone: string, edge: 'start' | 'end'): number {
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
  let time = Date.parse(date) - DAY_MS;
  while (edge === 'start' ? format(time) < date : format(time) <= date) time += QUARTER_HOUR_MS;
  return time;
}

export const roundScore = (score: number): number => Math.round(score * 1000) / 1000;

/**
 * Derives each result from the complete history, whereas the server updates stored entries event by
 * event. It never learns when jobs ran, so agreement shows that results do not depend on them.
 */
export class ChallengesReferenceModel {
  readonly challenges: ModelChallenge[] = [];
  private readonly memberships: (Period & { crewId: string })[] = [];
  /** The period is the time during which the server held this version of the workout. */
  private readonly workouts: (Period & {
    id: string;
    startedAt: number;
    isCounted: boolean;
    e1rmKg: number;
  })[] = [];

  applyEvent(event: SimulationEvent, now: number): void {
    if (event.type === 'crewCreated' || event.type === 'joined') {
      this.memberships.push({
        crewId: event.crewId,
        userId: event.userId,
        from: now,
        to: Infinity,
      });
    } else if (event.type === 'left') {
      this.listMembers(event.crewId, now).find(({ userId }) => userId === event.userId)!.to = now;
    } else if (event.type === 'workoutSynced') {
      const { id, startedAt, endedAt, blocks } = event.workout;
      this.endWorkoutPeriod(id, now);
      const sets = blocks.flatMap((block) => block.sets);
      const e1rmKg = Math.max(...sets.map(({ weightKg, reps }) => (weightKg * (30 + reps)) / 30));
      this.workouts.push({
        id,
        userId: event.userId,
        from: now,
        to: Infinity,
        startedAt,
        isCounted: sets.length >= 3 && endedAt! - startedAt >= 600_000,
        e1rmKg,
      });
    } else if (event.type === 'workoutDeleted') {
      this.endWorkoutPeriod(event.workout.id, now);
    }
  }

  listChallenges(status: ExpectedResult['status'], now: number): ModelChallenge[] {
    return this.challenges.filter(
      (challenge) => challenge.endsAt > now && this.getResult(challenge, now).status === status,
    );
  }

  getResult(challenge: ModelChallenge, now: number): ExpectedResult {
    const { crewId, creatorId, opponentId, createdAt, startsAt, endsAt, acceptedAt } = challenge;
    const lastOpenTime = Math.min(now, endsAt - 1);
    if (challenge.isWithdrawn) return { status: 'declined', scoresByUserId: {}, winnerIds: [] };
    if (opponentId === null) {
      return this.getCrewResult(challenge, this.listMembers(crewId, Math.min(now, startsAt)), now);
    }

    const rivals = this.listMembers(crewId, createdAt).filter(({ userId }) =>
      [creatorId, opponentId].includes(userId),
    );
    const leftAt = Math.min(...rivals.map(({ to }) => to));
    if (acceptedAt === undefined) {
      return now >= Math.min(createdAt + 2 * DAY_MS, endsAt, leftAt)
        ? { status: 'declined', scoresByUserId: {}, winnerIds: [] }
        : {
            status: 'pending',
            scoresByUserId: this.getScores(challenge, rivals, now),
            winnerIds: [],
          };
    }
    return leftAt <= lastOpenTime
      ? {
          status: 'finished',
          scoresByUserId: this.getScores(challenge, rivals, leftAt),
          winnerIds: [],
        }
      : this.getCrewResult(challenge, rivals, now);
  }

  private endWorkoutPeriod(workoutId: string, now: number): void {
    const workout = this.workouts.find(({ id, to }) => id === workoutId && to === Infinity);
    if (workout) workout.to = now;
  }

  private getCrewResult(
    challenge: ModelChallenge,
    participants: Period[],
    now: number,
  ): ExpectedResult {
    const { startsAt, endsAt, target } = challenge;
    const getScoresAt = (time: number): Record<string, number> =>
      this.getScores(
        challenge,
        participants.filter(({ to }) => to > Math.min(time, endsAt - 1)),
        time,
      );
    const isGoalReachedAt = (time: number): boolean => {
      const scores = target === null ? [] : Object.values(getScoresAt(time));
      return scores.length > 0 && scores.every((score) => score >= target!);
    };
    const goalTime = [...this.workouts, ...participants]
      .flatMap(({ from, to }) => [from, to])
      .filter((time) => time >= startsAt && time < endsAt)
      .sort((left, right) => left - right)
      .find(isGoalReachedAt);

    const scoresByUserId = getScoresAt(goalTime ?? now);
    if (goalTime === undefined && now < endsAt) {
      return { status: 'active', scoresByUserId, winnerIds: [] };
    }
    const bestScore = Math.max(...Object.values(scoresByUserId));
    const winnerIds = Object.keys(scoresByUserId).filter((userId) =>
      target === null
        ? bestScore > 0 && scoresByUserId[userId] === bestScore
        : isGoalReachedAt(goalTime ?? now),
    );
    return { status: 'finished', scoresByUserId, winnerIds: winnerIds.sort() };
  }

  private listMembers(crewId: string, time: number): Period[] {
    return this.memberships.filter(
      (period) => period.crewId === crewId && period.from <= time && time < period.to,
    );
  }

  private getScores(
    challenge: ModelChallenge,
    participants: Period[],
    time: number,
  ): Record<string, number> {
    return Object.fromEntries(
      participants.map(({ userId }) => [userId, this.getScore(challenge, userId, time)]),
    );
  }

  private getScore(
    { type, crewId, startsAt, endsAt }: ModelChallenge,
    userId: string,
    time: number,
  ): number {
    const ownWorkouts = this.workouts.filter((workout) => workout.userId === userId);
    // After the end, only a change that a member makes within a day revises the score.
    const revisionTimes = ownWorkouts
      .flatMap(({ from, to }) => [from, to])
      .filter((changedAt) => changedAt >= endsAt && changedAt < endsAt + DAY_MS)
      .filter((changedAt) =>
        this.listMembers(crewId, changedAt).some((member) => member.userId === userId),
      );
    const cutoff = Math.min(time, Math.max(endsAt - 1, ...revisionTimes));
    const workouts = ownWorkouts
      .filter(({ from, to, startedAt }) => from <= cutoff && cutoff < to && startedAt < endsAt)
      .sort((left, right) => left.startedAt - right.startedAt);
    const inWindow = workouts.filter(({ startedAt }) => startedAt >= startsAt);
    if (type !== 'lift_gain') return inWindow.filter(({ isCounted }) => isCounted).length;

    const before = workouts.filter(
      ({ startedAt }) => startedAt < startsAt && startedAt >= startsAt - 90 * DAY_MS,
    );
    const getBest = (list: typeof workouts): number =>
      Math.max(0, ...list.map(({ e1rmKg }) => e1rmKg));
    return roundScore(
      Math.max(0, getBest(inWindow) - getBest(before.length > 0 ? before : inWindow.slice(0, 1))),
    );
  }
}
