import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/actions';
import { layoutStyles } from '../../theme';
import { Button, Card, Column, Row, Text } from '../ui';

interface CrewInvitationCardProps {
  title: string;
  message: string;
}

export function CrewInvitationCard({ title, message }: CrewInvitationCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          label="Create a crew"
          variant="tonal"
          size="medium"
          onPress={() => openScreen('CreateCrew')}
          style={layoutStyles.fill}
        />
        <Button
          label="Join a crew"
          variant="tonal"
          size="medium"
          onPress={() => openScreen('JoinCrew')}
          style={layoutStyles.fill}
        />
      </Row>
    </Card>
  );
}
