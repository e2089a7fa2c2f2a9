import type { Mention } from '@rackmates/core/models/messages';
import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { isDragActive } from '../../stores/overlays/tapStore';
import { showToast } from '../../stores/overlays/toastStore';
import { findLinks } from '../../utils/links';
import { Text } from '../ui';

interface MessageBodyProps {
  body: string;
  mentions?: readonly Mention[];
  isOwn: boolean;
  onLongPress: () => void;
}

/** Shows the user's current name, or else the one that was typed. */
function MentionText({
  userId,
  text,
  isOwn,
}: {
  userId: string;
  text: string;
  isOwn: boolean;
}): ReactElement {
  const user = usePublicUser(userId);
  return (
    <Text variant="bodyBold" color={isOwn ? 'ink' : 'accent'}>
      {user ? `@${user.displayName}` : text}
    </Text>
  );
}

function openLink(url: string): void {
  if (isDragActive()) return;
  Linking.openURL(url).catch(() => showToast({ message: "Couldn't open this link." }));
}

/** A message's text with its mentions and links. Screen readers reach the links through its actions. */
export function MessageBody({
  body,
  mentions = [],
  isOwn,
  onLongPress,
}: MessageBodyProps): ReactElement {
  const ranges = [...mentions, ...findLinks(body)].sort(
    (left, right) => left.offset - right.offset,
  );
  const parts: ReactNode[] = [];
  let endOffset = 0;
  for (const range of ranges) {
    const { offset, length } = range;
    // A name can contain a link.
    if (offset < endOffset) continue;
    const text = body.slice(offset, offset + length);
    parts.push(
      body.slice(endOffset, offset),
      'userId' in range ? (
        <MentionText key={offset} userId={range.userId} text={text} isOwn={isOwn} />
      ) : (
        <Text
          key={offset}
          color={isOwn ? 'ink' : 'text'}
          style={styles.link}
          onPress={() => openLink(range.url)}
          onLongPress={onLongPress}
        >
          {text}
        </Text>
      ),
    );
    endOffset = offset + length;
  }
  return (
    <Text color={isOwn ? 'ink' : 'text'}>
      {parts}
      {body.slice(endOffset)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
