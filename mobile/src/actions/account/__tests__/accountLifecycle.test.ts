import { buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { setMessageDraft } from '../../../stores/chat/messageDraftsStore';
import { createDraftSource } from '../../../stores/workout/editorSources';
import { endAccountSession } from '../accountLifecycle';

test.each([
  ['sessionExpired', ['Half a message', 'Half a workout']],
  ['signOut', null],
  ['accountDeleted', null],
])('endAccountSession(%s) leaves the drafts %j', async (reason, expectedDrafts) => {
  const textsByKey = new Map();
  await openTestAccount({ keyValueStorage: createMemoryStorage(textsByKey) });
  const workout = buildWorkout();
  setMessageDraft('thread', 'Half a message');
  createDraftSource('new', workout).saveWorkout({ ...workout, name: 'Half a workout' });
  await endAccountSession(reason);
  expect([...textsByKey.values()].join().match(/Half a \w+/g)).toEqual(expectedDrafts);
});
