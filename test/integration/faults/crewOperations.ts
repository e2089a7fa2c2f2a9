/** Online actions in a crew. However often one is repeated, it takes effect and posts once. */
import type { RouteDefinition } from '@rackmates/core/models/api';
import { awayWeekRoutes } from '@rackmates/core/models/awayWeeks';
import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import { ApiError } from '@rackmates/core/models/errors';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { nudgeRoutes } from '@rackmates/core/models/nudges';
import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import { ignoreNotFound } from '@rackmates/mobile/src/services/requestErrors';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  cancelPlannedWorkout,
  listPlannedWorkouts,
  savePlannedWorkout,
} from '../../support/plannedWorkouts';
import type { Operation, OperationContext } from './operationContext';
import { prepareState, runWithRetries } from './retries';

const MAX_PLANNED_WORKOUT_COUNT = 2;

/** Sets a switch that is in the opposite state. Each switch must always get the same `isOn`. */
async function setSwitch(
  context: OperationContext,
  [onRoute, offRoute]: [RouteDefinition, RouteDefinition],
  params: Record<string, string>,
  isOn: boolean,
): Promise<void> {
  await prepareState(context, ({ callRoute }) => callRoute(isOn ? offRoute : onRoute, { params }));
  await runWithRetries(context, ({ callRoute }) =>
    callRoute(isOn ? onRoute : offRoute, { params }),
  );
}

const setAwayWeek: Operation = async (context) => {
  const isAway = context.random.nextInt(2) === 0;
  const weekStart = isAway ? '2027-02-01' : '2027-02-08';
  const { markAwayWeek, unmarkAwayWeek } = awayWeekRoutes;
  await setSwitch(context, [markAwayWeek, unmarkAwayWeek], { weekStart }, isAway);
  return [{ key: `away ${context.app.userId} ${weekStart}`, value: isAway ? 'true' : null }];
};

const setEnrolment: Operation = async (context) => {
  const { app, programmeId, isOwner } = context;
  const { joinProgramme, leaveProgramme } = crewProgrammeRoutes;
  await setSwitch(context, [joinProgramme, leaveProgramme], { programmeId }, !isOwner);
  return [{ key: `enrolment ${app.userId}`, value: String(!isOwner) }];
};

/** No other operation pins the proposal. A later pin replaces the result, so it is checked at once. */
const unpinProposal: Operation = async (context) => {
  const { crewId: threadId, plannedWorkoutId: messageId } = context;
  const { pinMessage, unpinMessage, getThread } = messageRoutes;
  await setSwitch(context, [pinMessage, unpinMessage], { messageId }, false);
  const { pinnedMessage } = await runWithRetries(context, ({ callRoute }) =>
    callRoute(getThread, { params: { threadId } }),
  );
  expect(pinnedMessage?.id).not.toBe(messageId);
  return [];
};

const setDateCancelled: Operation = async (context) => {
  const { isOwner, plannedWorkoutId, random } = context;
  if (!isOwner) return;
  const isCancelled = random.nextInt(2) === 0;
  const date = isCancelled ? '2027-01-21' : '2027-01-28';
  const { cancelOccurrence, restoreOccurrence } = plannedWorkoutRoutes;
  const params = { plannedWorkoutId, date };
  await setSwitch(context, [cancelOccurrence, restoreOccurrence], params, isCancelled);
  return [{ key: `cancelled ${date}`, value: isCancelled ? 'true' : null }];
};

/** Proposes a workout, or cancels one of the user's own. */
const proposeOrCancelWorkout: Operation = async (context) => {
  const { app, crewId, plannedWorkoutId, now } = context;
  const proposals = (await runWithRetries(context, listPlannedWorkouts)).filter(
    ({ id, proposerId }) => id !== plannedWorkoutId && proposerId === app.userId,
  );
  const { id } = proposals[context.random.nextInt(MAX_PLANNED_WORKOUT_COUNT)] ?? {};
  if (id) {
    await runWithRetries(context, (apiClient) =>
      cancelPlannedWorkout(apiClient, id).catch(ignoreNotFound),
    );
    return [
      { key: `plan ${id}`, value: null },
      { key: `plan posts ${id}`, value: '2' },
    ];
  }
  const proposal = { id: randomUUID(), threadId: crewId, location: `Gym ${now}` };
  await runWithRetries(context, (apiClient) => savePlannedWorkout(apiClient, proposal));
  return [
    { key: `plan ${proposal.id}`, value: proposal.location },
    { key: `plan posts ${proposal.id}`, value: '1' },
  ];
};

/** A run lasts less than 24 hours on the server's clock, so each user's nudges give one message. */
const nudgeMate: Operation = async (context) => {
  const params = { crewId: context.crewId, userId: context.mateId };
  const nudge = await runWithRetries(context, ({ callRoute }) =>
    callRoute(nudgeRoutes.nudgeMember, { params }).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'member_not_behind')) throw error;
    }),
  );
  return [{ key: `nudges ${context.app.userId}`, value: '1', isOptional: !nudge }];
};

export const CREW_OPERATIONS = [
  setAwayWeek,
  setEnrolment,
  unpinProposal,
  setDateCancelled,
  proposeOrCancelWorkout,
  nudgeMate,
];
