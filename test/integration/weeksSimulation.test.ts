import { expect, onTestFinished, test } from 'vitest';
import { runCrewSimulation, startCrewSimulation } from '../support/crewSimulation';
import { listCrewPosts } from '../support/messages';
import { getWeekStatus, listClosedWeeks } from '../support/weeks';
import { WeeksReferenceModel } from './support/weeksReferenceModel';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WEEK_COUNT = 52;

test(
  'streaks, away weeks and drops equal the reference model over 52 weeks',
  { timeout: 600_000 },
  async () => {
    const simulation = await startCrewSimulation(SEED);
    const { server, users, crews } = simulation;
    onTestFinished(server.close);
    const model = new WeeksReferenceModel(users);

    const observedOutcomes = new Set<string>();

    await runCrewSimulation(simulation, WEEK_COUNT, (event, now) => {
      if (event.type === 'awayWeekRequested') {
        expect(event.errorCode).toBe(model.findAwayRefusal(event, now));
        if (event.errorCode) observedOutcomes.add(event.errorCode);
      }
      model.applyEvent(event, now);
    });

    for (const { id: crewId, members } of crews) {
      const owner = members[0]!;
      const expectedWeeks = model.listClosedWeeks(crewId);
      const weeks = await listClosedWeeks(owner, crewId);
      expect(
        weeks.map(
          ({ outcome, weekStart, weeklyGoal, streakWeeks, closedAt, progress, awayUserIds }) => ({
            outcome,
            weekStart,
            weeklyGoal,
            streakWeeks,
            closedAt,
            isMetByUserId: new Map(progress.map(({ userId, isMet }) => [userId, isMet])),
            awayUserIds: new Set(awayUserIds),
          }),
        ),
      ).toEqual(expectedWeeks);
      expect(await getWeekStatus(owner, crewId)).toMatchObject({
        streakWeeks: expectedWeeks.at(-1)?.streakWeeks,
        bestStreakWeeks: Math.max(...expectedWeeks.map(({ streakWeeks }) => streakWeeks)),
      });

      for (const { outcome } of weeks) observedOutcomes.add(outcome);
      if (weeks.some(({ awayUserIds }) => awayUserIds?.length)) observedOutcomes.add('excused');
      for (const { post } of await listCrewPosts(owner, crewId, 'streak'))
        observedOutcomes.add(post.outcome);
    }
    const drops = await server.services.database.selectFrom('drops').selectAll().execute();
    const dropKeys = drops.map(
      ({ userId, weekStart, crewId }) => `${userId} ${weekStart} ${crewId}`,
    );
    expect(dropKeys.sort()).toEqual(model.listDropKeys().sort());
    expect(observedOutcomes).toEqual(
      new Set([
        'met',
        'missed',
        'waiting',
        'restored',
        'excused',
        'week_ended',
        'away_limit_reached',
      ]),
    );
  },
);
