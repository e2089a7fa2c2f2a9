import { buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getSession } from '../../../stores/account/accountSession';
import { setMessageDraft } from '../../../stores/chat/messageDraftsStore';
import { useWatchStore } from '../../../stores/watch/watchSync';
import { useGoalReminderStore } from '../../../stores/weeks/goalReminderStore';
import { createDraftSource } from '../../../stores/workout/editorSources';
import { endAccountSession } from '../accountLifecycle';

const KEPT_ITEMS = ['Half a message', 'Half a workout', 'Half a plan', 'Queued for health'];

test.each([
  ['sessionExpired', ['Dawn Patrol', ...KEPT_ITEMS], 0],
  ['signOut', KEPT_ITEMS, 1],
  ['accountDeleted', [], 1],
])('endAccountSession(%s) keeps %j', async (reason, expectedItems, expectedClearCount) => {
  const textsByKey = new Map();
  const keyValueStorage = createMemoryStorage(textsByKey);
  const { services } = await openTestAccount({ keyValueStorage });
  const workout = buildWorkout();
  setMessageDraft('thread', 'Half a message');
  createDraftSource('new', workout).saveWorkout({ ...workout, name: 'Half a workout' });
  const { writeValue } = getSession().storage;
  await writeValue('planText', { text: 'Half a plan' });
  await writeValue('healthWrites', { writes: [{ workoutId: 'Queued for health', session: null }] });
  await writeValue('crews', { crews: [{ name: 'Dawn Patrol' }] });

  await endAccountSession(reason);

  const storedText = [...textsByKey.values()].join();
  const storedItems = ['Dawn Patrol', ...KEPT_ITEMS].filter((item) => storedText.includes(item));
  expect(storedItems).toEqual(expectedItems);
  expect(services.fileStore.clearTemporaryFiles).toHaveBeenCalledTimes(expectedClearCount);
});

test('the watch and reminder switches return with their user only', async () => {
  const keyValueStorage = createMemoryStorage();
  const switchStores = [useWatchStore, useGoalReminderStore];
  const readSwitches = () => switchStores.map((store) => store.getState().isEnabled);
  const { user } = await openTestAccount({ keyValueStorage });
  for (const store of switchStores) store.setState({ isEnabled: true });
  await endAccountSession('signOut');
  await openTestAccount({ keyValueStorage });
  expect(readSwitches()).toEqual([false, false]);
  await endAccountSession('signOut');
  await openTestAccount({ keyValueStorage }, user);
  expect(readSwitches()).toEqual([true, true]);
});
