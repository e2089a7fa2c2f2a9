import { randomUUID } from 'node:crypto';
import type { Challenge, ChallengeInput } from '@rackmates/core/models/challenges';
import type { ErrorCode } from '@rackmates/core/models/errors';
import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { buildChallengeInput } from '../support/challenges';
import {
  runCrewSimulation,
  startCrewSimulation,
  type CrewSimulation,
} from '../support/crewSimulation';
import { listCrewPosts } from '../support/messages';
import type { TestUser } from '../support/testUser';
import { formatDate, roundScore } from './support/challengeScoresReferenceModel';
import {
  abortChallenge,
  ChallengesReferenceModel,
  getResult,
  type ExpectedResult,
  type ModelChallenge,
} from './support/challengesReferenceModel';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WEEK_COUNT = 52;

/** Expects the refusal `expectedCode`, or success for `null`, and returns whether it succeeded. */
async function expectOutcome(
  command: Promise<Challenge>,
  expectedCode: ErrorCode | null,
): Promise<boolean> {
  await (expectedCode ? expect(command).rejects.toMatchObject({ code: expectedCode }) : command);
  return expectedCode === null;
}

function formatTerms(challenge: ChallengeInput & { creatorId: string }): string {
  const { crewId, type, scoring, startDate, endDate, creatorId, opponentId } = challenge;
  return [crewId, type, scoring, startDate, endDate, ...[creatorId, opponentId].sort()].join();
}

function createChallengeActions(
  { server, random, crews }: CrewSimulation,
  model: ChallengesReferenceModel,
): (() => Promise<void>)[] {
  const {
    clock,
    services: { challenges },
  } = server;

  let liftGainCount = 0;
  const getSlotError = (crewId: string): ErrorCode | null =>
    model.hasFreeSlot(crewId) ? null : 'challenge_limit_reached';
  const listMembers = ({ crewId }: ModelChallenge): TestUser[] =>
    crews.find(({ id }) => id === crewId)!.members;
  const findLatestActive = (): ModelChallenge | undefined =>
    model.challenges.filter(({ status }) => status === 'active').at(-1);

  async function createChallenge(): Promise<void> {
    const { id: crewId, members } = random.pickItem(crews);
    const [{ id: creatorId, timeZone }, opponent] = [
      random.pickItem(members),
      random.pickItem(members),
    ];
    const type = random.pickItem<ChallengeInput['type']>([
      'most_workouts',
      'lift_gain',
      'crew_goal',
    ]);
    const [id, createdAt] = [randomUUID(), clock.now()];
    const startDate = addDays(getLocalDate(createdAt, timeZone), random.pickItem([0, 0, 1, 4]));
    const input = buildChallengeInput(crewId, {
      type,
      startDate,
      endDate: addDays(startDate, random.pickItem([0, 2, 6, 6, 13, 27])),
      opponentId: type !== 'crew_goal' && opponent.id !== creatorId ? opponent.id : null,
      exerciseId: type === 'lift_gain' ? 'squat' : null,
      // Every second lift gain is scored in percent.
      scoring: type === 'lift_gain' && liftGainCount++ % 2 === 0 ? 'percent' : 'absolute',
      target: type === 'crew_goal' ? 1 + random.nextInt(3) : null,
    });
    const isDuplicate = model.challenges.some(
      (other) =>
        other.status === 'pending' && formatTerms(other) === formatTerms({ ...input, creatorId }),
    );
    const expectedCode = isDuplicate ? 'conflict' : getSlotError(crewId);
    if (await expectOutcome(challenges.createChallenge(creatorId, id, input), expectedCode)) {
      model.addChallenge(id, creatorId, input, createdAt);
    }
  }

  async function answerInvitation(): Promise<void> {
    const invitation = model.challenges.find(({ status }) => status === 'pending');
    if (!invitation?.opponentId) return;
    const { id, crewId, opponentId } = invitation;
    if (random.nextInt(6) === 0) {
      await challenges.declineChallenge(opponentId, id);
      abortChallenge(invitation, 'declined');
    } else if (
      await expectOutcome(challenges.acceptChallenge(opponentId, id), getSlotError(crewId))
    ) {
      model.acceptChallenge(invitation, clock.now());
    }
  }

  async function joinChallenge(): Promise<void> {
    for (const challenge of model.challenges) {
      if (challenge.status !== 'active' || challenge.scope !== 'crew') continue;
      const user = listMembers(challenge).find(({ id }) => !challenge.scoresByUserId.has(id));
      if (!user) continue;
      await challenges.joinChallenge(user.id, challenge.id);
      model.enterUsers(challenge, [user.id], clock.now());
    }
  }

  /** A crew challenge's creator or the owner may until its first day ends, a 1v1's creator until it starts. */
  async function cancelChallenge(): Promise<void> {
    const challenge = findLatestActive();
    if (!challenge) return;
    const { id, scope, creatorId, startDate, hasFirstDayBegun } = challenge;
    const user = random.pickItem(listMembers(challenge));
    const isAllowed =
      user.id === creatorId || (scope === 'crew' && user === listMembers(challenge)[0]);
    const isLate =
      scope === 'crew' ? formatDate(clock.now(), user.timeZone) > startDate : hasFirstDayBegun;
    const expectedCode = isAllowed ? (isLate ? 'challenge_closed' : null) : 'forbidden';
    if (await expectOutcome(challenges.cancelChallenge(user.id, id), expectedCode)) {
      abortChallenge(challenge, 'declined');
    }
  }

  return [
    createChallenge,
    createChallenge,
    createChallenge,
    answerInvitation,
    answerInvitation,
    answerInvitation,
    joinChallenge,
    cancelChallenge,
  ];
}

