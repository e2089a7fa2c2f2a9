import { MAX_GYMS_PER_USER } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { GymList } from '../components/gyms/GymList';
import { GymNameSheet } from '../components/gyms/GymNameSheet';
import { Button, EmptyState, Notice, Screen, ScreenHeader, Text } from '../components/ui';
import { usePersonalEntities } from '../stores/sync/personalEntitiesStore';

export function GymsScreen(): ReactElement {
  const gyms = usePersonalEntities('gym');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title="Gyms" />}
      footer={
        gyms.length < MAX_GYMS_PER_USER ? (
          <Button label="Add a gym" onPress={() => setIsAdding(true)} />
        ) : (
          <Notice
            message={`You can keep up to ${MAX_GYMS_PER_USER} gyms. Delete one to add another.`}
          />
        )
      }
    >
      {gyms.length === 0 ? (
        <EmptyState
          icon="fitness-center"
          title="Short of a plate or two?"
          message="Add your gym's bars, plates and dumbbells, and you'll only be offered weights that you can load."
        />
      ) : (
        <>
          <GymList gyms={gyms} />
          <Text variant="caption" color="textSecondary">
            Plates, warm-ups, suggestions and planned weights fit the gym that you choose.
          </Text>
        </>
      )}
      {isAdding && <GymNameSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
