import type { Crew } from '@rackmates/core/models/crews';
import { MAX_CREW_MEMBERS } from '@rackmates/core/models/limits';
import type { ReactElement, ReactNode } from 'react';
import { copyInviteCode, shareInviteCode } from '../../actions/crews/inviteCodeActions';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import { layoutStyles } from '../../theme';
import { Button, Card, Column, Row, Text } from '../ui';
import { crewCodeStyles } from './crewFields';

interface InviteCardProps {
  crew: Crew;
  /** Shown below the code. */
  children?: ReactNode;
}

export function InviteCard({ crew, children }: InviteCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="overline" color="accent" align="center">
          Invite code
        </Text>
        <Text testID="invite-code" selectable variant="display" style={crewCodeStyles.code}>
          {crew.code}
        </Text>
        {crew.members.length >= MAX_CREW_MEMBERS && (
          <Text variant="caption" color="textSecondary" align="center">
            {USER_MESSAGE_BY_ERROR_CODE.crew_full}
          </Text>
        )}
      </Column>
      {children}
      <Row gap="sm">
        <Button
          label="Copy"
          icon="content-copy"
          variant="secondary"
          size="medium"
          style={layoutStyles.fill}
          onPress={() => copyInviteCode(crew)}
        />
        <Button
          label="Share"
          icon="share"
          size="medium"
          style={layoutStyles.fill}
          onPress={() => shareInviteCode(crew)}
        />
      </Row>
    </Card>
  );
}
