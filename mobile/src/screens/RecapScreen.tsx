import { parseRecapId } from '@rackmates/core/statistics/recap';
import { useState, type ReactElement } from 'react';
import { MonthPickerSheet } from '../components/history/MonthPickerSheet';
import { RecapPager } from '../components/recap/RecapPager';
import { formatRecapPeriod } from '../components/recap/recapPages';
import { useRecapSharing } from '../components/recap/useRecapSharing';
import { Button, EmptyState, IconButton, QueryState, Screen, ScreenHeader } from '../components/ui';
import { useHistoryQuery } from '../hooks/history/useHistoryQuery';
import { useLocalDate } from '../hooks/time/useLocalDate';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getRecap } from '../services/history/reads/recapReads';

export function RecapScreen({ params }: ScreenProps<'Recap'>): ReactElement {
  const currentMonth = useLocalDate().slice(0, 7);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recapId = selectedId ?? (parseRecapId(params.recapId) ? params.recapId : currentMonth);
  const { storyImage, sharePage } = useRecapSharing(recapId);
  const openPicker = (): void => setIsPickerOpen(true);
  const header = (
    <ScreenHeader title={`Your ${formatRecapPeriod(recapId)}`} backButton="close">
      <IconButton icon="calendar-month" label="Other recaps" onPress={openPicker} />
    </ScreenHeader>
  );
  return (
    <>
      {storyImage}
      <Screen header={header} isScrollable={false}>
        <QueryState query={useHistoryQuery(getRecap, recapId)}>
          {(recap) =>
            recap ? (
              <RecapPager key={recapId} recapId={recapId} recap={recap} onShare={sharePage} />
            ) : (
              <EmptyState
                icon="auto-awesome"
                title={`No workouts in ${formatRecapPeriod(recapId)}`}
              >
                <Button label="Choose another month" variant="secondary" onPress={openPicker} />
              </EmptyState>
            )
          }
        </QueryState>
      </Screen>
      {isPickerOpen && (
        <MonthPickerSheet
          title="Recaps"
          value={recapId}
          offersWholeYear
          onSelect={setSelectedId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
