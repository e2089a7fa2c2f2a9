import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import {
  MESSAGE_PAGE_SIZE,
  sendMessageEvent,
  type Message,
  type NewMessage,
  type Thread,
} from '@rackmates/core/models/messages';
import type { MessageChangeEvent } from '@rackmates/core/models/messageChangeEvents';
import fastify from 'fastify';
import { Server } from 'socket.io';
import { buildMessage, buildThread } from '../factories/messages';

export interface ChatSocketServer {
  url: string;
  /** The one thread, with all of its messages. */
  thread: Thread;
  /** Switches that a test sets. */
  faults: { dropsEvents: boolean; droppedAcknowledgementCount: number; deniesAccess: boolean };
  /** The id of each message received, retries included. */
  receivedIds: string[];
  /** Returns the thread as a bootstrap has it. */
  getSnapshot: () => Thread;
  addMessage: (fields: Partial<Message>) => Message;
  deleteMessage: (message: Message) => void;
  close: () => Promise<void>;
}

/** A local stand-in for the chat server: Socket.IO and the history routes over one thread in memory. */
export async function startChatSocketServer(userId: string): Promise<ChatSocketServer> {
  const http = fastify({ forceCloseConnections: true });
  const io = new Server(http.server, { transports: ['websocket'] });
  const thread = buildThread();
  const faults = { dropsEvents: false, droppedAcknowledgementCount: 0, deniesAccess: false };
  const receivedIds: string[] = [];
  const accessError = { code: 'not_found', message: 'Access is denied' };

  function saveMessage(event: MessageChangeEvent, message: Message): Message {
    const saved = { ...message, revision: (thread.lastSequence += 1) };
    thread.messages = [...thread.messages.filter(({ id }) => id !== saved.id), saved].sort(
      (left, right) => left.sequence - right.sequence,
    );
    if (!faults.dropsEvents) io.emit(event, saved);
    return saved;
  }

  function addMessage(fields: Partial<Message>): Message {
    const sequence = thread.lastSequence + 1;
    return saveMessage('message:new', buildMessage({ ...fields, threadId: thread.id, sequence }));
  }

  function getPage(before = Infinity): Thread {
    const candidates = thread.messages.filter(({ sequence }) => sequence < before);
    const messages = candidates.slice(-MESSAGE_PAGE_SIZE);
    const olderCursor = candidates.length > messages.length ? messages[0]!.sequence : null;
    const unreadSequences = candidates
      .filter(({ senderId, status }) => senderId !== userId && status === 'visible')
      .map(({ sequence }) => sequence)
      .filter((sequence) => sequence > thread.lastReadSequence);
    return { ...thread, messages, olderCursor, unreadSequences };
  }

  function receiveMessage(sent: NewMessage, acknowledge: (response: unknown) => void): void {
    receivedIds.push(sent.id);
    if (faults.deniesAccess) return acknowledge({ error: accessError });
    const stored = thread.messages.find(({ id }) => id === sent.id);
    const data = stored ?? addMessage({ ...sent, senderId: userId });
    if (faults.droppedAcknowledgementCount === 0) return acknowledge({ data });
    faults.droppedAcknowledgementCount -= 1;
    io.disconnectSockets(true);
  }

  io.on('connection', (socket) => socket.on(sendMessageEvent.name, receiveMessage));
  type Query = { Querystring: Record<string, string> };
  http
    .addHook('onRequest', async (_, reply) => {
      if (faults.deniesAccess) await reply.status(404).send(accessError);
    })
    .get(messageRoutes.getThread.path, () => getPage())
    .get<Query>(messageRoutes.listMessages.path, ({ query }) => getPage(Number(query.before)))
    .get<Query>(messageRoutes.listChanges.path, ({ query }) => ({
      type: 'changes',
      messages: thread.messages.filter(({ revision }) => revision > Number(query.after)),
      lastSequence: thread.lastSequence,
    }))
    .patch(messageRoutes.updateThreadSettings.path, ({ body }) =>
      Object.assign(thread, body, { settingsRevision: thread.settingsRevision + 1 }),
    );

  return {
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    thread,
    faults,
    receivedIds,
    getSnapshot: getPage,
    addMessage,
    deleteMessage: (message) =>
      void saveMessage('message:delete', { ...message, status: 'deleted', body: null }),
    async close() {
      io.engine.close();
      await http.close();
    },
  };
}
