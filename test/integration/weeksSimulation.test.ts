import { expect, onTestFinished, test } from 'vitest';
import { runCrewSimulation, startCrewSimulation } from '../support/crewSimulation';
import { listCrewPosts } from '../support/messages';
import { getWeekStatus, listClosedWeeks } from '../support/weeks';
import { WeeksReferenceModel } from './support/weeksReferenceModel';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WEEK_COUNT = 52;

test(
  'streaks and drops equal the reference model over 52 weeks',
  { timeout: 600_000 },
  async () => {
    const simulation = await startCrewSimulation(SEED);
    const { server, users, crews } = simulation;
    onTestFinished(server.close);
    const model = new WeeksReferenceModel(users);

    await runCrewSimulation(simulation, WEEK_COUNT, (event, now) => model.applyEvent(event, now));

    const observedOutcomes = new Set<string>();
    for (const { id: crewId, members } of crews) {
      const owner = members[0]!;
      const expectedWeeks = model.listClosedWeeks(crewId);
      const weeks = await listClosedWeeks(owner, crewId);
      expect(
        weeks.map(({ outcome, weekStart, weeklyGoal, streakWeeks, closedAt, progress }) => ({
          outcome,
          weekStart,
          weeklyGoal,
          streakWeeks,
          closedAt,
          isMetByUserId: new Map(progress.map(({ userId, isMet }) => [userId, isMet])),
        })),
      ).toEqual(expectedWeeks);
      expect((await getWeekStatus(owner, crewId)).streakWeeks).toBe(
        expectedWeeks.at(-1)?.streakWeeks,
      );

      for (const { outcome } of weeks) observedOutcomes.add(outcome);
      for (const { post } of await listCrewPosts(owner, crewId, 'streak'))
        observedOutcomes.add(post.outcome);
    }
    const drops = await server.services.database.selectFrom('drops').selectAll().execute();
    const dropKeys = drops.map(
      ({ userId, weekStart, crewId }) => `${userId} ${weekStart} ${crewId}`,
    );
    expect(dropKeys.sort()).toEqual(model.listDropKeys().sort());
    expect(observedOutcomes).toEqual(new Set(['met', 'missed', 'waiting', 'restored']));
  },
);
