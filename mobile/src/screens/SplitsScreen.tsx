import type { ReactElement } from 'react';
import { checkSplitLimit } from '../actions/splits/splitActions';
import { ImportPlanRow } from '../components/splits/ImportPlanRow';
import { SplitCard } from '../components/splits/SplitCard';
import { AccountEmptyState } from '../components/sync/AccountEmptyState';
import { Button, ListRow, ListSection, Screen, ScreenHeader } from '../components/ui';
import { openScreen } from '../navigation/routes/navigation';
import { useSplits } from '../stores/splits/splitsStore';

function openNewSplit(): void {
  if (checkSplitLimit()) openScreen('SplitBuilder');
}

function NoSplitsState(): ReactElement {
  return (
    <AccountEmptyState
      subject="Your splits"
      icon="event-note"
      title="No splits yet"
      message="A split is your training days in order, each with its exercises."
    >
      <Button label="Create your split" variant="tonal" onPress={openNewSplit} />
    </AccountEmptyState>
  );
}

export function SplitsScreen(): ReactElement {
  const splits = useSplits();
  return (
    <Screen
      header={
        <ScreenHeader title="Your splits">
          <Button label="New split" size="pill" onPress={openNewSplit} />
        </ScreenHeader>
      }
    >
      {splits.length === 0 && <NoSplitsState />}
      {splits.map((split, index) => (
        <SplitCard key={split.id} split={split} isActive={index === 0} />
      ))}
      <ListSection>
        <ImportPlanRow />
        <ListRow
          title="Exercises"
          subtitle="Browse them all or add your own"
          icon="fitness-center"
          onPress={() => openScreen('ExercisePicker')}
        />
      </ListSection>
    </Screen>
  );
}
