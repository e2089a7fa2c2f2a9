import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { prefetchJoinTemplate, takeJoinTemplate } from '../joinTemplate';

/** The server names each template after its workout and the number of the request. */
async function mockTemplateRoute() {
  const { services } = await openTestAccount();
  const callRoute = jest.spyOn(services.apiClient, 'callRoute');
  return callRoute.mockImplementation(async (_, { params }) => ({
    name: `${params.workoutId} ${callRoute.mock.calls.length}`,
  }));
}

test('Join uses the request that its touch started, and a second Join sends its own', async () => {
  await mockTemplateRoute();
  prefetchJoinTemplate('maya');
  expect(await takeJoinTemplate('maya')).toEqual({ name: 'maya 1' });
  expect(await takeJoinTemplate('maya')).toEqual({ name: 'maya 2' });
});

test("Join uses neither another workout's prefetch nor that of an earlier touch", async () => {
  await mockTemplateRoute();
  prefetchJoinTemplate('maya');
  expect(await takeJoinTemplate('sam')).toEqual({ name: 'sam 2' });
  prefetchJoinTemplate('maya');
  jest.advanceTimersByTime(1001);
  expect(await takeJoinTemplate('maya')).toEqual({ name: 'maya 4' });
});

test('a failed prefetch fails the Join that uses it', async () => {
  (await mockTemplateRoute()).mockRejectedValueOnce(new Error('Injected failure'));
  prefetchJoinTemplate('maya');
  await expect(takeJoinTemplate('maya')).rejects.toThrow('Injected failure');
});
