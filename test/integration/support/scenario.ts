import { buildSchedule } from '../../factories/plannedWorkouts';
import { answerPlannedWorkout, savePlannedWorkout } from '../../support/plannedWorkouts';
import { cardRoutes } from '@rackmates/core/models/cards';
import { cheerRoutes } from '@rackmates/core/models/cheers';
import { dropRoutes } from '@rackmates/core/models/drops';
import { importRoutes, type ImportBatch } from '@rackmates/core/models/imports';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import { buildRackSharing } from '../../factories/racks';
import { TEST_START_TIME } from '../../factories/time';
import {
  buildCustomExercise,
  buildGym,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../factories/training';
import { buildBlock, buildWorkout } from '../../factories/workouts';
import { updateProfile } from '../../support/accounts';
import { addProgressPhoto, saveGoal, saveMeasurement } from '../../support/body';
import { postCard, uploadMedia } from '../../support/cards';
import { createChallenge } from '../../support/challenges';
import { joinProgramme, startProgramme } from '../../support/crewProgrammes';
import { createCrew, removeMember } from '../../support/crews';
import { sendContent } from '../../support/messages';
import { listShares, sendSplit } from '../../support/splitShares';
import type { TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/testUser';
import { markAwayWeek, nudgeMember } from '../../support/weeks';
import { saveCustomExercise, saveSplit, saveWorkout } from '../../support/workouts';

/** In every text of the author's that crew-mates may read. */
export const SHARED_TEXT = 'SharedMarker';
/** In the author's e-mail address, notes and other texts that only the author may read. */
export const PRIVATE_TEXT = 'privatemarker';
/** Also the value of the author's measurement and goal. */
export const AUTHOR_BODYWEIGHT_KG = 83.217;

export const AWAY_WEEK_START = '2027-03-01';

export const EXERCISE_PREFERENCE = {
  restSec: 120,
  weightStepKg: 1.25,
  barWeightKg: 15,
  pinnedNote: PRIVATE_TEXT,
  updatedAt: 1,
  revision: 0,
};

type ScenarioCrew = Awaited<ReturnType<typeof createScenarioCrew>>;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export function buildImportBatch(startedAt = TEST_START_TIME - 30 * DAY_MS): ImportBatch {
  const set = {
    weightKg: 40,
    reps: 5,
    type: 'normal',
    durationSec: null,
    rpe: 8,
    done: true,
    completedAt: startedAt,
  } as const;
  const blocks = [0, 1].map((exerciseIndex) => ({
    exerciseIndex,
    note: PRIVATE_TEXT,
    supersetGroup: null,
    sets: [set],
  }));
  return {
    fileName: `${PRIVATE_TEXT}.csv`,
    source: 'strong',
    exercises: [
      {
        name: `${SHARED_TEXT} carry`,
        barType: 'machine',
        trackingType: 'weighted',
        muscleGroup: 'core',
      },
      'bench-press',
    ],
    workouts: [
      {
        name: PRIVATE_TEXT,
        note: PRIVATE_TEXT,
        startedAt,
        endedAt: startedAt + HOUR_MS,
        timeZone: 'UTC',
        blocks,
      },
    ],
  };
}

/** `author` is a plain member, so that the crew's owner is tested against another user's data too. */
export async function createScenarioCrew(server: TestServer) {
  const [nonMember, formerMember, member, owner, author] = await Promise.all([
    ...['Non-member', 'Former member', 'Member', 'Owner'].map((displayName) =>
      server.createUser({ displayName }),
    ),
    server.createUser({
      displayName: SHARED_TEXT,
      email: `${PRIVATE_TEXT}-${randomUUID()}@rackmates.test`,
    }),
  ]);
  const { id: crewId } = await createCrew(owner, [member, formerMember, author], { weeklyGoal: 1 });
  await removeMember(owner, crewId, formerMember.id);
  return { server, crewId, users: { nonMember, formerMember, member, owner, author } };
}

async function addTrainingData(author: TestUser, now: number) {
  const importId = randomUUID();
  await author.callRoute(importRoutes.importBatch, {
    params: { importId },
    body: buildImportBatch(),
  });
  const exercise = await saveCustomExercise(
    author,
    buildCustomExercise({ name: SHARED_TEXT, note: PRIVATE_TEXT, primaryMuscles: ['chest'] }),
  );
  await author.callRoute(trainingRoutes.saveExercisePreference, {
    params: { exerciseId: exercise.id },
    body: EXERCISE_PREFERENCE,
  });
  const split = buildSplit({
    name: PRIVATE_TEXT,
    days: [buildSplitDay(PRIVATE_TEXT, [exercise.id])],
  });
  await saveSplit(author, split);
  const gym = buildGym({ name: PRIVATE_TEXT });
  await author.callRoute(PERSONAL_ENTITIES.gym.saveRoute, { params: { id: gym.id }, body: gym });
  const saveAnnotatedWorkout = (overrides) => {
    const blocks = ['bench-press', exercise.id].map((exerciseId) =>
      buildBlock(exerciseId, undefined, { note: PRIVATE_TEXT }),
    );
    return saveWorkout(
      author,
      buildWorkout({ name: SHARED_TEXT, note: PRIVATE_TEXT, blocks, ...overrides }),
    );
  };
  return {
    importId,
    exercise,
    split,
    gym,
    workout: await saveAnnotatedWorkout({
      startedAt: now - 3 * HOUR_MS,
      splitDayId: split.days[0].id,
    }),
    draftCardId: (await saveAnnotatedWorkout({ startedAt: now - HOUR_MS })).id,
    liveWorkout: await saveAnnotatedWorkout({
      startedAt: now,
      status: 'active',
      rack: buildRackSharing(),
    }),
    dropId: (await author.callRoute(dropRoutes.getInventory)).drops[0].id,
  };
}

async function addSplitShares({ crewId, users: { author, member } }: ScenarioCrew) {
  const items = [buildSplitItem({ note: PRIVATE_TEXT, startWeightKg: AUTHOR_BODYWEIGHT_KG })];
  const split = buildSplit({
    name: SHARED_TEXT,
    days: [{ ...buildSplitDay(SHARED_TEXT), items }],
    sourceId: (await sendSplit(member, crewId, buildSplit())).id,
    profileSharing: 'withoutNotes',
    activatedAt: 0,
  });
  await saveSplit(author, split);
  const [{ id: profile }] = (await listShares(author)).filter(
    ({ splitId }) => splitId === split.id,
  );
  return {
    profile,
    crew: (await sendSplit(author, crewId, split)).id,
    direct: (await sendSplit(author, getDirectThreadId(author.id, member.id), split)).id,
  };
}

async function addBodyData(author: TestUser) {
  await saveMeasurement(author, { metric: 'waist', value: AUTHOR_BODYWEIGHT_KG });
  return {
    goal: await saveGoal(author, { targetValue: AUTHOR_BODYWEIGHT_KG }),
    progressPhoto: await addProgressPhoto(author),
  };
}

async function addWeekData({ crewId, users: { author, member } }: ScenarioCrew) {
  await markAwayWeek(author, AWAY_WEEK_START);
  await nudgeMember(author, crewId, member.id);
  for (const timeZone of ['Europe/London', author.timeZone])
    await updateProfile(author, { timeZone });
}

async function addCrewProgramme({ crewId, users: { author, owner } }: ScenarioCrew) {
  const { id: programmeId } = await startProgramme(owner, crewId);
  await joinProgramme(author, programmeId);
  return { programmeId };
}

async function addCard(author: TestUser, cardId: string) {
  const [selfieMediaId, storyMediaId, unusedMediaId] = await Promise.all(
    [1, 2, 3].map(() => uploadMedia(author)),
  );
  const card = await postCard(author, cardId, {
    selfieMediaId,
    caption: SHARED_TEXT,
    songTitle: SHARED_TEXT,
    songArtist: SHARED_TEXT,
  });
  await author.callRoute(cardRoutes.saveStoryImage, {
    params: { cardId },
    body: { mediaId: storyMediaId, cardUpdatedAt: card.updatedAt },
  });
  return { card, selfieMediaId, storyMediaId, unusedMediaId };
}

async function addPlannedWorkouts({ crewId, users: { author, member } }: ScenarioCrew) {
  const schedule = buildSchedule({ isWeekly: true });
  const proposeWorkout = (threadId: string) =>
    savePlannedWorkout(author, { threadId, schedule, location: SHARED_TEXT });
  await answerPlannedWorkout(
    author,
    (await savePlannedWorkout(member, { threadId: crewId, schedule })).id,
  );
  return {
    plannedWorkout: await proposeWorkout(crewId),
    directPlannedWorkout: await proposeWorkout(getDirectThreadId(author.id, member.id)),
  };
}

async function addConversations({ crewId, users: { author, member } }: ScenarioCrew) {
  const { id: messageId } = await sendContent(member, crewId, {
    body: '@you in tonight?',
    mentions: [{ userId: author.id, offset: 0, length: 4 }],
  });
  const sendPhoto = async (threadId: string) =>
    sendContent(author, threadId, { body: SHARED_TEXT, mediaIds: [await uploadMedia(author)] });
  await author.callRoute(messageRoutes.addReaction, {
    params: { messageId, reactionId: 'reaction-fire' },
  });
  return {
    crewMessage: await sendPhoto(crewId),
    directMessage: await sendPhoto(getDirectThreadId(author.id, member.id)),
    crewChallengeId: (await createChallenge(author, crewId)).id,
    invitationId: (await createChallenge(author, crewId, { opponentId: member.id })).id,
  };
}

/** Has the author use every feature. The direct thread and the 1v1 invitation are with `member`. */
export async function createScenario(crew: ScenarioCrew) {
  const { author } = crew.users;
  await updateProfile(author, {
    displayName: `${SHARED_TEXT} A`,
    bodyweightKg: AUTHOR_BODYWEIGHT_KG,
    rankStandard: 'womens',
  });
  await author.callRoute(dropRoutes.equipItems, { body: { color: 'color-amber' } });
  await addWeekData(crew);
  const conversations = await addConversations(crew);
  const trainingData = await addTrainingData(author, crew.server.clock.now());
  await crew.users.member.callRoute(cheerRoutes.cheerWorkout, {
    params: { workoutId: trainingData.liveWorkout.id },
  });
  return {
    ...crew,
    ...conversations,
    ...(await addPlannedWorkouts(crew)),
    ...trainingData,
    shareIds: await addSplitShares(crew),
    ...(await addBodyData(author)),
    ...(await addCrewProgramme(crew)),
    ...(await addCard(author, trainingData.workout.id)),
  };
}
