import type { Challenge } from '@rackmates/core/models/challenges';
import { canCancelChallenge, isInvitationFor } from '@rackmates/core/rules/challengeActions';
import { isParticipant } from '@rackmates/core/rules/challengeScores';
import type { ReactElement } from 'react';
import { confirmCancelChallenge } from '../../actions/challenges/challengeActions';
import { useCurrentUserId } from '../../stores/account/authStore';
import { Button, Card, Notice, Text } from '../ui';
import { ChallengeRules } from './ChallengeRules';
import { ChallengeSummary } from './ChallengeSummary';
import { InvitationButtons } from './InvitationCard';
import { Leaderboard } from './Leaderboard';

export function ChallengeDetail({ challenge }: { challenge: Challenge }): ReactElement {
  const viewerId = useCurrentUserId();
  const { id, scope, status, hasStarted } = challenge;
  return (
    <>
      <Card isHighlighted={isInvitationFor(challenge, viewerId)}>
        <ChallengeSummary challenge={challenge} titleVariant="title" />
        {isInvitationFor(challenge, viewerId) && <InvitationButtons challengeId={id} />}
      </Card>
      {scope === 'crew' && status === 'active' && !isParticipant(challenge, viewerId) && (
        <Notice message="This one started before you joined the crew. You're in the next." />
      )}
      {status !== 'declined' && (
        <Card>
          <Text role="heading" variant="overline" color="textSecondary">
            {hasStarted ? 'Leaderboard' : 'Line-up'}
          </Text>
          <Leaderboard challenge={challenge} />
        </Card>
      )}
      <ChallengeRules challenge={challenge} />
      {canCancelChallenge(challenge, viewerId) && (
        <Button
          label="Cancel challenge"
          variant="destructive"
          onPress={() => confirmCancelChallenge(id)}
        />
      )}
    </>
  );
}
