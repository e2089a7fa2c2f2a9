import { describe, expect, test } from 'vitest';
import { isLikelyPlan, parsePlanLines } from '../planParser';
import { summarizePlan, summarizePrescription } from './planSummary';

const parseText = (text: string) => parsePlanLines(text.split('\n'));
const summarizeText = (text: string): string =>
  parseText(text)
    .days.flatMap(({ items }) => items.map(summarizePrescription))
    .join('; ');

test.each(
  Object.entries({
    'Bench 3x8 - 60kg': '3x8 60kg',
    'Bench 62,5kg 3x8': '3x8 62.5kg',
    'Bench 3x8 (135 lbs)': '3x8 135lb',
    'Bench 3x8 with 60 kg': '3x8 60kg',
    'Deadlift 3x5x140': '3x5 140',
    'Deadlift 3x5@140': '3x5 140',
    'Deadlift 140x5, 160x3': '1x5 140, 1x3 160',
    'Deadlift 140kg x 5, 5, 4': '2x5 140kg, 1x4 140kg',
    'Squat 100kg 3x5, 110kg 1x3': '3x5 100kg, 1x3 110kg',
    'Bench 3x8 60/70/80': '1x8 60, 1x8 70, 1x8 80',
    'Weighted chin-ups +10kg 3x8': '3x8 10kg',
    'Squat 3x5 +2.5kg': '3x5 "+2.5kg"',
    'Squat 3x5 @ 80% TM': '3x5 80%',
    'Squat 3x5 @ 80% of 1RM': '3x5 80% "of 1RM"',
    'Squat 3x5 @ 180%': '3x5 "@ 180%"',
    'Squat 5@65%, 5@75%, 5+@85%': '1x5 65%, 1x5 75%, 1x5+ 85%',
    'Squat 65% x5, 75% x5, 85% x5+': '1x5 65%, 1x5 75%, 1x5+ 85%',
    'Squat 5/3/1+ @ 75/85/95%': '1x5 75%, 1x3 85%, 1x1+ 95%',
    'Squat 1x3 @8, 3x5 @ 85% of top set': '1x3 @8, 3x5 85% of top',
    'Squat 1x3 RPE 9, then 2x5 -10%': '1x3 @9, 2x5 90% of top',
    'Squat 5/3/1': '1x5, 1x3, 1x1',
    'Lateral raise 15/12/10': '1x15, 1x12, 1x10',
    'Curl 3 x 12, 10, 8': '1x12, 1x10, 1x8',
    'OHP 5x3+': '5x3+',
    'OHP 5x3 (last set AMRAP)': '5x3+',
    'Bench 4x5, 1x5+ @ 60kg': '5x5+ 60kg',
    'Dips 2xAMRAP': '1x10+, 1x10+',
    'RDL 3x8 @8': '3x8 @8',
    'RDL 3x8 (2 RIR)': '3x8 @8',
    'RDL 3x8 RPE 7-8': '3x8 @7 "RPE 7-8"',
    'Plank 3x45-60s': '3x45s-60s',
    'Plank 3x1m': '3x60s',
    'Farmers walk 4x40m @ 32kg': '4x40m 32kg',
    'Run 5k': '1x5000m',
    'Row 4x500m, rest 1:30': '4x500m rest 90',
    'Sled push 3 x 20 yds': '3x18.288m',
    'Burpees 3x30s': '3x10 "30s"',
    'Bench 3x8 - 90s rest': '3x8 rest 90',
    'Bench 3x8 (rest 2 min)': '3x8 rest 120',
    'Bench 3x8 slow, rest 2-3 min': '3x8 rest 120 "slow, rest 2-3 min"',
    'Bench\nSets: 3\nReps: 8\nWeight: 60 kg\nRest: 60 sec': '3x8 60kg rest 60',
    'Bench 3-4 x 8': '3x8 "3-4 sets"',
    'Bench 3x8 tempo 3-1-1-0': '3x8 "tempo 3-1-1-0"',
    'Bench (keep the elbows tucked) 3x8 (2 sec pause)': '3x8 "keep the elbows tucked, 2 sec pause"',
    'Bench 3x8, add 2.5kg each week': '3x8 "add 2.5kg each week"',
    'Leg press or hack squat 3x10': '3x10 "or hack squat"',
    'BSS 2x10/side': '2x10 "per side"',
    '1 Bench 3 sets of 8 reps': '3x8',
    'Squat 5x5 belt on, Row 3x8 strict': '5x5 "belt on"; 3x8 "strict"',
    'Exercise,Sets,Reps,Weight (lb),RPE,Rest (min),Tempo,Notes\nCurl,3,8,10,7,2,301,"slow, strict"':
      '3x8 10lb @7 rest 120 "Tempo: 301, slow, strict"',
    'Exercise\tSets\tReps\t%1RM\nSquat\t3\t5\t0.775': '3x5 77.5%',
    'Exercise Weight Sets Reps Rest\nLeg press 140 4 12 90': '4x12 140 rest 90',
    'Exercise | Sets | Reps\nSquat | ☐ ☐ ☐ ☐ | 8': '4x8',
    'Do 4 rounds. Rest well.\nExercise | Reps\nSandbag toss | 8': '4x8',
    '## Face pull\nName: Face pull\n2x15': '2x15',
    'Squat 8 reps ☐☐☐☐': '4x8',
    'Lift | Week 1 | Week 2 | Week 3\nSquat | 3x5 @ 70% | 5/3/1 | -':
      'Week 1: 3x5 70% | Week 2: 1x5, 1x3, 1x1',
    'Exercise Week 1 Week 2\nSquat 3x5 4x3': 'Week 1: 3x5 | Week 2: 4x3',
    'Exercise,Sets,Reps,W1,W2\nSquat,3,5,100,105': 'Week 1: 3x5 100 | Week 2: 3x5 105',
    'Week,Day,Exercise,Sets,Reps\n1,1,Squat,3,5\n2,1,Squat,3,3': 'Week 1: 3x5; Week 2: 3x3',
    'Squat\nWeek 1: 3x5 @ 70%\nWeek 2: 5/3/1': 'Week 1: 3x5 70% | Week 2: 1x5, 1x3, 1x1',
    'Push (all 4x12)\nBench 60kg\nDips 2x8\nPlank 30s\nPull\nRow': '4x12 60kg; 2x8; 4x30s; 3x10',
    'Day 1 - all 4x12\nBench\nAccessories (2x15)\nCurl': '4x12; 2x15',
    'All exercises 4x12, rest 60s\nPush\nBench\nPull\nRow': '4x12 rest 60; 4x12 rest 60',
  }),
)('%j prescribes %s', (text, expected) => {
  expect(summarizeText(text)).toBe(expected);
});

