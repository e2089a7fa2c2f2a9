import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import type { OutgoingMessage } from '../../services/chat/chatState';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { findLinks } from '../../utils/links';
import type { SheetAction } from '../ui';

const MAX_LINK_ACTIONS = 3;

export function listTextActions(body: string): SheetAction[] {
  if (body === '') return [];
  const urls = [...new Set(findLinks(body).map(({ url }) => url))];
  return [
    ...urls.slice(0, MAX_LINK_ACTIONS).map((url): SheetAction => ({
      icon: 'open-in-new',
      title: 'Open link',
      subtitle: url,
      onPress: () => Linking.openURL(url),
    })),
    {
      icon: 'content-copy',
      title: 'Copy text',
      onPress: () => setStringAsync(body).then(() => showToast({ message: 'Copied' })),
    },
  ];
}

export function listOutgoingActions({ id, errorCode }: OutgoingMessage): SheetAction[] {
  const { retryMessage, discardMessage } = getSession().chatClient;
  const deletion = {
    icon: 'delete',
    isDestructive: true,
    onPress: () => discardMessage(id),
  } as const;
  if (!errorCode) return [{ ...deletion, title: 'Delete message' }];
  return [
    { icon: 'refresh', title: 'Retry', onPress: () => retryMessage(id) },
    { ...deletion, title: 'Discard' },
  ];
}

export async function confirmDeleteMessage(messageId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this message?',
    message: 'It will be deleted for everyone in this chat.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await getSession().chatClient.deleteMessage(messageId);
}
