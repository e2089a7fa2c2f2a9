import type { Challenge } from '@rackmates/core/models/challenges';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import {
  canCancelChallenge,
  isActiveCrewChallenge,
  isInvitationFor,
} from '@rackmates/core/rules/challengeActions';
import { isParticipant } from '@rackmates/core/rules/challengeScores';
import type { ReactElement } from 'react';
import {
  confirmCancelChallenge,
  confirmJoinChallenge,
} from '../../actions/challenges/challengeActions';
import { useNow } from '../../hooks/time/useNow';
import { useCurrentUser } from '../../stores/account/authStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { Button, Card, Text } from '../ui';
import { ChallengeRules } from './ChallengeRules';
import { ChallengeSummary } from './ChallengeSummary';
import { InvitationButtons } from './InvitationCard';
import { Leaderboard } from './Leaderboard';

export function ChallengeDetail({ challenge }: { challenge: Challenge }): ReactElement {
  const { id, crewId, status, hasStarted } = challenge;
  const { id: viewerId, timeZone } = useCurrentUser();
  const viewer = { id: viewerId, timeZone, isCrewOwner: useCrew(crewId)?.ownerId === viewerId };
  const now = useNow(MINUTE_MS);
  return (
    <>
      <Card isHighlighted={isInvitationFor(challenge, viewerId)}>
        <ChallengeSummary challenge={challenge} titleVariant="title" />
        {isInvitationFor(challenge, viewerId) && <InvitationButtons challengeId={id} />}
      </Card>
      {isActiveCrewChallenge(challenge) && !isParticipant(challenge, viewerId) && (
        <Card>
          <Text color="textSecondary">
            This goal started before you joined the crew, so it&apos;s up to you. Your workouts
            since its first day would count.
          </Text>
          <Button label="Take part" size="medium" onPress={() => confirmJoinChallenge(id)} />
        </Card>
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
      {canCancelChallenge(challenge, viewer, now) && (
        <Button
          label="Cancel challenge"
          variant="destructive"
          onPress={() => confirmCancelChallenge(id)}
        />
      )}
    </>
  );
}
