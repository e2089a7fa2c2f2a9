/** Actions that bypass the outbox. They need a connection, and the user repeats a failed one. */
import { accountRoutes } from '@rackmates/core/models/accounts';
import { crewRoutes } from '@rackmates/core/models/crews';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { sendTypingEvent } from '@rackmates/core/models/messages';
import { expect } from 'vitest';
import { uploadMedia } from '../../support/cards';
import { CREW_OPERATIONS } from './crewOperations';
import { pickMessage, type Operation, type OperationContext } from './operationContext';
import type { Write } from './referenceModel';
import { runWithRetries } from './retries';

async function fetchCrew(context: OperationContext) {
  return (
    await runWithRetries(context, (apiClient) => apiClient.callRoute(crewRoutes.listCrews))
  )[0];
}

/** The owner also changes the crew's picture. */
const setPictures: Operation = async (context) => {
  const { app, crewId } = context;
  const targets = [{ id: app.userId, route: accountRoutes.setPicture }];
  if ((await fetchCrew(context)).ownerId === app.userId)
    targets.push({ id: crewId, route: crewRoutes.setCrewPicture });
  const writes: Write[] = [];
  for (const { id, route } of targets) {
    const mediaId = await runWithRetries(context, uploadMedia);
    await runWithRetries(context, (apiClient) =>
      apiClient.callRoute(route, { params: { crewId }, body: { mediaId } }),
    );
    writes.push({ key: `picture ${id}`, value: mediaId });
  }
  return writes;
};

/** A late duplicate can replace the invitation again, so each attempt reads the current one. */
const replaceInvitation: Operation = async (context) => {
  const { id: crewId, ownerId, inviteToken: previousToken } = await fetchCrew(context);
  if (ownerId !== context.app.userId) return;
  await runWithRetries(context, (apiClient) =>
    apiClient.callRoute(crewRoutes.regenerateCode, { params: { crewId } }),
  );
  await runWithRetries(context, async (apiClient) => {
    const previewCrew = (code: string) =>
      apiClient.callRoute(crewRoutes.previewCrew, { body: { code } });
    const [{ code, inviteToken }] = await apiClient.callRoute(crewRoutes.listCrews);
    expect(await previewCrew(inviteToken)).toMatchObject({ code, memberCount: 2 });
    const page = await fetch(`${context.app.serverUrl}/invite/${previousToken}`);
    expect(await page.text()).toContain('This invitation has expired');
  });
  return [];
};

/** A late duplicate can restore an earlier pin, but a thread never has two. */
const pinSearchResult: Operation = async (context) => {
  const { id: messageId, threadId, body, notice, attachment } = pickMessage(context) ?? {};
  if (!body || notice || attachment) return;
  // The second word is the sending time, which every edit keeps.
  const query = { text: body.split(' ')[1] };
  const { items } = await runWithRetries(context, (apiClient) =>
    apiClient.callRoute(messageRoutes.searchMessages, { params: { threadId }, query }),
  );
  expect(items.map(({ id }) => id)).toEqual([messageId]);
  await runWithRetries(context, (apiClient) =>
    apiClient.callRoute(messageRoutes.pinMessage, { params: { messageId } }),
  );
  return [{ key: `pin ${threadId}`, value: messageId, isOptional: true }];
};

/** A signal is never retried, and stores nothing. */
const sendTypingSignal: Operation = ({ app, crewId }) => {
  app.socketClient.sendEvent(sendTypingEvent, { threadId: crewId }).catch(() => undefined);
  return [];
};

export const ONLINE_OPERATIONS = [
  setPictures,
  replaceInvitation,
  pinSearchResult,
  sendTypingSignal,
  ...CREW_OPERATIONS,
].map((operation): [Operation, weight: number] => [
  (context) => (context.app.isOnline ? operation(context) : undefined),
  2,
]);
