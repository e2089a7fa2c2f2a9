import { randomUUID } from 'node:crypto';
import type { Challenge, ChallengeInput } from '@rackmates/core/models/challenges';
import { addDays, getLocalDate, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { buildChallengeInput } from '../support/challenges';
import {
  runCrewSimulation,
  startCrewSimulation,
  type CrewSimulation,
} from '../support/crewSimulation';
import { listCrewPosts } from '../support/messages';
import {
  ChallengesReferenceModel,
  findMidnight,
  roundScore,
  type ExpectedResult,
} from './support/challengesReferenceModel';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WEEK_COUNT = 52;

function createChallengeActions(
  { server, random, crews }: CrewSimulation,
  model: ChallengesReferenceModel,
): (() => Promise<void>)[] {
  const {
    clock,
    services: { challenges },
  } = server;

  /** Expects a refusal exactly when the model has 3 active challenges, and returns whether it succeeded. */
  async function expectSlotCheck(
    crewId: string,
    command: () => Promise<Challenge>,
  ): Promise<boolean> {
    const isFull =
      model.listChallenges('active', clock.now()).filter((active) => active.crewId === crewId)
        .length >= 3;
    await (isFull
      ? expect(command()).rejects.toMatchObject({ code: 'challenge_limit_reached' })
      : command());
    return !isFull;
  }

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
      target: type === 'crew_goal' ? 1 + random.nextInt(3) : null,
    });
    if (!(await expectSlotCheck(crewId, () => challenges.createChallenge(creatorId, id, input)))) {
      return;
    }
    const startsAt = Math.max(createdAt, findMidnight(startDate, timeZone, 'start'));
    model.challenges.push({
      ...input,
      id,
      creatorId,
      createdAt,
      startsAt,
      endsAt: findMidnight(input.endDate, timeZone, 'end'),
    });
  }

  async function answerInvitation(): Promise<void> {
    const [invitation] = model.listChallenges('pending', clock.now());
    if (!invitation?.opponentId) return;
    const { id, crewId, opponentId } = invitation;
    if (random.nextInt(6) === 0) {
      await challenges.declineChallenge(opponentId, id);
      invitation.isWithdrawn = true;
    } else if (await expectSlotCheck(crewId, () => challenges.acceptChallenge(opponentId, id))) {
      invitation.acceptedAt = clock.now();
    }
  }

  async function cancelChallenge(): Promise<void> {
    const upcoming = model
      .listChallenges('active', clock.now())
      .find(({ startsAt, scope }) => scope === '1v1' && startsAt > clock.now());
    if (!upcoming) return;
    await challenges.cancelChallenge(upcoming.creatorId, upcoming.id);
    upcoming.isWithdrawn = true;
  }

  return [
    createChallenge,
    createChallenge,
    createChallenge,
    answerInvitation,
    answerInvitation,
    answerInvitation,
    cancelChallenge,
  ];
}

function extractResult({ status, entries }: Challenge): ExpectedResult {
  const scoredEntries = status === 'declined' ? [] : entries;
  return {
    status,
    scoresByUserId: Object.fromEntries(
      scoredEntries.map(({ user, score }) => [user!.id, roundScore(score)]),
    ),
    winnerIds: entries.flatMap(({ user, isWinner }) => (isWinner ? [user!.id] : [])).sort(),
  };
}

test(
  'challenge results and their posts equal the reference model over 52 weeks',
  { timeout: 600_000 },
  async () => {
    const simulation = await startCrewSimulation(SEED);
    const { server, random, crews } = simulation;
    onTestFinished(server.close);
    const model = new ChallengesReferenceModel();
    const actions = createChallengeActions(simulation, model);

    await runCrewSimulation(simulation, WEEK_COUNT, async (event, now) => {
      model.applyEvent(event, now);
      server.clock.advanceTime(MINUTE_MS);
      if (random.nextInt(3) === 0) await random.pickItem(actions)();
    });
    await server.runJobs();

    const closeReasons = new Set<Challenge['closeReason']>();
    for (const { id: crewId, members } of crews) {
      const member = members[0]!;
      const resultPosts = (await listCrewPosts(member, crewId, 'challenge')).filter(
        ({ post }) => post.phase === 'result',
      );
      for (const modelChallenge of model.challenges.filter(
        (challenge) => challenge.crewId === crewId,
      )) {
        const expected = model.getResult(modelChallenge, server.clock.now());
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
      }
    }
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
