import type { Split } from '@rackmates/core/models/splits';
import { listItems } from '@rackmates/core/rules/programmes';
import { findDay, listPositionItems, listWeekIds } from '@rackmates/core/rules/splitRotation';
import { useState, type ReactElement } from 'react';
import { startSplitDay } from '../actions/splits/startSplitDay';
import { MissingSplitScreen } from '../components/splits/MissingSplitScreen';
import { OverviewDayCard } from '../components/splits/overview/OverviewDayCard';
import { OverviewMenu } from '../components/splits/overview/OverviewMenu';
import { TrainingMaxCard } from '../components/splits/overview/TrainingMaxCard';
import { WeekChips } from '../components/splits/WeekChips';
import { AfterPaint, Button, EmptyState, Screen, ScreenHeader } from '../components/ui';
import { useNextPosition } from '../hooks/splits/useNextPosition';
import { openScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useProgressionContext } from '../stores/splits/progression';
import { useSplit } from '../stores/splits/splitsStore';
import { formatCount } from '../utils/format';
import { joinParts } from '../utils/planText';

/** Later days are below the fold. */
const INITIAL_DAY_COUNT = 3;

function SplitOverview({ split }: { split: Split }): ReactElement {
  const context = useProgressionContext();
  const next = useNextPosition(split);
  const nextDay = findDay(split, next?.dayId ?? null);
  const { weekId: nextWeekId = null, cycle = 1 } = next ?? {};
  const [chosenWeekId, setChosenWeekId] = useState<string | null>(null);
  const weekIds = listWeekIds(split);
  const weekId = weekIds.includes(chosenWeekId) ? chosenWeekId : nextWeekId;
  const hasWeeks = weekIds.length > 1;
  const hasCycles =
    hasWeeks || listItems(split).some(({ rule }) => rule?.type === 'trainingMaxCycle');
  const dayCards = split.days
    .filter(({ id }) => listPositionItems(split, { dayId: id, weekId }).length > 0)
    .map((day) => (
      <OverviewDayCard
        key={day.id}
        context={context}
        split={split}
        day={day}
        position={{ dayId: day.id, weekId, cycle }}
        isNext={day === nextDay && weekId === nextWeekId}
      />
    ));
  const dayCountText = formatCount(dayCards.length, 'day') + (hasWeeks ? ' a week' : '');
  return (
    <Screen
      header={
        <ScreenHeader
          title={split.name}
          subtitle={joinParts(dayCountText, hasCycles && `cycle ${cycle}`)}
        >
          <OverviewMenu split={split} cycle={hasCycles ? cycle : undefined} />
        </ScreenHeader>
      }
      footer={
        nextDay && (
          <Button
            label={`Start ${nextDay.name}`}
            icon="play-arrow"
            onPress={() => startSplitDay(split.id, next)}
          />
        )
      }
    >
      <WeekChips
        weeks={split.weeks}
        nextWeekId={nextWeekId}
        value={weekId}
        onChange={setChosenWeekId}
      />
      <TrainingMaxCard context={context} split={split} cycle={cycle} />
      {dayCards.slice(0, INITIAL_DAY_COUNT)}
      <AfterPaint>{dayCards.slice(INITIAL_DAY_COUNT)}</AfterPaint>
      {dayCards.length === 0 && (
        <EmptyState
          icon="event-note"
          title="Nothing planned yet"
          message="Add exercises to a day to start training with it."
        >
          <Button
            label="Edit split"
            variant="tonal"
            onPress={() => openScreen('SplitBuilder', { splitId: split.id })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function SplitOverviewScreen({ params }: ScreenProps<'SplitOverview'>): ReactElement {
  const split = useSplit(params.splitId);
  return split ? <SplitOverview split={split} /> : <MissingSplitScreen title="Your split" />;
}
