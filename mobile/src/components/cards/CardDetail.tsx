import type { Card } from '@rackmates/core/models/cards';
import type { Discussion } from '@rackmates/core/models/messages';
import { createCardTemplate, isCardAvailable } from '@rackmates/core/rules/cardStats';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { startWorkout } from '../../actions/workout/workoutLifecycle';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { spacing } from '../../theme';
import { CardDiscussion } from '../chat/CardDiscussion';
import { Composer } from '../chat/Composer';
import { useCardDiscussions } from '../chat/useCardDiscussions';
import {
  Button,
  Column,
  IconButton,
  List,
  NO_SCROLL_ANCHORING,
  Notice,
  Screen,
  ScreenHeader,
  Text,
} from '../ui';
import { CardBlockView } from './CardBlockView';
import { CardCanvas } from './CardCanvas';
import { CardMenu } from './CardMenu';
import { CardSyncNotice } from './CardSyncNotice';
import { useLifterNames } from './useCardPartners';
import { useCardWidth } from './useCardWidth';
import { useStorySharing } from './useStorySharing';

function CardOverview({
  card,
  discussions,
}: {
  card: Card;
  discussions: Discussion[];
}): ReactElement {
  const cardWidth = useCardWidth(0);
  const lifterNames = useLifterNames(card);
  const { caption } = card.decoration;
  return (
    <Column gap="md">
      <CardSyncNotice cardId={card.id} />
      {card.status === 'deleted' && (
        <Notice icon="lock" message="You deleted this card, so only you can see the workout." />
      )}
      {card.status === 'imported' && (
        <Notice icon="lock" message="You imported this workout, so only you can see it." />
      )}
      <CardCanvas card={card} authorName={lifterNames} width={cardWidth} />
      {caption !== '' && <Text>{caption}</Text>}
      {card.note !== '' && (
        <Column gap="xs">
          <Text variant="overline" color="textSecondary">
            Your private note
          </Text>
          <Text>{card.note}</Text>
        </Column>
      )}
      {discussions.map((discussion) => (
        <CardDiscussion key={discussion.message.id} {...discussion} />
      ))}
    </Column>
  );
}

export function CardDetail({ card }: { card: Card }): ReactElement {
  const isAuthor = useCurrentUserId() === card.author.id;
  const { storyImage, shareStory } = useStorySharing();
  const discussions = useCardDiscussions(card.id, card.status === 'posted');
  const repliedMessage = useChatStore(
    ({ draftAttachments }) =>
      discussions.find(({ message }) => draftAttachments[message.id]?.entity.replyToId)?.message,
  );
  const repliedCrew = useCrew(repliedMessage?.threadId);
  return (
    <>
      {storyImage}
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader title={isCardAvailable(card) ? 'Workout card' : 'Workout'}>
            {isAuthor && (
              <IconButton
                icon="ios-share"
                label="Share to story"
                onPress={() => shareStory(card)}
              />
            )}
            <CardMenu card={card} />
          </ScreenHeader>
        }
        footer={
          repliedMessage && repliedCrew ? (
            <Composer
              threadId={repliedCrew.id}
              draftId={repliedMessage.id}
              recipientName={repliedCrew.name}
            />
          ) : (
            <Button
              label="Do this workout"
              icon="play-arrow"
              onPress={() => startWorkout(createCardTemplate(card))}
            />
          )
        }
      >
        <List
          tabIndex={0}
          data={card.blocks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CardBlockView block={item} />}
          ListHeaderComponent={<CardOverview card={card} discussions={discussions} />}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={styles.content}
        />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
