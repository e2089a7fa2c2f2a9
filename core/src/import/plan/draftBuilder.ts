import type { Exercise } from '../../models/exercises';
import {
  MAX_DAYS_PER_SPLIT,
  MAX_ITEMS_PER_SPLIT_DAY,
  MAX_JSON_BODY_BYTES,
  MAX_WEEKS_PER_SPLIT,
} from '../../models/limits';
import type { PlanAnnotations, PlanDraft } from '../../models/planDrafts';
import type { SplitDay, SplitWeek } from '../../models/splits';
import { isItemInWeek } from '../../rules/setGroups';
import { truncateName } from '../../rules/splitEditing';
import { createExerciseResolver } from './draftExercises';
import { addItemWeek, createDraftItem, type ItemContext } from './draftItems';
import { findDayOrdinal } from './headings';
import type { PlanItem } from './items';
import type { PlanDay } from './planParser';
import { findWeekLabel, getWeekKey } from './weeks';

/** The split must fit in one request, also when its text takes several bytes a character. */
const MAX_DAYS_JSON_LENGTH = MAX_JSON_BODY_BYTES / 2;

export interface DraftContext extends ItemContext {
  customExercises: readonly Exercise[];
}

/** Adds days and items to a copy of a draft, joining those that recur in several weeks. */
export class DraftBuilder {
  readonly days: SplitDay[];
  readonly weeks: SplitWeek[];
  readonly annotations: PlanAnnotations;
  private readonly context: DraftContext;
  private readonly resolveExercise: (item: PlanItem) => Exercise;
  private jsonLength: number;

  constructor({ days, weeks, soleWeek, annotations }: PlanDraft, context: DraftContext) {
    this.days = days.map((day) => ({ ...day, items: [...day.items] }));
    this.weeks = weeks?.length ? [...weeks] : soleWeek ? [soleWeek] : [];
    const newExercisesById = { ...annotations.newExercisesById };
    this.annotations = { itemsById: { ...annotations.itemsById }, newExercisesById };
    this.context = context;
    this.resolveExercise = createExerciseResolver(
      newExercisesById,
      context.customExercises,
      context.generateId,
    );
    this.jsonLength = JSON.stringify(days).length;
  }

  private findWeek(name: string): SplitWeek | undefined {
    return this.weeks.find((week) => getWeekKey(week.name) === getWeekKey(name));
  }

  /** Does nothing for a known week, or past the limit. */
  addWeek(name: string): void {
    if (this.findWeek(name) || this.weeks.length >= MAX_WEEKS_PER_SPLIT) return;
    const id = this.context.generateId();
    this.weeks.push({ id, name: truncateName(name) });
    for (const day of this.days) {
      day.items = day.items.map((item) =>
        this.annotations.itemsById[item.id]?.hasWeeks
          ? { ...item, skippedWeekIds: [...(item.skippedWeekIds ?? []), id] }
          : item,
      );
    }
  }

  /** Returns the day that other weeks have under this name, number or weekday. */
  private findRecurringDay(name: string, { items, isNamed }: PlanDay): SplitDay | undefined {
    const weekNames = new Set(items.flatMap(({ weeks }) => weeks.map((week) => week.name)));
    const weekIds = [...weekNames].flatMap((weekName) => this.findWeek(weekName)?.id ?? []);
    if (weekIds.length === 0) return undefined;
    const freeDays = this.days.filter((day) =>
      day.items.every((item) => !weekIds.some((weekId) => isItemInWeek(item, weekId))),
    );
    if (!isNamed) return freeDays[0];
    const ordinal = findDayOrdinal(name) ?? null;
    const exerciseIds = new Set(items.map(({ exerciseId }) => exerciseId));
    return (
      freeDays.find((day) => day.name.toLowerCase() === name.toLowerCase()) ??
      freeDays.find(
        (day) =>
          findDayOrdinal(day.name) === ordinal && exerciseIds.has(day.items[0]?.exerciseId ?? ''),
      )
    );
  }

  /** Returns the day that receives the items of `planDay`, or `undefined` past the limit. */
  openDay(planDay: PlanDay): SplitDay | undefined {
    const weekLabel = this.weeks.length > 0 ? findWeekLabel(planDay.name) : undefined;
    const nameWithoutWeek =
      weekLabel &&
      `${weekLabel.textBefore} ${weekLabel.textAfter}`.trim().replace(/^d(?=\d)/i, 'Day ');
    const name = truncateName(nameWithoutWeek || planDay.name);
    // A page that starts without a heading continues the last day of the page before it.
    let day =
      this.findRecurringDay(name, planDay) ?? (planDay.hasHeading ? undefined : this.days.at(-1));
    const hasKnownWeek = planDay.items.some(
      ({ weeks }) => !weeks[0] || this.findWeek(weeks[0].name),
    );
    if (!day && hasKnownWeek && this.days.length < MAX_DAYS_PER_SPLIT) {
      day = { id: this.context.generateId(), name, items: [] };
      this.days.push(day);
    }
    return day;
  }

  private addOccurrence(
    day: SplitDay,
    planItem: PlanItem,
    week: SplitWeek | null,
  ): string | undefined {
    if (this.jsonLength > MAX_DAYS_JSON_LENGTH) return undefined;
    const isDayFull = day.items.length >= MAX_ITEMS_PER_SPLIT_DAY;
    if (isDayFull && !week) return undefined;
    const exercise = this.resolveExercise(planItem);
    // An item of another week is reused only where that keeps this week's order.
    const startIndex = week
      ? day.items.findLastIndex((item) => isItemInWeek(item, week.id)) + 1
      : day.items.length;
    const storedItem = day.items
      .slice(startIndex)
      .find(({ exerciseId }) => exerciseId === exercise.id);
    if (!storedItem && isDayFull) return undefined;

    const item =
      storedItem && week
        ? addItemWeek(storedItem, week, planItem, exercise, this.context)
        : createDraftItem(planItem, exercise, this.context);
    if (storedItem) {
      day.items[day.items.indexOf(storedItem)] = item;
    } else {
      if (week)
        item.skippedWeekIds = this.weeks.filter((other) => other !== week).map(({ id }) => id);
      day.items.splice(startIndex, 0, item);
    }
    this.jsonLength += JSON.stringify(item).length - JSON.stringify(storedItem ?? '').length;
    const annotation = this.annotations.itemsById[item.id];
    this.annotations.itemsById[item.id] = {
      sourceText:
        annotation?.sourceText ?? truncateName(planItem.sourceText.replace(/\t+/g, ' · ')),
      needsReview: planItem.needsReview || Boolean(annotation?.needsReview),
      ...(week && { hasWeeks: true }),
    };
    return item.id;
  }

  /** Returns the id of the split's item for each week of `planItem`, and `undefined` past a limit. */
  addItem(day: SplitDay, planItem: PlanItem): (string | undefined)[] {
    if (planItem.weeks.length === 0) return [this.addOccurrence(day, planItem, null)];
    return planItem.weeks.map(({ name, groups }) => {
      const week = this.findWeek(name);
      return week && this.addOccurrence(day, { ...planItem, groups }, week);
    });
  }
}
