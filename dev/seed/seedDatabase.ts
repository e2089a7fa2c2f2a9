import { randomUUID } from 'node:crypto';
import type { ChallengeInput } from '@rackmates/core/models/challenges';
import {
  addDays,
  getLocalDate,
  getStartOfDay,
  getWeekdayIndex,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
} from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import type { DevServer } from '../server/devServer';
import { prescribeNextWorkout } from '../server/prescribedWorkout';
import { logSampleMeasurements, setSampleGoal } from './bodyData';
import {
  markThreadRead,
  openAndEquipDrops,
  postSampleCard,
  sendSampleConversation,
  sendSampleDiscussion,
  sendSampleSplit,
} from './crewActivity';
import { startSampleProgramme } from './crewProgramme';
import { createLifter, type Lifter } from './lifters';
import { planSampleWorkout } from './plannedWorkouts';
import { performWorkout } from './sampleWorkouts';
import { createSeededRandom } from './seededRandom';

const WEEK_COUNT = 14;
/** One member misses this week, which leaves a streak of six. */
const MISSED_WEEK_INDEX = 7;
const PROGRAMME_WEEK_INDEX = 8;
const WEEKLY_STRENGTH_GAIN = 0.01;

/** Plays a crew's last months through the services, moving the clock from their start to now. */
export async function seedDatabase(
  { services, clock, runJobs }: DevServer,
  timeZone: string,
): Promise<void> {
  const random = createSeededRandom(1);
  const now = clock.now();
  const firstDate = addDays(getWeekStart(now, timeZone), -7 * WEEK_COUNT);
  clock.setTime(getStartOfDay(firstDate, timeZone));

  const alex = await createLifter(services, 'Alex', timeZone);
  const maya = await createLifter(services, 'Maya', timeZone);
  const jo = await createLifter(services, 'Jo', timeZone);
  const sam = await createLifter(services, 'Sam', timeZone);
  const lifters = [alex, maya, jo, sam] as const;
  await setSampleGoal(services, alex);
  const crew = await services.crews.createCrew(alex.user.id, randomUUID(), {
    name: 'Dawn Patrol',
    weeklyGoal: 3,
    allowsAwayWeeks: true,
  });
  for (const { user } of [maya, jo, sam]) await services.crews.joinCrew(user.id, crew.code);

  async function createChallenge(
    { user }: Lifter,
    dayCount: number,
    terms: Pick<ChallengeInput, 'type'> & Partial<ChallengeInput>,
  ): Promise<void> {
    const startDate = getLocalDate(clock.now(), timeZone);
    await services.challenges.createChallenge(user.id, randomUUID(), {
      crewId: crew.id,
      scope: 'crew',
      opponentId: null,
      exerciseId: null,
      target: null,
      startDate,
      endDate: addDays(startDate, dayCount - 1),
      ...terms,
    });
  }

  async function logWorkout(lifter: Lifter, weekIndex: number, startedAt: number): Promise<void> {
    const { user } = lifter;
    const strength = lifter.strength * (1 + weekIndex * WEEKLY_STRENGTH_GAIN);
    const workout = performWorkout(
      random,
      await prescribeNextWorkout(services, user.id, startedAt),
      { unit: user.unit, strength, usesPrescribedWeights: weekIndex >= PROGRAMME_WEEK_INDEX, now },
    );
    clock.setTime(workout.lastActivityAt);
    await services.workouts.saveWorkout(user.id, workout);
    if (workout.status === 'active') return;
    await postSampleCard(services, random, user.id, workout.id);
    const commenter = random.pickItem(lifters).user;
    if (commenter !== user && random.nextInt(3) === 0)
      await sendSampleConversation(services, random, crew.id, [commenter.id, user.id]);
  }

  async function startWeek(weekIndex: number): Promise<void> {
    for (const lifter of lifters) {
      const { user } = lifter;
      await logSampleMeasurements(services, random, lifter, weekIndex);
      await markThreadRead(services, user.id, crew.id);
      // Last week's drop stays ready to be opened by hand.
      if (weekIndex < WEEK_COUNT) await openAndEquipDrops(services, user.id);
    }
    if (weekIndex === WEEK_COUNT - 6)
      await createChallenge(jo, 28, { type: 'lift_gain', exerciseId: 'squat' });
    if (weekIndex === PROGRAMME_WEEK_INDEX) {
      const terms = { crewId: crew.id, startDate: getLocalDate(clock.now(), timeZone) };
      await startSampleProgramme(services, terms, lifters);
    }
    if (weekIndex === WEEK_COUNT - 1) {
      await createChallenge(alex, 21, { type: 'most_workouts' });
      await createChallenge(sam, 28, { type: 'crew_goal', target: 10 });
    }
  }

  for (
    let dayOffset = 0;
    getStartOfDay(addDays(firstDate, dayOffset), timeZone) <= now;
    dayOffset += 1
  ) {
    const date = addDays(firstDate, dayOffset);
    const weekIndex = Math.floor(dayOffset / 7);
    const dayStart = getStartOfDay(date, timeZone);
    clock.setTime(dayStart);
    await runJobs();
    if (getWeekdayIndex(date) === 0) await startWeek(weekIndex);
    for (const lifter of lifters) {
      const startedAt = dayStart + lifter.startHour * HOUR_MS + random.nextInt(40) * MINUTE_MS;
      const isSkipped =
        (lifter === sam && weekIndex === MISSED_WEEK_INDEX) || startedAt > now - 2 * HOUR_MS;
      if (!isSkipped && lifter.weekdayIndexes.includes(getWeekdayIndex(date)))
        await logWorkout(lifter, weekIndex, startedAt);
    }
  }

  await sendSampleSplit(services, jo.user.id, getDirectThreadId(alex.user.id, jo.user.id));
  await services.weeks.setWeekAway(sam.user.id, addDays(getWeekStart(now, timeZone), 7), true);
  await logWorkout(maya, WEEK_COUNT, now - 12 * MINUTE_MS);
  await planSampleWorkout(services, crew.id, maya, jo);
  await sendSampleDiscussion(services, crew.id, [alex.user, maya.user, jo.user]);
  await sendSampleConversation(services, random, getDirectThreadId(alex.user.id, jo.user.id), [
    alex.user.id,
    jo.user.id,
  ]);
  await createChallenge(maya, 14, {
    type: 'lift_gain',
    exerciseId: 'bench-press',
    scope: '1v1',
    opponentId: alex.user.id,
  });
}
