import type { Equipment } from '@rackmates/core/catalog/equipment';
import type { CatalogExercise } from '@rackmates/core/catalog/exercises';
import { listEquipmentAlternatives } from '@rackmates/core/guides/alternatives';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentGym } from '../../stores/gyms/gymsStore';
import { Button } from '../ui';
import { GuideSection } from './GuideSection';

const MAX_ALTERNATIVE_COUNT = 3;
const TITLES: Partial<Record<Equipment, string>> = {
  barbell: 'No barbell free?',
  ezBar: 'No EZ bar free?',
  trapBar: 'No trap bar free?',
  dumbbell: 'No dumbbells free?',
  kettlebell: 'No kettlebell free?',
  cable: 'No cable free?',
  machine: 'Machine taken?',
  smithMachine: 'Machine taken?',
};

export function AlternativesCard({ exercise }: { exercise: CatalogExercise }): ReactElement | null {
  const alternatives = listEquipmentAlternatives(exercise, useCurrentGym());
  if (alternatives.length === 0) return null;
  return (
    <GuideSection title={TITLES[exercise.equipment] ?? 'Alternatives'}>
      {alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map(({ id, name }) => (
        <Button
          key={id}
          label={name}
          variant="secondary"
          size="medium"
          onPress={() => openScreen('ExerciseDetail', { exerciseId: id, section: 'guide' })}
        />
      ))}
    </GuideSection>
  );
}
