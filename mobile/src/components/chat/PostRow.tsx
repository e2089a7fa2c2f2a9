import type { Message, Post } from '@rackmates/core/models/messages';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { spacing } from '../../theme';
import { CardPost } from '../cards/CardPost';
import { ChallengePost } from '../challenges/ChallengePost';
import { ProgrammePost } from '../crew-programmes/ProgrammePost';
import { RankPost } from '../records/RankPost';
import { RecordPost } from '../records/RecordPost';
import { Row } from '../ui';
import { Avatar } from '../users/Avatar';
import { StreakPost } from '../weeks/StreakPost';
import { CardAchievements } from './CardAchievements';
import { ReactionChips } from './ReactionChips';

interface PostRowProps {
  message: Message;
  post: Post;
  attachments?: readonly Message[];
  onOpenActions: (messageId: string) => void;
}

function PostContent({ message, post, attachments, onOpenActions }: PostRowProps): ReactElement {
  const { id, refId, senderId, createdAt } = message;
  const sender = usePublicUser(senderId);
  const props = { refId: refId ?? '', senderId, createdAt, onLongPress: () => onOpenActions(id) };
  switch (post.kind) {
    case 'card':
      return (
        <Row gap="sm" align="flex-end" style={styles.post}>
          <Avatar user={sender ?? null} />
          <CardPost {...props} post={post}>
            {attachments && (
              <CardAchievements
                cardMessageId={id}
                messages={attachments}
                renderMessage={(attachment) =>
                  attachment.post && (
                    <PostRow
                      key={attachment.id}
                      message={attachment}
                      post={attachment.post}
                      onOpenActions={onOpenActions}
                    />
                  )
                }
              />
            )}
          </CardPost>
        </Row>
      );
    case 'pr':
      return <RecordPost {...props} post={post} />;
    case 'rank':
      return <RankPost {...props} post={post} />;
    case 'streak':
      return <StreakPost {...props} post={post} />;
    case 'programme':
      return <ProgrammePost {...props} />;
    case 'challenge':
      return <ChallengePost {...props} post={post} />;
  }
}

/** `attachments` is rebuilt with the rows, but its messages keep their identity. */
function arePropsEqual(
  { attachments: previousAttachments, ...previous }: PostRowProps,
  { attachments, ...next }: PostRowProps,
): boolean {
  return shallow(previous, next) && shallow(previousAttachments, attachments);
}

export const PostRow = memo(function PostRow(props: PostRowProps): ReactElement {
  const { message, post } = props;
  const isCard = post.kind === 'card';
  const content = <PostContent {...props} />;
  return (
    <>
      {isCard ? content : <View style={styles.post}>{content}</View>}
      <ReactionChips message={message} alignment={isCard ? 'start' : 'center'} />
    </>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  post: { paddingTop: spacing.xs, paddingBottom: spacing.xs / 2 },
});
