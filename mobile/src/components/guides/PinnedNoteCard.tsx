import { useState, type ReactElement } from 'react';
import { useExercisePreference } from '../../stores/exercises/exercisesStore';
import { sizes } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';
import { PinnedNoteSheet } from './PinnedNoteSheet';

export function PinnedNoteCard({ exerciseId }: { exerciseId: string }): ReactElement {
  const { pinnedNote } = useExercisePreference(exerciseId);
  const [isEditing, setIsEditing] = useState(false);
  const text = pinnedNote || 'Pin a seat height or a grip to see it in every workout.';
  return (
    <>
      <Card aria-label={`Your note, ${text}`} onPress={() => setIsEditing(true)}>
        <Row justify="space-between">
          <Text variant="overline" color="accent">
            Your note
          </Text>
          <Icon name="edit" size={sizes.iconSmall} color="textSecondary" />
        </Row>
        <Text color={pinnedNote ? 'text' : 'textSecondary'}>{text}</Text>
      </Card>
      {isEditing && <PinnedNoteSheet exerciseId={exerciseId} onClose={() => setIsEditing(false)} />}
    </>
  );
}
