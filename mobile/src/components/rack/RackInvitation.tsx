import { MAX_RACK_LIFTERS } from '@rackmates/core/models/rackSharing';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { startRackSharing } from '../../stores/rack/rackCommands';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { spacing } from '../../theme';
import { joinNames } from '../../utils/userNames';
import { Button, IconButton, Notice, Row } from '../ui';
import { useRack } from './useRack';

export function RackInvitation({ editor }: { editor: WorkoutEditor }): ReactElement | null {
  const { workout, members, isMember, getName } = useRack(editor);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || isMember || members.length === 0 || members.length >= MAX_RACK_LIFTERS)
    return null;
  const verb = members.length === 1 ? 'is' : 'are';
  return (
    <Notice icon="group" message={`${joinNames(members.map(getName))} ${verb} sharing a rack`}>
      <Row style={styles.actions}>
        <Button
          label="Work in"
          variant="link"
          size="medium"
          onPress={() => startRackSharing(workout.id)}
        />
        <IconButton icon="close" label="Not at this rack" onPress={() => setIsDismissed(true)} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -spacing.md } });
