import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { Button, Card, Column, Row, Text } from '../ui';

interface NoCrewCardProps {
  title: string;
  message: string;
}

export function NoCrewCard({ title, message }: NoCrewCardProps): ReactElement {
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
      <Row wrap gap="sm">
        <Button
          label="Create a crew"
          variant="tonal"
          size="medium"
          onPress={() => openScreen('CreateCrew')}
          style={styles.button}
        />
        <Button
          label="Join a crew"
          variant="tonal"
          size="medium"
          onPress={() => openScreen('JoinCrew')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
