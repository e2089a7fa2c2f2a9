/** Boxes whose centres are closer than this many text heights are in one row. */
const ROW_TOLERANCE = 0.6;

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left of the text, in image pixels. */
export type Quadrilateral = readonly [Point, Point, Point, Point];

/** A line of text after the page was rotated upright. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns the median direction of the top edges, weighted by length because short lines are noisy. */
function estimatePageAngle(quadrilaterals: readonly Quadrilateral[]): number {
  const edges = quadrilaterals
    .map(([from, to]) => ({
      angle: Math.atan2(to.y - from.y, to.x - from.x),
      length: getDistance(from, to),
    }))
    .sort((left, right) => left.angle - right.angle);
  let remainingLength = edges.reduce((total, { length }) => total + length, 0) / 2;
  return edges.find(({ length }) => (remainingLength -= length) <= 0)?.angle ?? 0;
}

export function deskewLines(lines: readonly { text: string; corners: Quadrilateral }[]): TextBox[] {
  const pageAngle = estimatePageAngle(lines.map(({ corners }) => corners));
  return lines.map(({ text, corners }) => {
    const points = corners.map((corner) => rotatePoint(corner, -pageAngle));
    return {
      text,
      left: Math.min(...points.map(({ x }) => x)),
      right: Math.max(...points.map(({ x }) => x)),
      centerY: points.reduce((total, { y }) => total + y, 0) / points.length,
      height: getDistance(corners[0], corners[3]),
    };
  });
}

export function isSameRow(left: TextBox, right: TextBox): boolean {
  return (
    Math.abs(left.centerY - right.centerY) < ROW_TOLERANCE * Math.max(left.height, right.height)
  );
}

/** Returns the rows from top to bottom, each from left to right. */
export function groupBoxesIntoRows(boxes: readonly TextBox[]): [TextBox, ...TextBox[]][] {
  const rows: { boxes: [TextBox, ...TextBox[]]; lastBox: TextBox }[] = [];
  // Each box follows its nearest left neighbour, so a row may drift with perspective or handwriting.
  for (const box of [...boxes].sort((left, right) => left.left - right.left)) {
    const getOffset = ({ lastBox }: { lastBox: TextBox }): number =>
      Math.abs(lastBox.centerY - box.centerY);
    const [row] = rows
      .filter(({ lastBox }) => isSameRow(lastBox, box) && lastBox.right - box.height < box.left)
      .sort((left, right) => getOffset(left) - getOffset(right));
    if (row) {
      row.boxes.push(box);
      row.lastBox = box;
    } else {
      rows.push({ boxes: [box], lastBox: box });
    }
  }
  return rows.map((row) => row.boxes).sort(([left], [right]) => left.centerY - right.centerY);
}
