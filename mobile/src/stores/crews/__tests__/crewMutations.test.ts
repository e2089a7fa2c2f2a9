import { crewRoutes } from '@rackmates/core/models/crews';
import { buildCrew } from '../../../../../test/factories/crews';
import { buildUser } from '../../../../../test/factories/users';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { endAccountSession, startAccountSession } from '../../../actions/account/accountLifecycle';
import { joinCrew } from '../crewMutations';
import { getCrews } from '../crewsStore';

test('a response that arrives after sign-out reaches no other account', async () => {
  const { services } = await openTestCrew();
  jest.spyOn(services.apiClient, 'callRoute').mockImplementationOnce(async () => {
    await Promise.resolve();
    await endAccountSession('signOut');
    await startAccountSession({ token: 'other-token', user: buildUser() });
    return buildCrew();
  });
  await joinCrew('ABC234');
  expect(getCrews()).toEqual([]);
});

test('a failed fetch after crew:update is retried', async () => {
  const { services, crew } = await openTestCrew();
  services.emitServerEvent('crew:update', { crewId: crew.id });
  await jest.advanceTimersByTimeAsync(0);

  const renamedCrew = { ...crew, name: 'Night Shift' };
  const { callRoute } = services.apiClient;
  jest
    .spyOn(services.apiClient, 'callRoute')
    .mockImplementation(async (route) =>
      route === crewRoutes.listCrews ? [renamedCrew] : callRoute(route),
    );
  await jest.advanceTimersByTimeAsync(500);
  expect(getCrews()).toEqual([renamedCrew]);
});
