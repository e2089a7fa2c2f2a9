import type { Challenge } from '@rackmates/core/models/challenges';
import { isInvitationFor } from '@rackmates/core/rules/challengeActions';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { spacing } from '../../theme';
import { Card, List, NO_SCROLL_ANCHORING } from '../ui';
import { ChallengeSummary } from './ChallengeSummary';
import { InvitationCard } from './InvitationCard';
import { Leaderboard } from './Leaderboard';

interface ChallengeListProps extends Pick<
  FlashListProps<Challenge>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  challenges: Challenge[];
}

function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  return (
    <Card onPress={() => openScreen('ChallengeDetail', { challengeId: challenge.id })}>
      <ChallengeSummary challenge={challenge} titleVariant="heading" />
      {challenge.hasStarted &&
        challenge.status !== 'declined' &&
        challenge.type !== 'crew_goal' && <Leaderboard challenge={challenge} isSummary />}
    </Card>
  );
}

/** Invitations to the viewer come first; the rest keep their order. */
export function ChallengeList({ challenges, ...listProps }: ChallengeListProps): ReactElement {
  const viewerId = useCurrentUserId();
  const isInvitation = (challenge: Challenge): boolean => isInvitationFor(challenge, viewerId);
  return (
    <List
      {...listProps}
      data={[...challenges].sort(
        (left, right) => Number(isInvitation(right)) - Number(isInvitation(left)),
      )}
      keyExtractor={({ id }) => id}
      getItemType={(challenge) => (isInvitation(challenge) ? 'invitation' : challenge.type)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isInvitation(item) ? (
            <InvitationCard challenge={item} />
          ) : (
            <ChallengeCard challenge={item} />
          )}
        </View>
      )}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
