import { accountRoutes } from '@rackmates/core/models/accounts';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, expect, test } from 'vitest';
import { createCrew } from '../../../../../test/support/crews';
import { sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

test("listSenderMessages returns a blocked user's messages from the viewer's threads only", async () => {
  const [viewer, sender, other] = [
    await server.createUser(),
    await server.createUser(),
    await server.createUser(),
  ];
  const crew = await createCrew(viewer, [sender, other]);
  await sendMessage(sender, crew.id, 'In the crew');
  await sendMessage(sender, getDirectThreadId(sender.id, viewer.id), 'Direct');
  await sendMessage(sender, getDirectThreadId(sender.id, other.id), 'To another user');
  await sendMessage(other, crew.id, 'From another user');
  const { id: messageId } = await sendMessage(sender, crew.id, 'Deleted');
  await sender.callRoute(messageRoutes.deleteMessage, { params: { messageId } });

  const params = { userId: sender.id };
  await viewer.callRoute(accountRoutes.blockUser, { params });
  const { messages } = await viewer.callRoute(messageRoutes.listSenderMessages, { params });
  expect(messages.map(({ body }) => body)).toEqual(['Direct', 'In the crew']);
});
