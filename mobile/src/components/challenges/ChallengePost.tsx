import type { ChallengePostContent, Participant } from '@rackmates/core/models/challenges';
import type { Unit } from '@rackmates/core/models/primitives';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { useCurrentUserId, useUnit } from '../../stores/account/authStore';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { layoutStyles, spacing } from '../../theme';
import {
  describeDecline,
  describeResult,
  formatChallengeDates,
  formatScore,
  getChallengeTitle,
  getParticipantName,
} from '../../utils/challengeText';
import { Card, Column, Icon, Text, Touchable, type IconName } from '../ui';

const PHASE_ICONS: Record<ChallengePostContent['phase'], IconName> = {
  created: 'sports-mma',
  started: 'flag',
  result: 'emoji-events',
};

interface ChallengePostProps {
  post: ChallengePostContent;
  refId: string;
  senderId: string | null;
  onLongPress?: () => void;
}

function useHeadline(post: ChallengePostContent, senderId: string | null): string {
  const { phase, terms, rivalIds, closeReason, winnerIds } = post;
  const crews = useCrews();
  const viewerId = useCurrentUserId();
  const findUser = (userId: string | null): Participant => findPublicUser(crews, userId) ?? null;
  const getName = (userId: string | null): string => getParticipantName(findUser(userId), viewerId);
  const rivalNames = rivalIds.map(getName).join(' vs ');
  switch (phase) {
    case 'created':
      return rivalNames ? `New 1v1: ${rivalNames}` : `${getName(senderId)} set a crew challenge`;
    case 'started':
      return `${rivalNames || 'The crew challenge'} is on`;
    case 'result':
      return describeResult(
        { type: terms.type, closeReason, winners: winnerIds.map(findUser) },
        viewerId,
      );
  }
}

function describePostDetail(
  { phase, terms, closeReason, winningScore, winningPercent }: ChallengePostContent,
  unit: Unit,
): string {
  if (phase === 'created' && closeReason !== null) return describeDecline(closeReason);
  const score = winningPercent ?? winningScore;
  if (score === 0 || terms.type === 'crew_goal') return formatChallengeDates(terms, getNow());
  return `Top score ${formatScore(terms, score, unit)}`;
}

export function ChallengePost({
  post,
  refId,
  senderId,
  onLongPress,
}: ChallengePostProps): ReactElement {
  const headline = useHeadline(post, senderId);
  const detail = describePostDetail(post, useUnit());
  return (
    <Touchable
      style={styles.target}
      onPress={() => openScreen('ChallengeDetail', { challengeId: refId })}
      onLongPress={onLongPress}
    >
      <Card style={styles.post}>
        <Icon name={PHASE_ICONS[post.phase]} color="accent" />
        <Column style={layoutStyles.shrink}>
          <Text variant="captionBold">{headline}</Text>
          <Text variant="caption" color="textSecondary">
            {`${getChallengeTitle(post.terms)} · ${detail}`}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', maxWidth: '100%' },
  post: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});
