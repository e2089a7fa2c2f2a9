import { createStarterDays, STARTER_SPLITS } from '@rackmates/core/catalog/starterSplits';
import { useState, type ReactElement } from 'react';
import type { SplitContent } from '../../actions/splits/splitActions';
import { getServices } from '../../services/appServices';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { Button, Column, ListRow, ListSection, Sheet, Text } from '../ui';

export function StarterSplitList({
  onSelect,
}: {
  onSelect: (content: SplitContent) => void;
}): ReactElement {
  const [preview, setPreview] = useState<SplitContent | null>(null);
  return (
    <ListSection title="Or use a starter split">
      {STARTER_SPLITS.map((starter) => (
        <ListRow
          key={starter.name}
          title={starter.name}
          subtitle={starter.description}
          onPress={() =>
            setPreview({
              name: starter.name,
              days: createStarterDays(starter, getExercise, getServices().generateId),
            })
          }
        />
      ))}
      {preview && (
        <Sheet title={preview.name} onClose={() => setPreview(null)}>
          <Column>
            {preview.days.map(({ id, name, items }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={items.map(({ exerciseId }) => getExercise(exerciseId).name).join(', ')}
              />
            ))}
          </Column>
          <Button label="Start with this split" onPress={() => onSelect(preview)} />
          <Text variant="caption" color="textSecondary" align="center">
            You can change any of it afterwards.
          </Text>
        </Sheet>
      )}
    </ListSection>
  );
}
