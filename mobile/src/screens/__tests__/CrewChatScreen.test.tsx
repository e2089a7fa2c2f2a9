import { ApiError } from '@rackmates/core/models/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/support/mobile/renderWithProviders';
import { openTestCrew } from '../../../../test/support/mobile/testCrew';
import { useChatStore } from '../../stores/chat/chatStore';
import { CrewChatScreen } from '../CrewChatScreen';

test('the chat shows and reads its messages, and a double tap on Send queues one', async () => {
  const { crew, receiveMessage } = await openTestCrew();
  receiveMessage({ body: 'Leg day?' });
  await renderWithProviders(<CrewChatScreen params={{ crewId: crew.id }} />);
  expect(await screen.findByLabelText('Maya: Leg day?')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Message Dawn Patrol'), ' Always ');
  await fireEvent.press(screen.getByLabelText('Send'));
  await fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(useChatStore.getState()).toMatchObject({
    outgoingMessages: [{ body: 'Always' }],
    threadsById: { [crew.id]: { unreadSequences: [] } },
  });
});

test("a message that the server's filter refuses returns to the composer with Edit", async () => {
  const { crew, services } = await openTestCrew();
  services.socketClient.sendEvent = () => Promise.reject(new ApiError('offensive_text', 'Refused'));
  await renderWithProviders(<CrewChatScreen params={{ crewId: crew.id }} />);
  await fireEvent.changeText(screen.getByLabelText('Message Dawn Patrol'), 'A newly listed word');
  await fireEvent.press(screen.getByLabelText('Send'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(screen.getByLabelText('Message Dawn Patrol')).toHaveDisplayValue('A newly listed word');
  expect(useChatStore.getState().outgoingMessages).toEqual([]);
});
