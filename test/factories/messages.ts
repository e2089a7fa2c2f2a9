import { randomUUID } from 'node:crypto';
import type { Message, Thread } from '@rackmates/core/models/messages';
import type { StreakPost } from '@rackmates/core/models/weeks';
import { TEST_START_TIME } from './time';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    threadId: randomUUID(),
    sequence: 1,
    revision: overrides.sequence ?? 1,
    senderId: randomUUID(),
    kind: 'text',
    status: 'visible',
    body: 'Save me a rack',
    post: null,
    refId: null,
    refKey: null,
    reactions: [],
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: randomUUID(),
    peer: null,
    unreadSequences: [],
    lastReadSequence: 0,
    isMuted: false,
    settingsRevision: 0,
    messages: [],
    olderCursor: null,
    lastSequence: overrides.messages?.at(-1)?.revision ?? 0,
    ...overrides,
  };
}

export function buildStreakPost(overrides: Partial<StreakPost> = {}): StreakPost {
  return {
    kind: 'streak',
    weekStart: '2027-01-04',
    outcome: 'met',
    previousStreakWeeks: 0,
    streakWeeks: 1,
    ...overrides,
  };
}
