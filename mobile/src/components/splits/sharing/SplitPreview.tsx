import type { Exercise } from '@rackmates/core/models/exercises';
import type { SplitItem } from '@rackmates/core/models/splits';
import type { SplitSnapshot } from '@rackmates/core/models/splitSnapshots';
import { listItemTargets } from '@rackmates/core/rules/progression/itemTargets';
import { listPositionItems, listWeekIds } from '@rackmates/core/rules/splitRotation';
import { createSnapshotLookup } from '@rackmates/core/rules/splitSnapshots';
import { useMemo, useState, type ReactElement } from 'react';
import { useUnit } from '../../../stores/account/authStore';
import { formatTargetList, joinParts } from '../../../utils/planText';
import { AfterPaint, Card, Text } from '../../ui';
import { ItemSummaryRow } from '../overview/ItemSummaryRow';
import { WeekChips } from '../WeekChips';

/** Later days are below the fold. */
const INITIAL_DAY_COUNT = 3;

interface PreviewItemProps {
  item: SplitItem;
  exercise: Exercise;
  weekId: string | null;
}

function PreviewItem({ item, exercise, weekId }: PreviewItemProps): ReactElement {
  const unit = useUnit();
  const { working } = listItemTargets(item, exercise.trackingType, weekId);
  return (
    <ItemSummaryRow
      exercise={exercise}
      setsText={joinParts(
        formatTargetList(working, exercise.trackingType, unit),
        item.supersetGroup !== null && 'superset',
      )}
      targets={working}
      rule={item.rule}
      note={item.note}
      unit={unit}
    />
  );
}

/** A snapshot's weeks and days, read-only, as siblings for the content of a `Screen`. */
export function SplitPreview({ snapshot }: { snapshot: SplitSnapshot }): ReactElement {
  const [chosenWeekId, setChosenWeekId] = useState<string | null>(null);
  const getExercise = useMemo(() => createSnapshotLookup(snapshot), [snapshot]);
  const weekIds = listWeekIds(snapshot);
  const weekId = weekIds.includes(chosenWeekId) ? chosenWeekId : (weekIds[0] ?? null);
  const dayCards = snapshot.days
    .map((day) => ({ ...day, items: listPositionItems(snapshot, { dayId: day.id, weekId }) }))
    .filter(({ items }) => items.length > 0)
    .map(({ id, name, items }) => (
      <Card key={id} role="group" aria-label={name}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {items.map((item) => (
          <PreviewItem
            key={item.id}
            item={item}
            exercise={getExercise(item.exerciseId)}
            weekId={weekId}
          />
        ))}
      </Card>
    ));
  return (
    <>
      <WeekChips
        weeks={snapshot.weeks}
        nextWeekId={null}
        value={weekId}
        onChange={setChosenWeekId}
      />
      {dayCards.slice(0, INITIAL_DAY_COUNT)}
      <AfterPaint>{dayCards.slice(INITIAL_DAY_COUNT)}</AfterPaint>
    </>
  );
}
