import type { Challenge, ChallengeInput } from '@rackmates/core/models/challenges';
import type { Workout } from '@rackmates/core/models/workouts';
import type { SimulationEvent } from '../../support/crewSimulation';
import {
  computeScore,
  DAY_MS,
  findMidnight,
  formatDate,
  type ScoringTerms,
} from './challengeScoresReferenceModel';

export interface ModelChallenge
  extends ScoringTerms, Pick<Challenge, 'id' | 'status' | 'createdAt' | 'endsAt'> {
  creatorId: string;
  hasFirstDayBegun: boolean;
  hasFinishedEarly: boolean;
  /** From this time on no workout changes the result. */
  finalAt: number;
  scoresByUserId: Map<string, number>;
}

export interface ExpectedResult extends Pick<Challenge, 'status'> {
  /** Empty for a declined challenge. */
  scoresByUserId: Record<string, number>;
  winnerIds: string[];
}

const isOpen = ({ status }: ModelChallenge): boolean => status === 'pending' || status === 'active';

function isGoalReached({ target, scoresByUserId }: ModelChallenge): boolean {
  return (
    target !== null && scoresByUserId.size > 0 && Math.min(...scoresByUserId.values()) >= target
  );
}

/** Ends a challenge at once and with no winner. */
export function abortChallenge(challenge: ModelChallenge, status: 'declined' | 'finished'): void {
  Object.assign(challenge, { status, finalAt: -Infinity });
}

export function getResult(challenge: ModelChallenge): ExpectedResult {
  const { status, target, finalAt } = challenge;
  const scores = status === 'declined' ? [] : [...challenge.scoresByUserId];
  const bestScore = Math.max(...challenge.scoresByUserId.values());
  const winnerIds = scores
    .filter(() => status === 'finished' && finalAt > -Infinity)
    .filter(([, score]) =>
      target === null ? score > 0 && score === bestScore : isGoalReached(challenge),
    )
    .map(([userId]) => userId);
  return { status, scoresByUserId: Object.fromEntries(scores), winnerIds: winnerIds.sort() };
}

/**
 * The life of a challenge as the app states it to users, with no code from core or the server. It
 * ignores job runs, so agreement shows that results do not depend on them.
 */
export class ChallengesReferenceModel {
  readonly challenges: ModelChallenge[] = [];
  private readonly timeZones: Map<string, string>;
  private readonly memberIdsByCrewId = new Map<string, Set<string>>();
  private readonly workoutsById = new Map<string, Workout & { userId: string }>();

  constructor(users: { id: string; timeZone: string }[]) {
    this.timeZones = new Map(users.map(({ id, timeZone }) => [id, timeZone]));
  }

  /** Call before each event or action, and after one that changes a challenge. */
  advanceTo(now: number): void {
    for (const challenge of this.challenges.filter(isOpen)) {
      const { status, startDate, createdAt, endsAt } = challenge;
      challenge.hasFirstDayBegun ||= this.listTimeZones(challenge).some(
        (timeZone) => formatDate(now, timeZone) >= startDate,
      );
      if (status === 'pending') {
        if (now >= Math.min(createdAt + 2 * DAY_MS, endsAt)) abortChallenge(challenge, 'declined');
      } else if (now >= endsAt) {
        Object.assign(challenge, { status: 'finished', finalAt: endsAt + DAY_MS });
      } else if (challenge.hasFirstDayBegun && isGoalReached(challenge)) {
        Object.assign(challenge, { status: 'finished', finalAt: endsAt, hasFinishedEarly: true });
      }
    }
  }

  hasFreeSlot(crewId: string): boolean {
    return (
      this.challenges.filter((other) => other.crewId === crewId && other.status === 'active')
        .length < 3
    );
  }

  addChallenge(id: string, creatorId: string, input: ChallengeInput, now: number): void {
    const { crewId, opponentId } = input;
    const challenge: ModelChallenge = {
      ...input,
      id,
      creatorId,
      status: opponentId ? 'pending' : 'active',
      createdAt: now,
      openedAt: opponentId ? Infinity : now,
      endsAt: Infinity,
      finalAt: Infinity,
      hasFirstDayBegun: false,
      hasFinishedEarly: false,
      scoresByUserId: new Map(),
    };
    this.challenges.push(challenge);
    this.enterUsers(
      challenge,
      opponentId ? [creatorId, opponentId] : this.getMemberIds(crewId),
      now,
    );
  }

  acceptChallenge(challenge: ModelChallenge, now: number): void {
    Object.assign(challenge, { status: 'active', openedAt: now });
    this.enterUsers(challenge, [...challenge.scoresByUserId.keys()], now);
  }

