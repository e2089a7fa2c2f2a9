import type { Challenge } from '@rackmates/core/models/challenges';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getInvitationExpiry } from '@rackmates/core/rules/challengeLifecycle';
import type { ReactElement } from 'react';
import {
  acceptChallenge,
  confirmDeclineChallenge,
} from '../../actions/challenges/challengeActions';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useNow } from '../../hooks/time/useNow';
import { openScreen } from '../../navigation/routes/navigation';
import { layoutStyles } from '../../theme';
import {
  formatChallengeDuration,
  formatTimeLeft,
  getChallengeTitle,
} from '../../utils/challengeText';
import { formatShortDate } from '../../utils/format';
import { DELETED_USER_NAME } from '../../utils/userNames';
import { Button, Card, Column, Row, Text, Touchable } from '../ui';
import type { ButtonProps } from '../ui/Button';
import { Avatar } from '../users/Avatar';

interface InvitationButtonsProps extends Pick<ButtonProps, 'size'> {
  challengeId: string;
  onAccepted?: () => void;
}

export function InvitationButtons({
  challengeId,
  size,
  onAccepted,
}: InvitationButtonsProps): ReactElement {
  return (
    <Row gap="sm">
      <Button
        label="Decline"
        variant="secondary"
        size={size}
        style={layoutStyles.fill}
        onPress={() => confirmDeclineChallenge(challengeId)}
      />
      <Button
        label="Accept"
        size={size}
        style={layoutStyles.fill}
        onPress={() => acceptChallenge(challengeId).then(onAccepted)}
      />
    </Row>
  );
}

interface InvitationCardProps {
  challenge: Challenge;
  /** For a screen that does not show the challenge once it is active. */
  opensOnAccept?: boolean;
}

export function InvitationCard({ challenge, opensOnAccept }: InvitationCardProps): ReactElement {
  const { id, creator, startDate } = challenge;
  const now = useNow(MINUTE_MS);
  const startText = startDate > useLocalDate() ? ` from ${formatShortDate(startDate, now)}` : '';
  const timeLeft = formatTimeLeft(getInvitationExpiry(challenge) - now);
  const openChallenge = (): void => openScreen('ChallengeDetail', { challengeId: id });
  return (
    <Card isHighlighted>
      <Touchable onPress={openChallenge}>
        <Column gap="sm">
          <Text variant="overline" color="accent">{`1v1 · Answer within ${timeLeft}`}</Text>
          <Row gap="md">
            <Avatar user={creator} />
            <Column fill>
              <Text variant="heading">{`${creator?.displayName ?? DELETED_USER_NAME} challenged you`}</Text>
              <Text
                variant="caption"
                color="textSecondary"
              >{`${getChallengeTitle(challenge)} · ${formatChallengeDuration(challenge)}${startText}`}</Text>
            </Column>
          </Row>
        </Column>
      </Touchable>
      <InvitationButtons
        challengeId={id}
        size="medium"
        onAccepted={opensOnAccept ? openChallenge : undefined}
      />
    </Card>
  );
}
