import type { ChallengePostContent } from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { getNow } from '../../services/appServices';
import { useCurrentUserId, useUnit } from '../../stores/authStore';
import { findPublicUser, useCrews } from '../../stores/crewsStore';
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

function getHeadline(
  { phase, terms, rivalIds, closeReason, winnerIds }: ChallengePostContent,
  senderId: string | null,
  getName: (userId: string | null) => string,
): string {
  const rivalNames = rivalIds.map(getName).join(' vs ');
  switch (phase) {
    case 'created':
      return rivalNames ? `New 1v1: ${rivalNames}` : `${getName(senderId)} set a crew challenge`;
    case 'started':
      return `${rivalNames || 'The crew challenge'} is on`;
    case 'result':
      return describeResult({ type: terms.type, closeReason, winnerNames: winnerIds.map(getName) });
  }
}

export function ChallengePost({
  post,
  refId,
  senderId,
  onLongPress,
}: ChallengePostProps): ReactElement {
  const { phase, terms, closeReason, winningScore } = post;
  const crews = useCrews();
  const viewerId = useCurrentUserId();
  const unit = useUnit();
  const getName = (userId: string | null): string =>
    getParticipantName(findPublicUser(crews, userId) ?? null, viewerId);
  const isDeclined = phase === 'created' && closeReason !== null;
  const detail =
    winningScore > 0 && terms.type !== 'crew_goal'
      ? formatScore(terms.type, winningScore, unit)
      : formatChallengeDates(terms, getNow());
  return (
    <Touchable
      style={styles.target}
      onPress={() => openScreen('ChallengeDetail', { challengeId: refId })}
      onLongPress={onLongPress}
    >
      <Card style={styles.post}>
        <Icon name={PHASE_ICONS[phase]} color={isDeclined ? 'textSecondary' : 'accent'} />
        <Column style={layoutStyles.shrink}>
          <Text variant="captionBold">{getHeadline(post, senderId, getName)}</Text>
          <Text variant="caption" color="textSecondary">
            {`${getChallengeTitle(terms)} · ${isDeclined ? describeDecline(closeReason) : detail}`}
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
