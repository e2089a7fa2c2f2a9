import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import { createSplitMessageContent, summarizeSplit } from '@rackmates/core/rules/splitSnapshots';
import {
  resolveCardState,
  selectCardSources,
} from '@rackmates/mobile/src/services/cards/cardState';
import { randomUUID } from 'node:crypto';
import { buildCustomExercise, buildSplit, buildSplitDay } from '../../factories/training';
import {
  listExercises,
  listSplits,
  pickExerciseId,
  pickIfAny,
  pickMessage,
  pickWorkout,
  type Operation,
  type OperationContext,
} from './operationContext';
import { ONLINE_OPERATIONS } from './onlineOperations';
import { PERSONAL_OPERATIONS } from './personalOperations';
import type { Write } from './referenceModel';
import { WORKOUT_OPERATIONS } from './workoutOperations';

const MAX_SPLIT_COUNT = 2;
const MAX_DAY_COUNT = 10;
const MAX_EXERCISE_COUNT = 12;

/** Changes the selfie or the caption of the card as this device last saw it. */
const editCard: Operation = async (context) => {
  const { cards } = context.app;
  const id = pickWorkout(context, 'finished')?.id;
  if (!id) return;
  const card = {
    id,
    updatedAt: 0,
    decoration: EMPTY_DECORATION,
    ...resolveCardState(id, selectCardSources(cards.store.getState(), id)),
  };
  const field = context.random.pickItem(['selfieMediaId', 'caption'] as const);
  cards.discardDraft(id);
  if (field === 'caption') cards.updateDraft(card, { caption: String(context.now) });
  else await cards.saveDraftSelfie(card, 'file:///selfie.jpg');
  const decoration = cards.store.getState().drafts[id]?.entity.decoration ?? card.decoration;
  cards.postCard(card, decoration);
  return [{ key: `${field} ${id}`, value: String(decoration[field]), parentKey: `card ${id}` }];
};

const saveExercise: Operation = ({ app, random, now }) => {
  const base = listExercises(app)[random.nextInt(MAX_EXERCISE_COUNT)] ?? buildCustomExercise();
  const exercise = { ...base, name: `Lift ${now}`, updatedAt: now };
  app.training.customExercises.saveEntity(exercise);
  return [{ key: `exercise ${exercise.id}`, value: exercise.name }];
};

const renameSplit: Operation = ({ app, random, now }) => {
  const base = listSplits(app)[random.nextInt(MAX_SPLIT_COUNT)] ?? buildSplit({ days: [] });
  app.training.splits.saveEntity({ ...base, name: `Split ${now}`, updatedAt: now });
  return [{ key: `split ${base.id}`, value: `Split ${now}` }];
};

const addSplitDay: Operation = (context) => {
  const { app, random, now } = context;
  const split = pickIfAny(random, listSplits(app));
  if (!split || split.days.length >= MAX_DAY_COUNT) return;
  const day = buildSplitDay(`Day ${now}`, [pickExerciseId(context)]);
  app.training.splits.saveEntity({ ...split, days: [...split.days, day], updatedAt: now });
  return [{ key: `day ${day.id}`, value: day.name, parentKey: `split ${split.id}` }];
};

const deleteSplitDay: Operation = ({ app, random, now }) => {
  const split = pickIfAny(random, listSplits(app));
  const [day, ...days] = split?.days ?? [];
  if (!split || !day) return;
  app.training.splits.saveEntity({ ...split, days, updatedAt: now });
  return [{ key: `day ${day.id}`, value: null }];
};

const deleteSplit: Operation = ({ app, random }) => {
  const split = pickIfAny(random, listSplits(app));
  if (!split) return;
  app.training.splits.saveEntity(createTombstone(split));
  return [{ key: `split ${split.id}`, value: null }];
};

