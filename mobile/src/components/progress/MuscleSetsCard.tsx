import type { MuscleSets } from '@rackmates/core/statistics/muscleSets';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { Card, Column, Text } from '../ui';
import { describeMuscleSets, getMaxSetCount, MuscleBar, MuscleBarHeader } from './MuscleBars';

const MAX_LISTED_MUSCLES = 5;

export function MuscleSetsCard({ muscles }: { muscles: readonly MuscleSets[] }): ReactElement {
  const listedMuscles = muscles.slice(0, MAX_LISTED_MUSCLES);
  return (
    <Card
      accessibilityHint={listedMuscles.map(describeMuscleSets).join('. ')}
      onPress={() => openScreen('Muscles')}
    >
      <Column gap="sm">
        <MuscleBarHeader title="Sets this week" muscles={listedMuscles} />
        {listedMuscles.map((sets) => (
          <MuscleBar key={sets.muscle} {...sets} maxSetCount={getMaxSetCount(listedMuscles)} />
        ))}
        <Text variant="captionBold" color="textSecondary">
          {muscles.length > 0 ? 'Every muscle and the body map ›' : 'None yet. See earlier weeks ›'}
        </Text>
      </Column>
    </Card>
  );
}
