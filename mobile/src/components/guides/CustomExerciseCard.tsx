import type { CustomExercise } from '@rackmates/core/models/exercises';
import { useState, type ReactElement } from 'react';
import { CustomExerciseSheet } from '../exercises/CustomExerciseSheet';
import { Button, Text } from '../ui';
import { GuideSection } from './GuideSection';

export function CustomExerciseCard({ exercise }: { exercise: CustomExercise }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <GuideSection title="How to do it">
      <Text color={exercise.note ? 'text' : 'textSecondary'}>
        {exercise.note || 'This is your own exercise. Add the muscles it works and how you do it.'}
      </Text>
      <Button
        label="Edit exercise"
        variant="tonal"
        size="medium"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CustomExerciseSheet exercise={exercise} onClose={() => setIsEditing(false)} />}
    </GuideSection>
  );
}