  enterUsers(challenge: ModelChallenge, userIds: Iterable<string>, now: number): void {
    for (const userId of userIds) this.updateScore(challenge, userId);
    this.updateEnd(challenge, now);
  }

  applyEvent(event: SimulationEvent, now: number): void {
    switch (event.type) {
      case 'crewCreated':
        return void this.memberIdsByCrewId.set(event.crewId, new Set([event.userId]));
      case 'joined':
        return this.addMember(event.crewId, event.userId, now);
      case 'left':
        return this.removeMember(event.crewId, event.userId, now);
      case 'timeZoneChanged':
        this.timeZones.set(event.userId, event.timeZone);
        return this.challenges
          .filter(isOpen)
          .forEach((challenge) => this.updateEnd(challenge, now));
      case 'workoutSynced':
        this.workoutsById.set(event.workout.id, { ...event.workout, userId: event.userId });
        return this.applyWorkoutChange(event.userId, now);
      case 'workoutDeleted':
        this.workoutsById.delete(event.workout.id);
        return this.applyWorkoutChange(event.userId, now);
      case 'goalEdited':
      case 'jobsRan':
    }
  }

  private getMemberIds(crewId: string): Set<string> {
    return this.memberIdsByCrewId.get(crewId)!;
  }

  private listOpenChallenges(crewId: string): ModelChallenge[] {
    return this.challenges.filter((challenge) => challenge.crewId === crewId && isOpen(challenge));
  }

  private listTimeZones({ scoresByUserId }: ModelChallenge): string[] {
    return [...scoresByUserId.keys()].map((userId) => this.timeZones.get(userId)!);
  }

  private updateScore(challenge: ModelChallenge, userId: string): void {
    const workouts = [...this.workoutsById.values()].filter((workout) => workout.userId === userId);
    challenge.scoresByUserId.set(userId, computeScore(challenge, workouts));
  }

  /** A challenge ends when its last day has ended for all who take part. */
  private updateEnd(challenge: ModelChallenge, now: number): void {
    const midnights = this.listTimeZones(challenge).map((timeZone) =>
      findMidnight(challenge.endDate, timeZone, 'end'),
    );
    if (midnights.length > 0) challenge.endsAt = Math.max(now, ...midnights);
  }

  /** A new member takes part in the crew's challenges, but in a running crew goal only by choice. */
  private addMember(crewId: string, userId: string, now: number): void {
    this.getMemberIds(crewId).add(userId);
    for (const challenge of this.listOpenChallenges(crewId)) {
      const isOptional = challenge.type === 'crew_goal' && challenge.hasFirstDayBegun;
      if (challenge.scope === 'crew' && !isOptional) this.enterUsers(challenge, [userId], now);
    }
  }

  private removeMember(crewId: string, userId: string, now: number): void {
    this.getMemberIds(crewId).delete(userId);
    for (const challenge of this.listOpenChallenges(crewId)) {
      if (challenge.scope === 'crew') this.removeFormerMembers(challenge, now);
      else if (challenge.scoresByUserId.has(userId)) {
        abortChallenge(challenge, challenge.status === 'pending' ? 'declined' : 'finished');
      }
    }
  }

  private removeFormerMembers(challenge: ModelChallenge, now: number): void {
    for (const userId of challenge.scoresByUserId.keys()) {
      if (!this.getMemberIds(challenge.crewId).has(userId)) challenge.scoresByUserId.delete(userId);
    }
    this.updateEnd(challenge, now);
  }

  private applyWorkoutChange(userId: string, now: number): void {
    const challenges = this.challenges.filter(
      ({ crewId, finalAt, scoresByUserId }) =>
        now < finalAt && scoresByUserId.has(userId) && this.getMemberIds(crewId).has(userId),
    );
    for (const challenge of challenges) this.updateScore(challenge, userId);
    this.advanceTo(now);
    const undoneGoals = challenges
      .filter((challenge) => challenge.hasFinishedEarly && !isGoalReached(challenge))
      .sort((left, right) => left.endsAt - right.endsAt);
    // A crew goal that loses its deciding workout reopens, or ends as not reached if no slot is free.
    for (const challenge of undoneGoals) {
      Object.assign(challenge, { hasFinishedEarly: false, finalAt: now + DAY_MS });
      if (!this.hasFreeSlot(challenge.crewId)) continue;
      Object.assign(challenge, { status: 'active', finalAt: Infinity });
      this.removeFormerMembers(challenge, now);
    }
  }
}
