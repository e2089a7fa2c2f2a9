import type { Workout } from '@rackmates/core/models/workouts';
import { completeSet, finishWorkout, recordActivity } from '@rackmates/core/rules/editing/workouts';
import { getWorkoutGroupId, isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { joinRack, recordRackTurn, type RackContext } from '@rackmates/core/rules/rack/rackEditing';
import { createRackEquipment } from '@rackmates/core/rules/rack/rackLoading';
import { findCurrentSet } from '@rackmates/core/rules/workoutProgress';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import type { App } from '@rackmates/server/app';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { getTestEmail, TEST_EMAILS, TEST_USER_NAMES } from '../seed/testLogins';
import { prescribeNextWorkout } from './prescribedWorkout';

type CrewMateAction = (services: Services, userId: string, workout?: Workout) => Promise<void>;

async function loadRackContext(
  { clock, database, exercises, liveWorkouts }: Services,
  userId: string,
  workout: Workout,
): Promise<RackContext> {
  const exerciseIds = workout.blocks.map(({ exerciseId }) => exerciseId);
  return {
    userId,
    now: clock.now(),
    partners: await liveWorkouts.listRackLifters(userId, getWorkoutGroupId(workout)),
    getExercise: await exercises.loadExerciseLookup(database, userId, exerciseIds),
  };
}

const endWorkout: CrewMateAction = async ({ cards, clock, workouts }, userId, workout) => {
  if (!workout) return;
  if (countDoneSets(workout) === 0) return void (await workouts.deleteWorkout(userId, workout.id));
  const now = clock.now();
  const endedAt = isWorkoutLive(workout, now) ? now : workout.lastActivityAt;
  await workouts.saveWorkout(userId, finishWorkout(workout, endedAt, now));
  await cards.postCard(userId, workout.id, { decoration: null, updatedAt: now });
};

const startLiveWorkout: CrewMateAction = async (services, userId, previousWorkout) => {
  await endWorkout(services, userId, previousWorkout);
  const workout = await prescribeNextWorkout(services, userId, services.clock.now());
  const context = await loadRackContext(services, userId, workout);
  const equipment = createRackEquipment('kg');
  await services.workouts.saveWorkout(userId, joinRack(workout, equipment, context));
};

const tickNextSet: CrewMateAction = async (services, userId, workout) => {
  const setId = workout && findCurrentSet(workout)?.set.id;
  if (!setId) return startLiveWorkout(services, userId, workout);
  const context = await loadRackContext(services, userId, workout);
  const { now } = context;
  const ticked = completeSet(recordRackTurn(workout, setId, context), setId, now, now);
  await services.workouts.saveWorkout(userId, recordActivity(ticked, now));
};

const ACTIONS = { start: startLiveWorkout, tick: tickNextSet, finish: endWorkout };

/** Has a seeded member of its thread reply to the latest text of `senderId`, if there is one. */
async function answerMessage({ database, messages }: Services, senderId: string): Promise<boolean> {
  const message = await database
    .selectFrom('messages')
    .innerJoin('threadMembers', 'threadMembers.threadId', 'messages.threadId')
    .innerJoin('users', 'users.id', 'threadMembers.userId')
    .select(['messages.id', 'messages.threadId', 'threadMembers.userId'])
    .where((builder) => builder.and({ senderId, kind: 'text', status: 'visible' }))
    .where('users.id', '!=', senderId)
    .where('users.email', 'in', TEST_EMAILS)
    .orderBy('messages.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!message) return false;
  const { id: replyToId, threadId, userId } = message;
  const body = "Sounds good, I'm in";
  await messages.sendMessage(userId, { id: randomUUID(), threadId, body, replyToId });
  return true;
}

/** Lets the dev panel act as a seeded user, so that one person can try what takes two. */
export function registerCrewMateRoutes({ http, services }: App): void {
  const nameSchema = z.object({ name: z.enum(TEST_USER_NAMES) });
  for (const [actionName, runAction] of Object.entries(ACTIONS)) {
    http.post<{ Body: z.infer<typeof nameSchema> }>(
      `/dev/crew-mate/${actionName}`,
      { schema: { hide: true, body: nameSchema } },
      async ({ body }) => {
        const { id } = await services.database
          .selectFrom('users')
          .select('id')
          .where('email', '=', getTestEmail(body.name))
          .executeTakeFirstOrThrow();
        const { workouts } = await services.workouts.getHistorySnapshot(id);
        await runAction(
          services,
          id,
          workouts.find(({ status }) => status === 'active'),
        );
        return {};
      },
    );
  }
  http.post<{ Body: { senderId: string } }>(
    '/dev/crew-mate/answer',
    { schema: { hide: true, body: z.object({ senderId: z.uuid() }) } },
    async ({ body }) => ({ isAnswered: await answerMessage(services, body.senderId) }),
  );
}
