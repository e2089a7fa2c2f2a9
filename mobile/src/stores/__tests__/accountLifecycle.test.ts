import { buildWorkout } from '../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../test/support/mobile/testAccount';
import { closeAccount } from '../accountLifecycle';
import { setMessageDraft } from '../messageDraftsStore';
import { createDraftSource } from '../workoutEditor/sources';

test.each([
  ['sessionExpired', ['Half a message', 'Half a workout']],
  ['signOut', null],
  ['accountDeleted', null],
])('closeAccount(%s) leaves the drafts %j', async (reason, expectedDrafts) => {
  const textsByKey = new Map();
  await openTestAccount({ keyValueStorage: createMemoryStorage(textsByKey) });
  const workout = buildWorkout();
  setMessageDraft('thread', 'Half a message');
  createDraftSource('new', workout).saveWorkout({ ...workout, name: 'Half a workout' });
  await closeAccount(reason);
  expect([...textsByKey.values()].join().match(/Half a \w+/g)).toEqual(expectedDrafts);
});
