import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import {
  sendMessageEvent,
  type Message,
  type NewMessage,
  type Post,
} from '@rackmates/core/models/messages';
import {
  MESSAGE_CHANGE_EVENTS,
  type MessageChangeEvent,
} from '@rackmates/core/models/messageChangeEvents';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

export type PostMessage<Kind extends Post['kind']> = Message & {
  post: Extract<Post, { kind: Kind }>;
};

/** `threadId` is a crew's id or the result of `getDirectThreadId`. */
export async function sendMessage(
  sender: TestUser,
  threadId: string,
  body: string,
  id: string = randomUUID(),
): Promise<Message> {
  const socketClient = await sender.connectSocket();
  return socketClient.sendEvent(sendMessageEvent, { id, threadId, body });
}

/** Sends a message with a quote, photos or mentions. */
export async function sendContent(
  sender: TestUser,
  threadId: string,
  content: Partial<NewMessage>,
): Promise<Message> {
  const socketClient = await sender.connectSocket();
  return socketClient.sendEvent(sendMessageEvent, {
    id: randomUUID(),
    threadId,
    body: '',
    ...content,
  });
}

/** Returns the whole thread, oldest first, with notices and placeholders of deleted messages. */
export async function listAllMessages(
  user: TestUser,
  threadId: string,
  before?: number,
): Promise<Message[]> {
  const { messages, olderCursor } = await user.callRoute(messageRoutes.listMessages, {
    params: { threadId },
    query: { before },
  });
  if (olderCursor === null) return messages;
  return [...(await listAllMessages(user, threadId, olderCursor)), ...messages];
}

/** As `listAllMessages`, without notices. */
export async function listMessages(user: TestUser, threadId: string): Promise<Message[]> {
  return (await listAllMessages(user, threadId)).filter(({ notice }) => !notice);
}

/** Returns the crew's visible posts, oldest first; with `kind`, only those of that kind. */
export async function listCrewPosts<Kind extends Post['kind']>(
  member: TestUser,
  crewId: string,
  kind?: Kind,
): Promise<PostMessage<Kind>[]> {
  return (await listMessages(member, crewId)).filter(
    (message): message is PostMessage<Kind> =>
      message.post !== null && (kind === undefined || message.kind === kind),
  );
}

export interface RecordedMessageEvent {
  name: MessageChangeEvent;
  message: Message;
}

/** Connects the user, and returns an array to which each message event but a notice is appended. */
export async function recordMessageEvents(user: TestUser): Promise<RecordedMessageEvent[]> {
  const socketClient = await user.connectSocket();
  const events: RecordedMessageEvent[] = [];
  for (const name of MESSAGE_CHANGE_EVENTS) {
    socketClient.onServerEvent(name, (message) => message.notice ?? events.push({ name, message }));
  }
  return events;
}

/** Sends "Message 1" to "Message N" through the service, which has no rate limit, and returns them. */
export async function sendNumberedMessages(
  { services }: Pick<TestServer, 'services'>,
  senderId: string,
  threadId: string,
  messageCount: number,
): Promise<string[]> {
  const bodies = Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
  for (const body of bodies) {
    await services.messages.sendMessage(senderId, { id: randomUUID(), threadId, body });
  }
  return bodies;
}
