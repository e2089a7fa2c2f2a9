import { createRequire } from 'node:module';
import type { RecognizedLine } from '@rackmates/core/import/plan/pageLayout';
import { ApiError } from '@rackmates/core/models/errors';
import Tesseract, { type Line, type PSM, type Worker } from 'tesseract.js';

/** A wider gap, in text heights, separates two cells. */
const MAX_WORD_GAP = 1.2;
const MIN_WORD_CONFIDENCE = 70;

const { langPath } = createRequire(import.meta.url)('@tesseract.js-data/eng') as {
  langPath: string;
};

/** Tesseract joins the columns of a page into one line, whereas ML Kit reports each cell by itself. */
function splitLineIntoCells({ words, baseline, rowAttributes }: Line): RecognizedLine[] {
  const height = rowAttributes.rowHeight;
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const getBaselineY = (x: number): number => baseline.y0 + slope * (x - baseline.x0);

  const cells: { text: string; left: number; right: number }[] = [];
  for (const { text, bbox } of words) {
    const cell = cells.at(-1);
    if (cell && bbox.x0 - cell.right <= MAX_WORD_GAP * height) {
      cell.text += ` ${text}`;
      cell.right = bbox.x1;
    } else {
      cells.push({ text, left: bbox.x0, right: bbox.x1 });
    }
  }
  return cells.map(({ text, left, right }) => ({
    text,
    corners: [
      { x: left, y: getBaselineY(left) - height },
      { x: right, y: getBaselineY(right) - height },
      { x: right, y: getBaselineY(right) },
      { x: left, y: getBaselineY(left) },
    ],
  }));
}

async function readLines(worker: Worker, image: Buffer, segmentationMode: PSM): Promise<Line[]> {
  await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const { data } = await worker
    .recognize(image, { rotateAuto: true }, { blocks: true })
    .catch((error: unknown) => {
      throw new ApiError('invalid_image', `Tesseract could not read the image: ${String(error)}`);
    });
  return (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
}

function countConfidentWords(lines: readonly Line[]): number {
  return lines
    .flatMap(({ words }) => words)
    .filter(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE).length;
}

export async function recognizeImage(image: Buffer): Promise<RecognizedLine[]> {
  // Without errorHandler, tesseract.js also throws a failed job's error outside its promise.
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    errorHandler: () => {},
  });
  try {
    // Layout analysis drops narrow columns of digits, and a single block fails on a ruled table.
    const analyzedLines = await readLines(worker, image, Tesseract.PSM.AUTO);
    const blockLines = await readLines(worker, image, Tesseract.PSM.SINGLE_BLOCK);
    const lines =
      countConfidentWords(blockLines) > countConfidentWords(analyzedLines)
        ? blockLines
        : analyzedLines;
    return lines.flatMap(splitLineIntoCells);
  } finally {
    await worker.terminate();
  }
}
