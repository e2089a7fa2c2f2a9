import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { CardEditorScreen } from '../../../screens/CardEditorScreen';
import { getSession } from '../../../stores/account/accountSession';
import { trackPick, type PickTarget } from '../../../stores/account/pendingPickStore';
import { useCardsStore } from '../../../stores/cards/cardsStore';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { createPlacedSticker } from '../../../utils/cardGeometry';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('../../../actions/device/photoPicker', () => ({
  recoverPickedPhoto: async () => 'file:///cache/photo.jpeg',
}));

const pressButton = (name: string): Promise<void> => fireEvent.press(screen.getByText(name));

async function renderEditor(stickerCount = 0, interruptedPickKind?: PickTarget['kind']) {
  const { services } = await openTestAccount();
  const workout = buildWorkout();
  saveWorkout({ ...workout, status: 'active', endedAt: null, updatedAt: 1 });
  saveWorkout(workout);
  const decoration = useCardsStore.getState().drafts[workout.id]!.entity.decoration!;
  const stickers = Array.from({ length: stickerCount }, (_, index) =>
    createPlacedSticker('bolt', index),
  );
  getSession().cardSync.updateDraft({ id: workout.id, decoration }, { stickers });
  if (interruptedPickKind)
    void trackPick({ kind: interruptedPickKind, id: workout.id }, new Promise(() => {}));
  await renderWithProviders(<CardEditorScreen params={{ cardId: workout.id }} />);
  return { services, cardId: workout.id };
}

test('the editor refuses a 21st sticker, removes the selected one, and Post queues the card offline', async () => {
  const { cardId } = await renderEditor(20);
  await pressButton('Stickers');
  expect(screen.getByText('A card holds up to 20 stickers. Remove one first.')).toBeOnTheScreen();

  await fireEvent.press(screen.getAllByLabelText('Lightning bolt sticker')[0]!);
  await act(() => jest.advanceTimersByTime(100));
  await fireEvent.press(screen.getByLabelText('Remove sticker'));
  await pressButton('Post');

  const { changes, drafts } = useCardsStore.getState();
  expect(changes[cardId]?.entity.decoration?.stickers).toHaveLength(19);
  expect(drafts).toEqual({});
});

test('Share to story captures 1080×1920 pixels and shares a file URI', async () => {
  const isIos = Platform.OS === 'ios';
  jest.mocked(captureRef).mockResolvedValue(isIos ? '/cache/story.jpg' : 'file:///cache/story.jpg');
  const { services } = await renderEditor();

  await pressButton('Share to story');
  const hiddenElements = { includeHiddenElements: true };
  const cardFrame = screen.getByTestId('story-card-frame', hiddenElements);
  await fireEvent(cardFrame, 'layout', { nativeEvent: { layout: { height: 420 } } });
  expect(captureRef).not.toHaveBeenCalled();
  await fireEvent(screen.getByTestId('story-card', hiddenElements), 'layout');

  await waitFor(() =>
    expect(services.shareGateway.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///cache/story.jpg' }),
    ),
  );
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  expect(jest.mocked(captureRef).mock.calls[0]?.[1]).toMatchObject({
    width: 1080 / pixelsPerUnit,
    height: 1920 / pixelsPerUnit,
  });
});

test.each([
  ['selfie', 1],
  ['progressPhoto', 0],
] as const)(
  'from an interrupted pick of a %s the card takes %i photos',
  async (kind, expectedCount) => {
    const { services } = await renderEditor(0, kind);
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(await services.fileStore.listFileNames()).toHaveLength(expectedCount);
  },
);
