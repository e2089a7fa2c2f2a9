import type { Challenge } from '@rackmates/core/models/challenges';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getInvitationExpiry } from '@rackmates/core/rules/challengeLifecycle';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { openScreen } from '../../navigation/actions';
import { acceptChallenge, confirmDeclineChallenge } from '../../stores/challengeActions';
import { layoutStyles } from '../../theme';
import {
  DELETED_USER_NAME,
  formatChallengeDuration,
  formatTimeLeft,
  getChallengeTitle,
} from '../../utils/challengeText';
import { formatShortDate } from '../../utils/format';
import { Avatar, Button, Card, Column, Row, Text, Touchable } from '../ui';
import type { ButtonProps } from '../ui/Button';

interface InvitationButtonsProps extends Pick<ButtonProps, 'size'> {
  challengeId: string;
}

export function InvitationButtons({ challengeId, size }: InvitationButtonsProps): ReactElement {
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
        onPress={() => acceptChallenge(challengeId)}
      />
    </Row>
  );
}

export function InvitationCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { id, creator, startsAt, startDate } = challenge;
  const now = useNow(MINUTE_MS);
  const startText =
    startsAt > challenge.createdAt ? ` from ${formatShortDate(startDate, now)}` : '';
  const timeLeft = formatTimeLeft(getInvitationExpiry(challenge) - now);
  return (
    <Card isHighlighted>
      <Touchable onPress={() => openScreen('ChallengeDetail', { challengeId: id })}>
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
      <InvitationButtons challengeId={id} size="medium" />
    </Card>
  );
}
