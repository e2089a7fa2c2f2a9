import { crewRoutes } from '@rackmates/core/models/crews';
import { buildCrew } from '../../../../../test/factories/crews';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import { useBootstrapStore } from '../../sync/bootstrapStore';
import { applyBootstrapCrews, joinCrew } from '../crewMutations';
import { getCrews } from '../crewsStore';

test('a bootstrap that predates a join does not remove the crew', async () => {
  const { services, crew } = await openTestCrew();
  useBootstrapStore.setState({ hasLoaded: true });
  const joinedCrew = buildCrew();
  jest.spyOn(services.apiClient, 'request').mockResolvedValueOnce(joinedCrew);
  await joinCrew(joinedCrew.code);

  applyBootstrapCrews([crew]);
  expect(getCrews()).toEqual([crew, joinedCrew]);
  applyBootstrapCrews([joinedCrew]);
  expect(getCrews()).toEqual([joinedCrew]);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { services } = await openTestCrew();
  jest.spyOn(services.apiClient, 'request').mockImplementationOnce(async () => {
    await Promise.resolve();
    await endAccountSession('signOut');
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
  const { request } = services.apiClient;
  jest
    .spyOn(services.apiClient, 'request')
    .mockImplementation(async (route) =>
      route === crewRoutes.listCrews ? [renamedCrew] : request(route),
    );
  await jest.advanceTimersByTimeAsync(500);
  expect(getCrews()).toEqual([renamedCrew]);
});
