import type { Exercise } from '../../models/exercises';
import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY } from '../../models/limits';
import type { PendingLine, PlanDraft } from '../../models/planDrafts';
import type { SplitDay } from '../../models/splits';
import {
  getNewDayName,
  insertDay,
  insertItems,
  removeElement,
  truncateName,
  updateDayItems,
} from '../../rules/splitEditing';
import { cleanLine, normalizeNotation } from './normalization';
import { createDraftItem, type ItemContext } from './draftItems';
import { joinNotes } from './notes';
import { readPrescription } from './prescription';
import { resolveTargets } from './targets';
import { tokenizeLine } from './tokenizer';

function discardLine(draft: PlanDraft, line: PendingLine): PlanDraft {
  return { ...draft, unmatchedLines: removeElement(draft.unmatchedLines, line.id) };
}

function findInsertionIndex({ items }: SplitDay, { nextItemId }: PendingLine): number {
  const itemIndex = items.findIndex(({ id }) => id === nextItemId);
  return itemIndex >= 0 ? itemIndex : items.length;
}

/** Adds `exercise` with the line's sets and reps, to a new day when `dayId` is `null`. A full day changes nothing. */
export function assignLineToExercise(
  draft: PlanDraft,
  line: PendingLine,
  { exercise, dayId }: { exercise: Exercise; dayId: string | null },
  { generateId, unit }: ItemContext,
): PlanDraft {
  const day = draft.days.find(({ id }) => id === dayId);
  if (day ? day.items.length >= MAX_ITEMS_PER_SPLIT_DAY : draft.days.length >= MAX_DAYS_PER_SPLIT) {
    return draft;
  }
  const tokens = tokenizeLine(normalizeNotation(truncateName(cleanLine(line.text))));
  const prescription = readPrescription(tokens, { exercise, exerciseName: exercise.name });
  const { needsReview, lostTexts, ...targets } = resolveTargets(prescription, exercise);
  const content = { ...targets, note: joinNotes(lostTexts), supersetGroup: null };
  const item = createDraftItem(content, exercise, { generateId, unit });
  const itemsById = {
    ...draft.annotations.itemsById,
    [item.id]: { sourceText: line.text, needsReview },
  };
  return {
    ...discardLine(draft, line),
    annotations: { ...draft.annotations, itemsById },
    days: day
      ? updateDayItems(draft.days, day.id, (items) =>
          insertItems(items, [item], findInsertionIndex(day, line)),
        )
      : insertDay(draft.days, { id: generateId(), name: getNewDayName(draft.days), items: [item] }),
  };
}

/** Makes the line the heading of a new day, which takes the exercises and lines that stood below it. */
export function assignLineToDay(draft: PlanDraft, line: PendingLine, newDayId: string): PlanDraft {
  if (draft.days.length >= MAX_DAYS_PER_SPLIT) return draft;
  const newDay = {
    id: newDayId,
    name: truncateName(cleanLine(line.text)) || getNewDayName(draft.days),
    items: [],
  };
  const days = draft.days.flatMap((day) => {
    if (day.id !== line.dayId) return day;
    const itemIndex = findInsertionIndex(day, line);
    const earlierPart = itemIndex > 0 ? [{ ...day, items: day.items.slice(0, itemIndex) }] : [];
    return [...earlierPart, { ...newDay, items: day.items.slice(itemIndex) }];
  });
  const lineIndex = draft.unmatchedLines.findIndex(({ id }) => id === line.id);
  const unmatchedLines = draft.unmatchedLines.map((other, index) =>
    index > lineIndex && other.dayId === line.dayId ? { ...other, dayId: newDayId } : other,
  );
  const hasNewDay = days.some(({ id }) => id === newDayId);
  return discardLine(
    { ...draft, days: hasNewDay ? days : [...days, newDay], unmatchedLines },
    line,
  );
}

export function markItemReviewed(draft: PlanDraft, itemId: string): PlanDraft {
  const annotation = draft.annotations.itemsById[itemId];
  if (!annotation?.needsReview) return draft;
  const itemsById = {
    ...draft.annotations.itemsById,
    [itemId]: { ...annotation, needsReview: false },
  };
  return { ...draft, annotations: { ...draft.annotations, itemsById } };
}
