import { useState, type ReactElement } from 'react';
import { ComparisonPanel } from '../components/compare/ComparisonPanel';
import { MateSelector } from '../components/compare/MateSelector';
import { FirstDownloadState } from '../components/sync/FirstDownloadState';
import { Button, EmptyState, Screen, ScreenHeader } from '../components/ui';
import { useAccountDataStatus } from '../hooks/useAccountDataStatus';
import { useComparedMate } from '../hooks/useComparison';
import { openScreen } from '../navigation/actions';
import type { ScreenProps } from '../navigation/screens';
import { useComparisonStore } from '../stores/comparisonStore';

export default function CompareScreen({ params }: ScreenProps<'Compare'>): ReactElement {
  const [selectedId, setSelectedId] = useState(params?.userId);
  const mate = useComparedMate(selectedId);
  const hasLoaded = useAccountDataStatus() === 'loaded';
  const selectMate = (mateId: string): void => {
    setSelectedId(mateId);
    useComparisonStore.setState({ mateId });
  };
  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      {mate && (
        <>
          <MateSelector mate={mate} onSelect={selectMate} />
          <ComparisonPanel mate={mate} />
        </>
      )}
      {!mate && !hasLoaded && <FirstDownloadState subject="Your crew-mates" />}
      {!mate && hasLoaded && (
        <EmptyState
          icon="compare-arrows"
          title="Nobody to compare with yet"
          message="Join a crew or invite a friend to see your lifts side by side."
        >
          <Button label="Go to Crews" onPress={() => openScreen('Crews')} />
        </EmptyState>
      )}
    </Screen>
  );
}
