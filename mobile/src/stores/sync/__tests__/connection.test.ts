import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import { createEmitter } from '../../../utils/emitter';

async function openOfflineAccount() {
  const networkChanges = createEmitter<boolean>();
  const { services } = await openTestAccount({
    networkMonitor: { onNetworkChange: networkChanges.subscribe },
  });
  const { mock } = jest.spyOn(services.apiClient, 'callRoute');
  async function countBootstrapsAfter(durationMs: number): Promise<number> {
    await jest.advanceTimersByTimeAsync(durationMs);
    return mock.calls.filter(([route]) => route === bootstrapRoutes.getBootstrap).length;
  }
  return { services, networkChanges, countBootstrapsAfter };
}

test('a failed bootstrap is retried until sign-out', async () => {
  const { countBootstrapsAfter } = await openOfflineAccount();
  expect(await countBootstrapsAfter(0)).toBe(1);
  expect(await countBootstrapsAfter(500)).toBe(2);
  await endAccountSession('signOut');
  expect(await countBootstrapsAfter(60_000)).toBe(2);
});

test('without a socket a regained network requests a bootstrap, and a failed reconnect does not', async () => {
  const { services, networkChanges, countBootstrapsAfter } = await openOfflineAccount();
  expect(await countBootstrapsAfter(0)).toBe(1);
  services.emitConnectionChange(false);
  expect(await countBootstrapsAfter(0)).toBe(1);
  networkChanges.emit(true);
  expect(await countBootstrapsAfter(0)).toBe(2);
});
