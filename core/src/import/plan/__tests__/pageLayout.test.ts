import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Point } from '../pageGeometry';
import { reconstructRows, type RecognizedLine } from '../pageLayout';

const CHARACTER_WIDTH = 11;
const TEXT_HEIGHT = 20;
const ROW_PITCH = 32;

/** Lays `rows` out at `columnLefts`, rotates the page, and returns the cells from last to first. */
function layOutPage(
  rows: string[][],
  columnLefts: number[],
  degrees = 0,
  driftPerColumn = 0,
): RecognizedLine[] {
  const angle = (degrees * Math.PI) / 180;
  const rotatePoint = (x: number, y: number): Point => ({
    x: Math.round(x * Math.cos(angle) - y * Math.sin(angle)),
    y: Math.round(x * Math.sin(angle) + y * Math.cos(angle)),
  });
  return columnLefts
    .flatMap((left, columnIndex) =>
      rows.flatMap((row, rowIndex): RecognizedLine[] => {
        const text = row[columnIndex];
        if (!text) return [];
        const top = rowIndex * ROW_PITCH + columnIndex * driftPerColumn;
        const [right, bottom] = [left + text.length * CHARACTER_WIDTH, top + TEXT_HEIGHT];
        return [
          {
            text,
            corners: [
              rotatePoint(left, top),
              rotatePoint(right, top),
              rotatePoint(right, bottom),
              rotatePoint(left, bottom),
            ],
          },
        ];
      }),
    )
    .reverse();
}

const TABLE = [
  ['Exercise', 'Sets', 'Reps', 'Substitute'],
  ['Bench press', '3', '8', 'Dumbbell press'],
  ['Leg press', '4', '12', 'Hack squat'],
  ['Lat pulldown', '3', '10', 'Pull-up'],
];
const TABLE_ROWS = TABLE.map((cells) => cells.join('\t'));

describe('reconstructRows', () => {
  test('restores the rows of a table at any page angle', () => {
    fc.assert(
      fc.property(fc.integer({ min: -180, max: 180 }), (degrees) => {
        expect(reconstructRows(layOutPage(TABLE, [0, 400, 520, 640], degrees))).toEqual(TABLE_ROWS);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  test('follows rows that drift by most of a row across the page', () => {
    expect(reconstructRows(layOutPage(TABLE, [0, 400, 520, 640], 0, 8))).toEqual(TABLE_ROWS);
  });

  test('reads two tilted days side by side in sequence, below a title that spans both', () => {
    const page = [
      ['My winter strength plan for the garage gym'],
      ['Push', '', 'Pull'],
      ['Bench', '3x8', 'Row', '4x10'],
      ['Dips', '3x12', 'Curl', '3x12'],
      ['', '', 'Face pull', '2x15'],
    ];
    expect(reconstructRows(layOutPage(page, [0, 200, 270, 470], 4))).toEqual([
      'My winter strength plan for the garage gym',
      ...['Push', 'Bench\t3x8', 'Dips\t3x12'],
      ...['Pull', 'Row\t4x10', 'Curl\t3x12', 'Face pull\t2x15'],
    ]);
  });

  test.each([
    ['across', ['Day 1', 'Day 2', 'Day 3', 'Day 4'], ['Day 1', 'Day 2', 'Day 3', 'Day 4']],
    [
      'down',
      ['Monday', 'Thursday', 'Tuesday', 'Friday'],
      ['Monday', 'Tuesday', 'Thursday', 'Friday'],
    ],
    [
      'without numbers',
      ['Upper A', 'Lower A', 'Upper B', 'Lower B'],
      ['Upper A', 'Lower A', 'Upper B', 'Lower B'],
    ],
  ])('orders a grid of four days written %s', (_, headings, expectedHeadings) => {
    const exercises = ['Squat 5x5', 'Bench 5x5'];
    const rows = reconstructRows(
      layOutPage([headings.slice(0, 2), exercises, headings.slice(2), exercises], [0, 300], -2),
    );
    expect(rows.filter((row) => !exercises.includes(row))).toEqual(expectedHeadings);
  });

  test('continues a day that flows into the second column', () => {
    const page = [
      ['Day 1', 'Dips 3x8'],
      ['Squat 5x5', 'Day 2'],
      ['Bench 5x5', 'Row 5x5'],
    ];
    expect(reconstructRows(layOutPage(page, [0, 300]))).toEqual([
      'Day 1',
      'Squat 5x5',
      'Bench 5x5',
      'Dips 3x8',
      'Day 2',
      'Row 5x5',
    ]);
  });

  test('returns the text of every line exactly once, for any geometry', () => {
    const point = fc.record({ x: fc.nat(500), y: fc.nat(500) });
    const line = fc.record({
      text: fc.constantFrom('Day 1', 'Day 2', 'Push', 'Squat 5x5', 'Bench', '3', 'notes'),
      corners: fc.option(fc.tuple(point, point, point, point)),
    });
    fc.assert(
      fc.property(fc.array(line, { maxLength: 15 }), (lines) => {
        const cells = reconstructRows(lines).flatMap((row) => row.split('\t'));
        expect(cells.sort()).toEqual(lines.map(({ text }) => text).sort());
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
