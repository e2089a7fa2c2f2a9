import { expect, test } from 'vitest';
import { getNextLoad, type LoadRule, type LoadSession } from '../nextLoad';

const LINEAR: LoadRule = { type: 'linear', increment: 2.5, failureLimit: 3, deloadPercent: 10 };
const DOUBLE: LoadRule = { type: 'double', increment: 2.5, maxReps: 10 };
const STAGES: LoadRule = { type: 'stages', increment: 5, stageCount: 3, resetPercent: 85 };

/** Reads "100×5 100×5 100×4" as a session of 3×5. */
function parseSession(text: string): LoadSession {
  const sets = [...text.matchAll(/([\d.]+)×(\d+)/g)].map(([, weight, reps]) => ({
    weight: Number(weight),
    reps: Number(reps),
  }));
  return { targetSetCount: 3, targetReps: 5, sets };
}

const MADE = '100×5 100×5 100×5';
const MISSED = '100×5 100×5 100×4';

test.each<[string, LoadRule, string[], number, number?]>([
  ['a success adds the increment', LINEAR, [MADE], 102.5],
  ['too few reps repeat the weight', LINEAR, [MISSED], 100],
  ['too few sets repeat the weight', LINEAR, ['100×5 100×5'], 100],
  ['a lighter last set repeats the weight', LINEAR, ['100×5 100×5 90×5'], 100],
  ['extra sets change nothing', LINEAR, [`60×5 ${MADE} 110×1 60×10`], 102.5],
  ['three failures deload', LINEAR, [MISSED, MISSED, MISSED], 90],
  ['two failures and a skip repeat the weight', LINEAR, [MISSED, MISSED, ''], 100],
  ['a skip does not end a run of failures', LINEAR, [MISSED, '', MISSED, MISSED], 90],
  ['a success ends a run of failures', LINEAR, [MISSED, MISSED, MADE, MISSED], 100],
  ['a deload ends a run of failures', LINEAR, [MISSED, MISSED, MISSED, '90×3'], 90],
  ['the weight really lifted counts', LINEAR, [MADE, '110×5 110×5 110×5'], 112.5],
  ['a tie rounds down', LINEAR, ['62.5×3', '62.5×3', '62.5×3'], 55],
  ['an increment below the step still progresses', { ...LINEAR, increment: 1 }, [MADE], 102.5],
  ['an incomplete range repeats the weight', DOUBLE, ['50×10 50×10 50×9'], 50],
  ['a complete range adds the increment', DOUBLE, ['50×10 50×10 50×10'], 52.5],
  ['a failure moves to the next stage', STAGES, [MISSED], 100, 1],
  ['a success keeps the stage', STAGES, [MISSED, MADE], 105, 1],
  ['failing the last stage starts over', STAGES, [MISSED, MISSED, MISSED], 85, 0],
])('getNextLoad: %s', (_, rule, texts, weight, stageIndex = 0) => {
  expect(getNextLoad({ rule, sessions: texts.map(parseSession), weightStep: 2.5 })).toMatchObject({
    weight,
    stageIndex,
  });
});

test('getNextLoad returns null without a done set', () => {
  expect(getNextLoad({ rule: LINEAR, sessions: [parseSession('')], weightStep: 2.5 })).toBeNull();
});
