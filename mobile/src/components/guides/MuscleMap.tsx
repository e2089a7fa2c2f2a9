import type { ExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { Muscle } from '@rackmates/core/models/exercises';
import type { ReactElement } from 'react';
import { MUSCLE_LABELS } from '../exercises/exerciseLabels';
import { Text } from '../ui';
import { BodyMap } from './BodyMap';

const SECONDARY_INTENSITY = 0.3;

function formatMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => MUSCLE_LABELS[muscle].toLowerCase()).join(', ');
}

export function MuscleMap({
  muscles: { primary, secondary },
}: {
  muscles: ExerciseMuscles;
}): ReactElement {
  const intensities = Object.fromEntries([
    ...primary.map((muscle) => [muscle, 1] as const),
    ...secondary.map((muscle) => [muscle, SECONDARY_INTENSITY] as const),
  ]);
  const description = `Mainly ${formatMuscles(primary)}.${secondary.length > 0 ? ` Also ${formatMuscles(secondary)}.` : ''}`;
  return (
    <>
      <BodyMap intensities={intensities} label="Muscle map" />
      <Text variant="caption" color="textSecondary" align="center">
        {description}
      </Text>
    </>
  );
}
