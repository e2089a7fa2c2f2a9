import type { TrackingType } from '../../models/exercises';
import type { SetGroup, SplitItem } from '../../models/splits';
import type { SetTarget } from '../../models/workouts';
import { listSetGroups, listSetTargets } from '../setGroups';
import { normalizeTargets } from '../splitTargets';

export interface ItemTargets {
  warmups: SetTarget[];
  working: SetTarget[];
}

/** Where every set is a percentage of the top set, the highest ones are the top set. */
function resolveTopSet(targets: SetTarget[]): SetTarget[] {
  const percents = targets.flatMap(({ load }) => (load?.type === 'topSet' ? load.percent : []));
  if (percents.length < targets.length) return targets;
  const maxPercent = Math.max(...percents);
  return targets.map(({ load, ...target }, index) =>
    percents[index] === maxPercent ? target : { ...target, load },
  );
}

/** Returns the target of each set that `item` plans in the week and stage. */
export function listItemTargets(
  item: SplitItem,
  trackingType: TrackingType,
  weekId: string | null,
  stageIndex = 0,
): ItemTargets {
  // A custom exercise can change its trackingType after it was added to the split.
  const expandGroup = (group: Omit<SetGroup, 'id'>): SetTarget[] =>
    listSetTargets({ ...group, ...normalizeTargets(group, trackingType) });
  const groups = listSetGroups(item, weekId);
  const stage = item.rule?.type === 'stages' ? item.rule.stages[stageIndex] : undefined;
  const workingGroups = stage
    ? [{ count: stage.sets, reps: stage.reps, isAmrap: stage.isAmrap }]
    : groups.filter(({ isWarmup }) => !isWarmup);
  return {
    warmups: groups.filter(({ isWarmup }) => isWarmup).flatMap(expandGroup),
    working: resolveTopSet(workingGroups.flatMap(expandGroup)),
  };
}
