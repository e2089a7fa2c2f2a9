import { MAX_RACK_LIFTERS } from '@rackmates/core/models/rackSharing';
import type { ReactElement } from 'react';
import { startRackSharing, stopRackSharing } from '../../stores/rack/rackCommands';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { formatList } from '../../utils/format';
import { Button, Notice, Sheet, Text } from '../ui';
import { RackEquipmentFields } from './RackEquipmentFields';
import { useRack } from './useRack';

interface RackSheetProps {
  editor: WorkoutEditor;
  onClose: () => void;
}

export function RackSheet({ editor, onClose }: RackSheetProps): ReactElement {
  const { workout, members, isMember, equipment, getName } = useRack(editor);
  const isSharing = workout.rack?.isSharing === true;
  const isFull = !isMember && members.length >= MAX_RACK_LIFTERS;

  function toggleSharing(): void {
    onClose();
    if (isSharing) stopRackSharing(workout.id);
    else startRackSharing(workout.id);
  }

  return (
    <Sheet title={isSharing ? 'Your rack' : 'Share a rack'} onClose={onClose}>
      {!isSharing && (
        <Text color="textSecondary">
          Taking turns on one bar? Every phone shows who is up, their next set and which plates to
          change. You still tick your own sets.
        </Text>
      )}
      {members.length > 0 && <Text>At the rack: {formatList(members.map(getName))}</Text>}
      {isFull && (
        <Notice
          message={`This rack is full: it takes ${MAX_RACK_LIFTERS} lifters. You can log your sets as usual, and work in when someone leaves.`}
        />
      )}
      {isMember && equipment && (
        <RackEquipmentFields workoutId={workout.id} equipment={equipment} />
      )}
      {isSharing ? (
        <Button label="Stop sharing" variant="secondary" onPress={toggleSharing} />
      ) : (
        <Button label={isFull ? 'Wait for a space' : 'Start sharing'} onPress={toggleSharing} />
      )}
    </Sheet>
  );
}
