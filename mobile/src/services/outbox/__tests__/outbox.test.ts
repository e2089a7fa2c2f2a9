import { afterEach, expect, jest, test } from '@jest/globals';
import { ApiError } from '@rackmates/core/models/errors';
import { z } from 'zod';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openAccountStorage } from '../../accountStorage';
import { NetworkError } from '../../networkError';
import { createOutbox } from '../outbox';
import type { QueueName } from '../types';

const entitySchema = z.object({
  id: z.string(),
  text: z.string().optional(),
  trainingId: z.string().optional(),
});
type Entity = z.infer<typeof entitySchema>;

/** Covers a chain of zero-delay timers, each of which takes 1 ms of fake time, and no backoff. */
const runScheduledSends = () => jest.advanceTimersByTimeAsync(10);
const refusal = new ApiError('invalid_input', 'refused');
afterEach(() => void jest.clearAllTimers());

/** Registers one kind per queue, named after it. The n-th retry waits n seconds. */
async function startOutbox(device = createMemoryStorage()) {
  const storage = await openAccountStorage(device, 'alex');
  const outbox = createOutbox(storage, (failureCount) => failureCount * 1000);
  const sendEntity = jest.fn(async (_: Entity) => {});
  const registerKind = (queue: QueueName) =>
    outbox.registerKind({
      name: queue,
      queue,
      getSchema: () => entitySchema,
      describeEntity: ({ id }) => id,
      listDependencies: ({ trainingId }) =>
        trainingId ? [{ kind: 'training', id: trainingId }] : [],
      sendEntity,
    });
  return {
    device,
    outbox,
    sendEntity,
    training: registerKind('training'),
    messages: registerKind('messages'),
    media: registerKind('media'),
    listSentIds: () => sendEntity.mock.calls.map(([{ id }]) => id),
    listItems: () => outbox.statusStore.getState().items.map(({ id, status }) => `${id} ${status}`),
    /** Returns a function that answers the next request. */
    holdNextRequest() {
      let settleRequest = (_?: Error) => {};
      sendEntity.mockReturnValueOnce(
        new Promise((resolve, reject) => {
          settleRequest = (error) => (error ? reject(error) : resolve());
        }),
      );
      return settleRequest;
    },
  };
}

test('entities queued before a restart are sent once, in order, before later ones', async () => {
  const first = await startOutbox();
  for (const id of ['3', '1', '2']) first.messages.saveEntity({ id });
  first.outbox.stopQueues();

  const { device, messages, outbox, listSentIds } = await startOutbox(first.device);
  messages.saveEntity({ id: '0' });
  await Promise.all([outbox.flushQueues(), outbox.flushQueues()]);

  expect(listSentIds()).toEqual(['3', '1', '2', '0']);
  expect(await device.getAllKeys()).toEqual([]);
});

test.each([
  new NetworkError('timeout'),
  new ApiError('rate_limited', 'status 429'),
  new ApiError('internal_error', 'status 500'),
])('%s is retried with backoff, and no later message overtakes it', async (error) => {
  const { messages, outbox, sendEntity, listSentIds } = await startOutbox();
  sendEntity.mockRejectedValue(error);
  messages.saveEntity({ id: 'a' });
  await runScheduledSends();
  messages.saveEntity({ id: 'b' });

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 3000);
  expect(listSentIds()).toEqual(['a', 'a', 'a', 'a']);
  expect(outbox.statusStore.getState().isRetrying).toBe(true);
  sendEntity.mockClear().mockResolvedValue();
  await outbox.flushQueues();

  expect(listSentIds()).toEqual(['a', 'b']);
  expect(outbox.statusStore.getState()).toEqual({ items: [], isRetrying: false });
});

test('a training entity that always gets a 500 does not hold up the others', async () => {
  const { training, sendEntity, listItems } = await startOutbox();
  sendEntity.mockImplementation(async ({ id }) => {
    if (id === 'a') throw new ApiError('internal_error', 'status 500');
  });
  for (const id of ['a', 'b']) training.saveEntity({ id });
  await jest.advanceTimersByTimeAsync(6000);
  expect(listItems()).toEqual(['a pending']);
});

test('a slow upload delays no other queue', async () => {
  const { media, training, holdNextRequest, listItems } = await startOutbox();
  holdNextRequest();
  media.saveEntity({ id: 'selfie' });
  await runScheduledSends();
  training.saveEntity({ id: 'set' });
  await runScheduledSends();
  expect(listItems()).toEqual(['selfie pending']);
});

test.each([
  ['acknowledgement', undefined],
  ['refusal', refusal],
])('the %s of an older version leaves a newer edit to be sent', async (_, error) => {
  const { training, sendEntity, holdNextRequest, listItems } = await startOutbox();
  const settleRequest = holdNextRequest();
  for (const text of ['first', 'second', 'third']) {
    training.saveEntity({ id: 'a', text });
    await runScheduledSends();
  }
  settleRequest(error);
  await runScheduledSends();

  expect(sendEntity.mock.calls.map(([{ text }]) => text)).toEqual(['first', 'third']);
  expect(listItems()).toEqual([]);
});

test('a refused entity blocks only its dependents, across queues and restarts, until Retry', async () => {
  const first = await startOutbox();
  first.sendEntity.mockRejectedValueOnce(refusal);
  first.media.saveEntity({ id: 'card', trainingId: 'workout' });
  for (const id of ['workout', 'split']) first.training.saveEntity({ id });
  await runScheduledSends();

  const { outbox, listItems, listSentIds } = await startOutbox(first.device);
  await outbox.flushQueues();
  expect(listItems()).toEqual(['card blocked', 'workout failed']);
  outbox.retryItem({ kind: 'training', id: 'workout' });
  await runScheduledSends();

  expect(listSentIds()).toEqual(['workout', 'card']);
});

test('Discard removes a failed entity from the device', async () => {
  const { device, outbox, training, sendEntity } = await startOutbox();
  sendEntity.mockRejectedValueOnce(refusal);
  training.saveEntity({ id: 'a' });
  await runScheduledSends();
  outbox.discardItem({ kind: 'training', id: 'a' });
  expect(await device.getAllKeys()).toEqual([]);
});

test('a 401 pauses the queue and leaves its entities pending', async () => {
  const { training, sendEntity, listItems, listSentIds } = await startOutbox();
  sendEntity.mockRejectedValue(new ApiError('unauthorized', 'status 401'));
  training.saveEntity({ id: 'a' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect([listSentIds(), listItems()]).toEqual([['a'], ['a pending']]);
});

test('a draft is stored and neither sent nor listed', async () => {
  const { device, media, outbox, listItems, listSentIds } = await startOutbox();
  media.saveDraft({ id: 'card' });
  await outbox.flushQueues();
  expect([listSentIds(), listItems()]).toEqual([[], []]);
  expect(await device.getAllKeys()).toEqual(['alex:entity:media:card']);
});

test('after stopQueues a late response changes nothing and nothing more is sent', async () => {
  const { device, outbox, training, holdNextRequest, listSentIds } = await startOutbox();
  const settleRequest = holdNextRequest();
  for (const id of ['a', 'b']) training.saveEntity({ id });
  await runScheduledSends();
  outbox.stopQueues();
  settleRequest();
  await runScheduledSends();

  expect(listSentIds()).toEqual(['a']);
  expect(await device.getAllKeys()).toHaveLength(2);
});
