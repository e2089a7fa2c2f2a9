import type { Programme, SplitItem, SplitWeek } from '../models/splits';
import { replaceSetGroups } from '../rules/setGroupEditing';
import type {
  Experience,
  StarterEquipment,
  StarterGroup,
  StarterItem,
  StarterSplit,
} from './starters/definition';
import { BARBELL_3X5, BARBELL_5X5, GREYSKULL, GZCLP } from './starters/linearPlans';
import { NSUNS, WAVE_531, WAVE_531_VOLUME, WEEKLY } from './starters/percentagePlans';
import {
  BODYWEIGHT,
  DUMBBELLS,
  FULL_BODY,
  PUSH_PULL_LEGS,
  UPPER_LOWER,
} from './starters/rangePlans';

export const LONG_REST_SEC = 180;

/** The ones that the builder lists before the user asks for more. */
export const BASIC_STARTER_SPLITS: readonly StarterSplit[] = [
  FULL_BODY,
  PUSH_PULL_LEGS,
  UPPER_LOWER,
  BARBELL_5X5,
];

export const STARTER_SPLITS: readonly StarterSplit[] = [
  ...BASIC_STARTER_SPLITS,
  BARBELL_3X5,
  GREYSKULL,
  DUMBBELLS,
  BODYWEIGHT,
  GZCLP,
  WEEKLY,
  WAVE_531,
  WAVE_531_VOLUME,
  NSUNS,
];

function createStarterItem(
  { groups, groupsByWeek = {}, isHeavy: _, ...fields }: StarterItem,
  weeks: readonly SplitWeek[],
  generateId: () => string,
): SplitItem {
  const addId = (group: StarterGroup): StarterGroup & { id: string } => ({
    ...group,
    id: generateId(),
  });
  const emptyItem = {
    id: generateId(),
    sets: 1,
    reps: 1,
    maxReps: null,
    durationSec: null,
    supersetGroup: null,
  };
  let item = replaceSetGroups({ ...emptyItem, ...fields }, null, groups.map(addId));
  for (const { id, name } of weeks) {
    const weekGroups = groupsByWeek[name];
    if (weekGroups?.length === 0)
      item = { ...item, skippedWeekIds: [...(item.skippedWeekIds ?? []), id] };
    else if (weekGroups) item = replaceSetGroups(item, id, weekGroups.map(addId));
  }
  return item;
}

export function createStarterProgramme(
  { name, weekNames = [], itemsByDayName }: StarterSplit,
  generateId: () => string,
  { hasLongRests = false }: { hasLongRests?: boolean } = {},
): Programme {
  const weeks = weekNames.map((weekName) => ({ id: generateId(), name: weekName }));
  const days = Object.entries(itemsByDayName).map(([dayName, items]) => ({
    id: generateId(),
    name: dayName,
    items: items.map((item) => ({
      ...createStarterItem(item, weeks, generateId),
      ...(hasLongRests && item.isHeavy && { restSec: LONG_REST_SEC }),
    })),
  }));
  return { name, weeks, days };
}

/** `null` for a question that was skipped. */
export interface StarterAnswers {
  experience: Experience | null;
  daysPerWeek: number | null;
  equipment: StarterEquipment | null;
}

/** Equipment is a requirement, and experience matters more than days. A skipped question takes the commonest answer. */
export function recommendStarterSplit(answers: StarterAnswers): StarterSplit {
  const equipment = answers.equipment ?? 'gym';
  const isPossible = (starter: StarterSplit): boolean =>
    starter.equipment === equipment || (equipment === 'gym' && starter.equipment === 'barbell');
  const hasExperience = ({ experience }: StarterSplit): number =>
    Number(experience.includes(answers.experience ?? 'beginner'));
  const getDayDistance = ({ daysPerWeek }: StarterSplit): number =>
    Math.min(...daysPerWeek.map((dayCount) => Math.abs(dayCount - (answers.daysPerWeek ?? 3))));
  const [starter = FULL_BODY] = STARTER_SPLITS.filter(isPossible).sort(
    (left, right) =>
      hasExperience(right) - hasExperience(left) ||
      getDayDistance(left) - getDayDistance(right) ||
      left.experience.length - right.experience.length,
  );
  return starter;
}
