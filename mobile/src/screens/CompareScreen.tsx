import { useState, type ReactElement } from 'react';
import { ComparisonPanel } from '../components/compare/ComparisonPanel';
import { MateSelector } from '../components/compare/MateSelector';
import { useComparedMate } from '../components/compare/useComparison';
import { CrewRequiredState } from '../components/crews/CrewRequiredState';
import { Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useComparisonStore } from '../stores/compare/comparisonStore';

export function CompareScreen({ params }: ScreenProps<'Compare'>): ReactElement {
  const [selectedId, setSelectedId] = useState(params?.userId);
  const mate = useComparedMate(selectedId);
  const selectMate = (mateId: string): void => {
    setSelectedId(mateId);
    useComparisonStore.setState({ mateId });
  };
  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      {mate ? (
        <>
          <MateSelector mate={mate} onSelect={selectMate} />
          <ComparisonPanel mate={mate} />
        </>
      ) : (
        <CrewRequiredState feature="comparison" />
      )}
    </Screen>
  );
}