/** Some messages are replies, and some have a photo. */
const sendMessage: Operation = async (context) => {
  const { app, crewId, deviceIndex, now, random } = context;
  const id = randomUUID();
  const attachments = app.chat.getAttachments();
  if (random.nextInt(4) === 0) await attachments.addDraftPhoto(id, 'file:///photo.jpg');
  const mediaIds = app.chat.store.getState().draftAttachments[id]?.entity.mediaIds;
  const replyToId = random.nextInt(3) === 0 ? pickMessage(context)?.id : undefined;
  const body = `${deviceIndex} ${now}`;
  app.chat.sendMessage({ id, threadId: crewId, body, mediaIds, replyToId, createdAt: now });
  attachments.removeDraft(id);
  const photoWrites = (mediaIds ?? []).map((value) => ({ key: `photo ${id}`, value }));
  const replyWrites = replyToId ? [{ key: `reply ${id}`, value: replyToId }] : [];
  return [{ key: `message ${id}`, value: body }, ...photoWrites, ...replyWrites];
};

const sendSplit: Operation = ({ app, crewId, now }) => {
  const id = randomUUID();
  const split = { name: `Share ${now}`, days: [buildSplitDay()], customExercises: [] };
  app.chat.sendMessage({
    ...createSplitMessageContent(summarizeSplit(split)),
    id,
    threadId: crewId,
    splitShare: { splitId: randomUUID(), split },
    createdAt: now,
  });
  return [
    { key: `message ${id}`, value: `Shared a split: ${split.name}` },
    { key: `share ${id}`, value: split.name },
  ];
};

const copySharedSplit: Operation = ({ app, crewId, now }) => {
  const { messages = [] } = app.chat.store.getState().threadsById[crewId] ?? {};
  const share = messages.findLast(({ attachment }) => attachment?.type === 'split');
  const splits = listSplits(app);
  if (!share || splits.length > 2 * MAX_SPLIT_COUNT) return;
  if (splits.some(({ sourceId }) => sourceId === share.id)) return;
  const copy = buildSplit({ name: `Copy ${now}`, days: [], sourceId: share.id, updatedAt: now });
  app.training.splits.saveEntity(copy);
  return [
    { key: `split ${copy.id}`, value: copy.name },
    { key: `source ${copy.id}`, value: share.id, parentKey: `split ${copy.id}` },
  ];
};

const setProfileSharing: Operation = ({ app, random, now }) => {
  const split = pickIfAny(random, listSplits(app));
  if (!split) return;
  const profileSharing = split.profileSharing === 'withNotes' ? 'withoutNotes' : 'withNotes';
  app.training.splits.saveEntity({ ...split, profileSharing, updatedAt: now });
  return [{ key: `sharing ${split.id}`, value: profileSharing, parentKey: `split ${split.id}` }];
};

const answerPlannedWorkout: Operation = ({ app, random, plannedWorkoutId, now }) => {
  const date = random.pickItem(['2027-01-07', '2027-01-14']);
  const isIn = random.nextInt(2) === 0;
  app.answers.queueAnswer({ plannedWorkoutId, date, isIn, answeredAt: now });
  return [{ key: `answer ${app.userId} ${date}`, value: String(isIn) }];
};

const editMessage: Operation = (context) => {
  const message = pickMessage(context);
  if (!message?.body?.startsWith(`${context.deviceIndex} `)) return;
  const edit = { id: message.id, body: `${message.body} ${context.now}`, editedAt: context.now };
  context.app.chat.getEditQueue().saveEntity(edit);
  return [{ key: `message ${edit.id}`, value: edit.body }];
};

const WEIGHTED_OPERATIONS: [Operation, weight: number][] = [
  ...WORKOUT_OPERATIONS,
  ...ONLINE_OPERATIONS,
  ...PERSONAL_OPERATIONS,
  [editCard, 6],
  [saveExercise, 3],
  [renameSplit, 4],
  [addSplitDay, 5],
  [deleteSplitDay, 1],
  [deleteSplit, 1],
  [sendSplit, 2],
  [copySharedSplit, 2],
  [setProfileSharing, 2],
  [answerPlannedWorkout, 6],
  [sendMessage, 16],
  [editMessage, 16],
];
const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation),
);

export async function runRandomOperation(context: OperationContext): Promise<Write[]> {
  return (await context.random.pickItem(OPERATIONS)(context)) ?? runRandomOperation(context);
}
