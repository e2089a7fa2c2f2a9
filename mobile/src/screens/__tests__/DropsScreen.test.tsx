import { STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { buildDrop } from '../../../../test/factories/weeks';
import { renderWithProviders } from '../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../test/support/mobile/testAccount';
import { applyInventory } from '../../stores/drops/dropsStore';
import { useBootstrapStore } from '../../stores/sync/bootstrapStore';
import { DropsScreen } from '../DropsScreen';

jest.mock('expo-haptics');

/** The socket event arrives before the response, as it does from the real server. */
async function openDropWith(
  itemId: string,
  { isReducedMotion }: { isReducedMotion: boolean },
): Promise<void> {
  jest.clearAllMocks();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReducedMotion);
  const { services, user } = await openTestAccount();
  const readyDrop = buildDrop();
  const drop = buildDrop({ ...readyDrop, status: 'opened', itemId });
  const inventory = { drops: [drop], ownedItemIds: [...STARTER_ITEM_IDS, itemId], revision: 2 };
  applyInventory({ drops: [readyDrop], ownedItemIds: [...STARTER_ITEM_IDS], revision: 1 });
  useBootstrapStore.setState({ hasLoaded: true });
  await jest.advanceTimersByTimeAsync(0);
  jest.spyOn(services.apiClient, 'callRoute').mockImplementationOnce(async () => {
    services.emitServerEvent('drop:update', inventory);
    return { drop, inventory, user };
  });
  await renderWithProviders(<DropsScreen />);
  await fireEvent.press(screen.getByRole('button', { name: 'Open drop' }));
}

test.each([
  { itemId: 'color-lagoon', name: 'Lagoon', buildUpMs: 600, pulseCount: 2, impactStyle: 'light' },
  { itemId: 'border-neon', name: 'Neon', buildUpMs: 1200, pulseCount: 5, impactStyle: 'medium' },
  { itemId: 'badge-crown', name: 'Crown', buildUpMs: 2000, pulseCount: 12, impactStyle: 'heavy' },
])(
  '$itemId stays hidden for $buildUpMs ms, then appears with a $impactStyle impact',
  async ({ itemId, name, buildUpMs, pulseCount, impactStyle }) => {
    await openDropWith(itemId, { isReducedMotion: false });
    await act(() => jest.advanceTimersByTimeAsync(buildUpMs - 1));
    expect(screen.queryByText(name)).toBeNull();
    expect(screen.getByText('7 of 62 collected')).toBeOnTheScreen();
    expect(selectionAsync).toHaveBeenCalledTimes(pulseCount);

    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: new RegExp(name) })).not.toBeChecked();
    expect(jest.mocked(impactAsync).mock.calls).toEqual([[impactStyle]]);
  },
);

test('with reduced motion the reward appears without a build-up', async () => {
  await openDropWith('badge-crown', { isReducedMotion: true });
  expect(screen.getByRole('heading', { name: 'Crown' })).toBeOnTheScreen();
  expect(selectionAsync).not.toHaveBeenCalled();
});

test('an item from a newer catalogue asks for an update instead of showing its id', async () => {
  await openDropWith('badge-unknown', { isReducedMotion: true });
  expect(screen.getByText('Update Rackmates to see this')).toBeOnTheScreen();
});

test('before the first download, the starter items are not shown as the inventory', async () => {
  await openTestAccount();
  useBootstrapStore.setState({ hasLoaded: false });
  await renderWithProviders(<DropsScreen />);
  expect(screen.getByRole('heading', { name: 'Drops' })).toBeOnTheScreen();
  expect(screen.queryByText('7 of 62 collected')).toBeNull();
});
