import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/actions';
import { layoutStyles } from '../../theme';
import { Button, Card, Column, Row, Text } from '../ui';

export function CrewInvitationCard(): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Train with friends
        </Text>
        <Text variant="caption" color="textSecondary">
          Share your workouts and keep each other showing up, week after week.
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