test('the sets below a day that names its lift belong to that lift', () => {
  const text = 'Monday: Squat\n5 × 80kg\n3 × 90kg';
  expect(summarizePlan(parseText(text))).toEqual(['[Monday] squat 2x5']);
  expect(summarizeText(text)).toBe('1x5 80kg, 1x3 90kg');
});

test.each(
  Object.entries({
    'Day 1: Squat & Bench Press\nSquat 5x5\nBench Press 3x8':
      '[Day 1: Squat & Bench Press] squat 5x5; bench-press 3x8',
    'Day 1: Squat & Bench Press': '[Day 1] squat 3x10 ?; bench-press 3x10 ?',
    'Dumbbell curls lying face down on a steep incline bench: 2 x 15-20':
      '[Day 1] "Dumbbell curls lying face down on a steep incline bench" 2x15-20',
    'Arm superset\n  Curl 3x10\n  Pushdown 3x10\nShrugs 2x15':
      '[Day 1] dumbbell-curl 3x10 #0; triceps-pushdown 3x10 #0; barbell-shrug 2x15',
    'Superset\n  Curl 3x10\n  Dips 3x10\n  Shrugs 2x15\nSquat 5x5':
      '[Day 1] dumbbell-curl 3x10 #0; dip 3x10 #0; barbell-shrug 2x15 #0; squat 5x5',
    'Legs, all 3x10\nSquat\nLeg press': '[Legs] squat 3x10; leg-press 3x10',
    'Ejercicio\tSeries × repeticiones\nSentadilla\t4 × 6': '[Day 1] squat 4x6',
    'Ejercicio\nSeries × repeticiones\nSentadilla 4 × 6': '[Day 1] squat 4x6',
  }),
)('%j gives %s', (text, expected) => {
  expect(summarizePlan(parseText(text))).toEqual([expected]);
});

test.each([
  '4-set ladder going up by 2 for strength',
  '3x pro Woche',
  '3x por semana',
  'Tip: brace hard on squat, bench and deadlift',
  'Squat: keep your chest up',
  'Film every heavy set of squats, deadlifts and rows',
  'Tips:\nDeadlift - straps allowed',
  'Bananas 4 x 0.25',
  '| Muscle | Trained by | Days |\n|---|---|---|\n| Lats | Pull-ups | 2, 5 |',
  'Agreed with Sam on 2026-10-14',
  'Calories: 1,800-2,100 a day',
  'Target roughly 12 hard sets for each muscle group',
])('%j adds no exercise and no sets', (text) => {
  const { days } = parseText(`Dips 3x8\n${text}`);
  expect(days.flatMap(({ items }) => items)).toMatchObject([{ exerciseId: 'dip', sets: 3 }]);
});

describe('isLikelyPlan', () => {
  test.each([
    'CORNER SHOP\nBananas x4\nMilk 2 x 1.10\nEggs 2 x 6\nTOTAL 7.40\nThank you',
    'Dear Sam,\nThanks for the lovely weekend.\nWe went for a\nwalk\nand then home.\nLove, Jo',
    '',
  ])('rejects %j', (text) => expect(isLikelyPlan(parseText(text))).toBe(false));

  test.each([
    'Bench 3x8\nsome\nsmudged\nlines',
    'Push\nBench\nDips\nFlyes',
    'Жим лёжа 3х8\nПрисед 5х5',
  ])('accepts %j', (text) => expect(isLikelyPlan(parseText(text))).toBe(true));
});
