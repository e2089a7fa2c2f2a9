import type { Exercise } from '../../models/exercises';
import type { Unit } from '../../models/primitives';
import type { SetGroup, SplitItem, SplitWeek } from '../../models/splits';
import { applySetGroups, listSetGroups, listSetTargets } from '../../rules/setGroups';
import { createSplitItem } from '../../rules/splitEditing';
import { normalizeTargets } from '../../rules/splitTargets';
import { convertToKg } from '../../rules/units';
import type { PlanItem } from './items';
import { joinNotes } from './notes';
import type { PlanGroup } from './targets';
import { getWeekKey } from './weeks';

export interface ItemContext {
  generateId: () => string;
  /** The unit of a weight whose line states none. */
  unit: Unit;
}

type ItemContent = Pick<PlanItem, 'groups' | 'note' | 'restSec' | 'supersetGroup'>;

function convertGroups(
  groups: readonly PlanGroup[],
  { trackingType }: Exercise,
  { generateId, unit }: ItemContext,
): SetGroup[] {
  return groups.map(({ load, ...group }) => {
    const { sets: count, ...target } = normalizeTargets(
      { ...group, sets: group.count },
      trackingType,
    );
    const setGroup: SetGroup = { id: generateId(), ...group, ...target, count };
    if (load) {
      setGroup.load =
        load.type === 'fixed'
          ? { type: 'fixed', weightKg: convertToKg(load.weight, load.unit ?? unit) }
          : load;
    }
    return setGroup;
  });
}

/** Returns an item in the simple form when that can hold `groups`. */
export function createDraftItem(
  { groups, note, restSec, supersetGroup }: ItemContent,
  exercise: Exercise,
  context: ItemContext,
): SplitItem {
  const item: SplitItem = {
    ...createSplitItem(context.generateId(), exercise, {
      ...groups[0],
      sets: groups[0]?.count,
      supersetGroup,
    }),
    ...(note && { note }),
    ...(restSec !== null && { restSec }),
  };
  const isSimple =
    groups.length === 1 &&
    !groups.some(
      ({ load, rpe, isAmrap, maxDurationSec }) => load ?? rpe ?? isAmrap ?? maxDurationSec,
    );
  return isSimple ? item : applySetGroups(item, convertGroups(groups, exercise, context));
}

/** Includes `item` in `week`, with groups of its own where they differ from the common ones. */
export function addItemWeek(
  item: SplitItem,
  week: SplitWeek,
  { groups, note, restSec }: ItemContent,
  exercise: Exercise,
  context: ItemContext,
): SplitItem {
  const noteLines = item.note?.split('\n') ?? [];
  const commonRestSec = item.restSec ?? restSec;
  const weekNote = joinNotes([
    noteLines.includes(note) ? '' : note,
    restSec === null || restSec === commonRestSec ? '' : `rest ${restSec} s`,
  ]);
  const includedItem: SplitItem = {
    ...item,
    skippedWeekIds: item.skippedWeekIds?.filter((weekId) => weekId !== week.id),
    ...(commonRestSec !== null && { restSec: commonRestSec }),
    ...(weekNote && {
      note: joinNotes([...noteLines, `${getWeekKey(week.name)}: ${weekNote}`], '\n'),
    }),
  };
  const commonGroups = listSetGroups(item, null);
  const weekGroups = convertGroups(groups, exercise, context).map((group) => ({
    ...group,
    weekId: week.id,
  }));
  const getKey = (setGroups: SetGroup[]): string =>
    JSON.stringify(setGroups.flatMap(listSetTargets));
  return getKey(weekGroups) === getKey(commonGroups)
    ? includedItem
    : applySetGroups(includedItem, [
        ...(item.setGroups?.length ? item.setGroups : commonGroups),
        ...weekGroups,
      ]);
}
