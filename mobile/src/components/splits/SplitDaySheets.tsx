import { MAX_DAYS_PER_SPLIT } from '@rackmates/core/models/limits';
import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { SplitDay } from '@rackmates/core/models/splits';
import {
  copyDay,
  insertDay,
  moveElement,
  moveItem,
  removeElement,
  truncateName,
  updateDayItems,
  updateElement,
} from '@rackmates/core/rules/splitEditing';
import type { ReactElement } from 'react';
import { getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { formatCount } from '../../utils/format';
import { WEEKDAY_NAMES } from '../../utils/weekdayNames';
import { ActionSheet, Button, Column, ReorderSheet, Sheet, SwitchRow, Text } from '../ui';
import { getItemExercise } from './itemExercise';
import { NameField } from './NameField';
import type { DaysUpdater } from './useSplitBuilder';

export type DaySheetKind = 'menu' | 'rename' | 'weekdays' | 'reorderItems' | 'reorderDays';

interface SplitDaySheetsProps {
  kind: DaySheetKind;
  day: SplitDay;
  days: readonly SplitDay[];
  annotations: PlanAnnotations | undefined;
  updateDays: DaysUpdater;
  onOpen: (kind: DaySheetKind) => void;
  onClose: () => void;
}

function DayMenu({ day, days, updateDays, onOpen, onClose }: SplitDaySheetsProps): ReactElement {
  function duplicateDay(): void {
    const copiedDay = {
      ...copyDay(day, getServices().generateId),
      name: truncateName(`${day.name} copy`),
    };
    updateDays((storedDays) => insertDay(storedDays, copiedDay, days.indexOf(day) + 1));
  }

  async function deleteDay(): Promise<void> {
    const isConfirmed =
      day.items.length === 0 ||
      (await confirmAction({
        title: `Delete ${day.name}?`,
        message: `This removes the day and its ${formatCount(day.items.length, 'exercise')} from the split.`,
        confirmLabel: 'Delete day',
        isDestructive: true,
      }));
    if (isConfirmed) updateDays((storedDays) => removeElement(storedDays, day.id));
  }

  return (
    <ActionSheet
      title={day.name}
      onClose={onClose}
      actions={[
        { title: 'Rename day', icon: 'edit', onPress: () => onOpen('rename') },
        { title: 'Tie to weekdays', icon: 'today', onPress: () => onOpen('weekdays') },
        day.items.length > 1 && {
          title: 'Reorder exercises',
          icon: 'swap-vert',
          onPress: () => onOpen('reorderItems'),
        },
        days.length > 1 && {
          title: 'Reorder days',
          icon: 'low-priority',
          onPress: () => onOpen('reorderDays'),
        },
        days.length < MAX_DAYS_PER_SPLIT && {
          title: 'Duplicate day',
          icon: 'content-copy',
          onPress: duplicateDay,
        },
        { title: 'Delete day', icon: 'delete-outline', isDestructive: true, onPress: deleteDay },
      ]}
    />
  );
}

function WeekdaysSheet({ day, updateDays, onClose }: SplitDaySheetsProps): ReactElement {
  function changeWeekday(weekday: number, isOn: boolean): void {
    const otherWeekdays = (day.weekdays ?? []).filter((other) => other !== weekday);
    const weekdays = isOn ? [...otherWeekdays, weekday].sort() : otherWeekdays;
    updateDays((days) => updateElement(days, day.id, (storedDay) => ({ ...storedDay, weekdays })));
  }

  return (
    <Sheet title={day.name} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        Home offers it on these weekdays. With none, it comes up in turn.
      </Text>
      <Column>
        {WEEKDAY_NAMES.map((name, index) => (
          <SwitchRow
            key={name}
            title={name}
            isOn={day.weekdays?.includes(index + 1) ?? false}
            onChange={(isOn) => changeWeekday(index + 1, isOn)}
          />
        ))}
      </Column>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** A day's menu, and the sheets that it leads to. */
export function SplitDaySheets(props: SplitDaySheetsProps): ReactElement {
  const { kind, day, days, annotations, updateDays, onClose } = props;
  switch (kind) {
    case 'menu':
      return <DayMenu {...props} />;
    case 'rename':
      return (
        <Sheet title="Name this day" onClose={onClose}>
          <NameField
            label="Day name"
            name={day.name}
            defaultName={`Day ${days.indexOf(day) + 1}`}
            onChangeName={(name) =>
              updateDays((storedDays) =>
                updateElement(storedDays, day.id, (storedDay) => ({ ...storedDay, name })),
              )
            }
            onSubmitEditing={onClose}
          />
          <Button label="Done" onPress={onClose} />
        </Sheet>
      );
    case 'weekdays':
      return <WeekdaysSheet {...props} />;
    case 'reorderItems':
      return (
        <ReorderSheet
          title="Reorder exercises"
          rows={day.items.map((item) => ({
            id: item.id,
            name: getItemExercise(item, annotations).name,
          }))}
          onMove={(itemId, index) =>
            updateDays((storedDays) =>
              updateDayItems(storedDays, day.id, (items) => moveItem(items, itemId, index)),
            )
          }
          onClose={onClose}
        />
      );
    case 'reorderDays':
      return (
        <ReorderSheet
          title="Reorder days"
          rows={days}
          onMove={(dayId, index) =>
            updateDays((storedDays) => moveElement(storedDays, dayId, index))
          }
          onClose={onClose}
        />
      );
  }
}
