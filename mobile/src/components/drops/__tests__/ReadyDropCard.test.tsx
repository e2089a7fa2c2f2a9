import { act, screen } from '@testing-library/react-native';
import { buildDrop } from '../../../../../test/factories/weeks';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { inventoryQuery } from '../../../stores/drops/dropsStore';
import { ReadyDropCard } from '../ReadyDropCard';

test('the card says what a drop is until the user has earned an item', async () => {
  await openTestAccount();
  inventoryQuery.updateData((inventory) => ({
    ...inventory,
    drops: [buildDrop({ status: 'ready' })],
  }));
  await renderWithProviders(<ReadyDropCard />);
  expect(screen.getByText(/^A drop is your reward/)).toBeOnTheScreen();

  await act(() =>
    inventoryQuery.updateData((inventory) => ({ ...inventory, ownedItemIds: ['color-lagoon'] })),
  );
  expect(screen.getByText("See what you've earned")).toBeOnTheScreen();
});
