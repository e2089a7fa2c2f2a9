import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import type { SheetAction } from '../../components/ui';
import type { OutgoingMessage } from '../../services/chat/chatState';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { findLinks } from '../../utils/links';

const MAX_LINK_ACTIONS = 3;

export function listTextActions(body: string): SheetAction[] {
  return [
    ...findLinks(body)
      .slice(0, MAX_LINK_ACTIONS)
      .map((url): SheetAction => ({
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

/** A queued message may already have reached the server, so only a refused one can be discarded. */
export function listFailureActions({ id, errorCode }: OutgoingMessage): SheetAction[] {
  if (!errorCode) return [];
  const { retryMessage, discardMessage } = getSession().chatClient;
  return [
    { icon: 'refresh', title: 'Retry', onPress: () => retryMessage(id) },
    { icon: 'delete', title: 'Discard', isDestructive: true, onPress: () => discardMessage(id) },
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
