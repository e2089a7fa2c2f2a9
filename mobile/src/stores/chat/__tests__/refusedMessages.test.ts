import { renderHook } from '@testing-library/react-native';
import { buildMessage } from '../../../../../test/factories/messages';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { useChatStore } from '../chatStore';
import { editFailedMessage, setDraftText, startEdit, useMessageDraft } from '../messageDraftsStore';

async function readDraft(threadId: string) {
  return (await renderHook(() => useMessageDraft(threadId))).result.current;
}

test('a refused message returns to the composer without ending the mentions typed since', async () => {
  const { crew, maya } = await openTestCrew();
  const mention = { userId: maya.id, offset: 0, length: 5 };
  setDraftText(crew.id, { body: '@Maya six?', mentions: [mention] });
  editFailedMessage({
    ...buildMessage({ threadId: crew.id, body: 'Refused' }),
    errorCode: 'offensive_text',
  });
  expect(await readDraft(crew.id)).toMatchObject({
    body: 'Refused\n@Maya six?',
    mentions: [{ ...mention, offset: 8 }],
  });
});

test('editing a message again starts from the text of its refused edit', async () => {
  const { crew } = await openTestCrew();
  const message = buildMessage({ threadId: crew.id, body: 'Six?' });
  const edit = { entity: { body: 'Refused' }, sync: { status: 'failed' } };
  useChatStore.setState({ queuedEdits: { [message.id]: edit } });
  startEdit(message);
  expect((await readDraft(crew.id)).body).toBe('Refused');
});
