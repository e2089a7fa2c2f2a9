import { useState, type ReactElement } from 'react';
import { ComparisonPanel } from '../components/compare/ComparisonPanel';
import { MateSelector } from '../components/compare/MateSelector';
import { Button, EmptyState, LoadingState, Screen, ScreenHeader } from '../components/ui';
import { useComparedMate } from '../hooks/useComparison';
import { openScreen } from '../navigation/actions';
import type { ScreenProps } from '../navigation/screens';
import { useBootstrapStore } from '../stores/bootstrapStore';
import { useComparisonStore } from '../stores/comparisonStore';
import { useIsOffline } from '../stores/connectionStore';

export default function CompareScreen({ params }: ScreenProps<'Compare'>): ReactElement {
  const [selectedId, setSelectedId] = useState(params?.userId);
  const mate = useComparedMate(selectedId);
  const isOffline = useIsOffline();
  const isLoading = useBootstrapStore(({ hasLoaded }) => !hasLoaded) && !isOffline;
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
      {!mate && isLoading && <LoadingState />}
      {!mate && !isLoading && (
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
