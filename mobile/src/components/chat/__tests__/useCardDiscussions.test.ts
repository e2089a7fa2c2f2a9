import { renderHook, waitFor } from '@testing-library/react-native';
import { buildMessage } from '../../../../../test/factories/messages';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { getSession } from '../../../stores/account/accountSession';
import { useCardDiscussions } from '../useCardDiscussions';

test("a card's replies are shown but not stored, so none outlives its deletion", async () => {
  const { services, crew } = await openTestCrew();
  const message = buildMessage({ threadId: crew.id, refId: 'card', post: { kind: 'card' } });
  const replies = [buildMessage({ threadId: crew.id, sequence: 2, replyToId: message.id })];
  services.apiClient.callRoute = async () => ({ discussions: [{ message, replies }] });

  const { result } = await renderHook(() => useCardDiscussions('card', true));
  await waitFor(() => expect(result.current).toEqual([{ message, replies }]));
  expect(getSession().storage.listKeys('query:')).toEqual([]);
});