function extractResult({ status, entries }: Challenge): ExpectedResult {
  const scoredEntries = status === 'declined' ? [] : entries;
  return {
    status,
    scoresByUserId: Object.fromEntries(
      scoredEntries.map(({ user, score, scorePercent }) => [
        user!.id,
        scorePercent ?? roundScore(score),
      ]),
    ),
    winnerIds: entries.flatMap(({ user, isWinner }) => (isWinner ? [user!.id] : [])).sort(),
  };
}

test(
  'challenge results and their posts equal the reference model over 52 weeks',
  { timeout: 600_000 },
  async () => {
    const simulation = await startCrewSimulation(SEED);
    const { server, random, users, crews } = simulation;
    onTestFinished(server.close);
    const model = new ChallengesReferenceModel(users);
    const actions = createChallengeActions(simulation, model);

    await runCrewSimulation(simulation, WEEK_COUNT, async (event, now) => {
      model.advanceTo(now);
      model.applyEvent(event, now);
      model.advanceTo(now);
      if (random.nextInt(3) === 0) await random.pickItem(actions)();
      model.advanceTo(now);
    });
    await server.runJobs();
    model.advanceTo(server.clock.now());

    const closeReasons = new Set<Challenge['closeReason']>();
    const winningPercents: number[] = [];
    for (const { id: crewId, members } of crews) {
      const member = members[0]!;
      const resultPosts = (await listCrewPosts(member, crewId, 'challenge')).filter(
        ({ post }) => post.phase === 'result',
      );
      for (const modelChallenge of model.challenges.filter(
        (challenge) => challenge.crewId === crewId,
      )) {
        const expected = getResult(modelChallenge);
        const challenge = await server.services.challenges.getChallenge(
          member.id,
          modelChallenge.id,
        );
        expect(extractResult(challenge), JSON.stringify(modelChallenge)).toEqual(expected);
        const postedWinnerIds = resultPosts
          .filter(({ refId }) => refId === challenge.id)
          .map(({ post }) => post.winnerIds.sort());
        expect(postedWinnerIds).toEqual(expected.status === 'finished' ? [expected.winnerIds] : []);
        closeReasons.add(challenge.closeReason);
        if (modelChallenge.scoring === 'percent' && expected.winnerIds.length > 0) {
          const winningPercent = expected.scoresByUserId[expected.winnerIds[0]!]!;
          expect(resultPosts.find(({ refId }) => refId === challenge.id)?.post).toMatchObject({
            winningPercent,
            winningScore: 0,
          });
          winningPercents.push(winningPercent);
        }
      }
    }
    expect(winningPercents.length).toBeGreaterThan(0);
    expect(closeReasons).toEqual(
      new Set([
        null,
        'declined',
        'expired',
        'cancelled',
        'participant_left',
        'goal_reached',
        'window_ended',
      ]),
    );
  },
);
