import { MAX_DAYS_PER_SPLIT } from '@rackmates/core/models/limits';
import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { SplitDay, SplitWeek } from '@rackmates/core/models/splits';
import { getNewDayName, insertDay } from '@rackmates/core/rules/splitEditing';
import { useCallback, useState, type ReactElement } from 'react';
import { getServices } from '../../services/appServices';
import { Button, Notice } from '../ui';
import { ItemPlanSheet } from './plan/ItemPlanSheet';
import { SplitDayCard } from './SplitDayCard';
import { SplitDaySheets, type DaySheetKind } from './SplitDaySheets';
import { SplitItemSheet } from './SplitItemSheet';
import type { DaysUpdater } from './useSplitBuilder';

/** Later days of a long split open collapsed, which bounds the rows of the first render. */
const MAX_INITIAL_ROW_COUNT = 40;

type OpenSheet =
  { kind: 'item'; isDetailed?: boolean; itemId: string } | { kind: DaySheetKind; dayId: string };

interface SplitDaysEditorProps {
  days: readonly SplitDay[];
  weeks?: readonly SplitWeek[];
  updateDays: DaysUpdater;
  annotations?: PlanAnnotations;
  onItemReviewed?: (itemId: string) => void;
}

export function SplitDaysEditor({
  days,
  weeks = [],
  updateDays,
  annotations,
  onItemReviewed,
}: SplitDaysEditorProps): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openMenu = useCallback((dayId: string) => setSheet({ kind: 'menu', dayId }), []);
  const openItem = useCallback((itemId: string) => setSheet({ kind: 'item', itemId }), []);
  const countRowsBefore = (dayIndex: number): number =>
    days.slice(0, dayIndex).reduce((rowCount, { items }) => rowCount + items.length, 0);

  function addDay(): void {
    const day = { id: getServices().generateId(), name: getNewDayName(days), items: [] };
    updateDays((storedDays) => insertDay(storedDays, day));
    setSheet({ kind: 'rename', dayId: day.id });
  }

  function renderSheet(openSheet: OpenSheet): ReactElement | undefined {
    if (openSheet.kind !== 'item') {
      const day = days.find(({ id }) => id === openSheet.dayId);
      return (
        day && (
          <SplitDaySheets
            kind={openSheet.kind}
            day={day}
            days={days}
            annotations={annotations}
            updateDays={updateDays}
            onOpen={(kind) => setSheet({ kind, dayId: day.id })}
            onClose={() => setSheet(null)}
          />
        )
      );
    }
    const { itemId } = openSheet;
    const day = days.find(({ items }) => items.some(({ id }) => id === itemId));
    const item = day?.items.find(({ id }) => id === itemId);
    const closeItem = (): void => {
      setSheet(null);
      onItemReviewed?.(itemId);
    };
    if (!day || !item) return undefined;
    const sheetProps = { item, annotations, updateDays, onClose: closeItem };
    return openSheet.isDetailed ? (
      <ItemPlanSheet {...sheetProps} days={days} weeks={weeks} />
    ) : (
      <SplitItemSheet
        {...sheetProps}
        day={day}
        onOpenDetails={() => setSheet({ ...openSheet, isDetailed: true })}
      />
    );
  }

  return (
    <>
      {days.map((day, dayIndex) => (
        <SplitDayCard
          key={day.id}
          day={day}
          isInitiallyExpanded={
            day.items.length === 0 || countRowsBefore(dayIndex) < MAX_INITIAL_ROW_COUNT
          }
          annotations={annotations}
          updateDays={updateDays}
          onOpenMenu={openMenu}
          onOpenItem={openItem}
        />
      ))}
      {days.length < MAX_DAYS_PER_SPLIT ? (
        <Button label="Add day" icon="add" variant="secondary" size="medium" onPress={addDay} />
      ) : (
        <Notice message={`A split holds up to ${MAX_DAYS_PER_SPLIT} days.`} />
      )}
      {sheet && renderSheet(sheet)}
    </>
  );
}
