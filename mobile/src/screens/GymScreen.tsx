import { useState, type ReactElement } from 'react';
import { confirmDeleteGym } from '../actions/gyms/gymActions';
import { GymNameSheet } from '../components/gyms/GymNameSheet';
import { OtherEquipmentCard } from '../components/gyms/OtherEquipmentCard';
import { PlatesCard } from '../components/gyms/PlatesCard';
import { BarsCard, DumbbellsCard } from '../components/gyms/WeightListCards';
import {
  EmptyState,
  IconButton,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
} from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { usePersonalEntities } from '../stores/sync/personalEntitiesStore';

export function GymScreen({ params }: ScreenProps<'Gym'>): ReactElement {
  const gym = usePersonalEntities('gym').find(({ id }) => id === params.gymId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!gym) {
    return (
      <Screen header={<ScreenHeader title="Gym" />}>
        <EmptyState
          icon="fitness-center"
          title="This gym isn't here"
          message="It may have been deleted. Go back to choose another."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={gym.name} subtitle="Changes are saved as you go">
          <IconButton icon="edit" label="Rename gym" onPress={() => setIsRenaming(true)} />
        </ScreenHeader>
      }
    >
      <BarsCard gym={gym} />
      <PlatesCard gym={gym} />
      <DumbbellsCard gym={gym} />
      <OtherEquipmentCard gym={gym} />
      <ListSection>
        <ListRow
          icon="delete-outline"
          title="Delete gym"
          isDestructive
          trailing={null}
          onPress={() => confirmDeleteGym(gym)}
        />
      </ListSection>
      {isRenaming && <GymNameSheet gym={gym} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
