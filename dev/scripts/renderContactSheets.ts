/** Usage: renderContactSheets.ts OUTPUT_DIRECTORY [EXERCISE_ID_PATTERN] */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import { getPoseAt } from '@rackmates/core/drawing/animation';
import { findIllustration } from '@rackmates/core/drawing/findIllustration';
import {
  drawScene,
  formatViewBox,
  getSceneBounds,
  type Picture,
} from '@rackmates/core/drawing/scene';
import { getThumbnail } from '@rackmates/core/drawing/thumbnails';
import { getExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { Exercise } from '@rackmates/core/models/exercises';
import sharp from 'sharp';
import { illustrationPaints } from '@rackmates/mobile/src/theme/illustrationPaints';
import { palettes } from '@rackmates/mobile/src/theme/palettes';

const COLUMN_COUNT = 3;
const ROW_COUNT = 6;
const FRAME_SIZE = 165;
const THUMBNAIL_SIZE = 44;
const LABEL_HEIGHT = 20;
/** The start, the middle and the end of a repetition. */
const PHASES = [0, 0.25, 0.5];
const CELL_WIDTH = PHASES.length * FRAME_SIZE + THUMBNAIL_SIZE;
const CELL_HEIGHT = FRAME_SIZE + LABEL_HEIGHT;

function renderPicture({ bounds, paths }: Picture, x: number, size: number): string {
  const elements = paths.map(({ path, paint }) => {
    const {
      fill,
      fillOpacity = 1,
      stroke = 'none',
      strokeWidth = 0,
    } = illustrationPaints.dark[paint];
    return `<path d="${path}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  });
  return `<svg x="${x}" y="${LABEL_HEIGHT}" width="${size}" height="${size}" viewBox="${formatViewBox(bounds)}">${elements.join('')}</svg>`;
}

function renderCell(exercise: Exercise): string | undefined {
  const illustration = findIllustration(exercise.id);
  if (!illustration) return undefined;
  const muscles = getExerciseMuscles(exercise);
  const bounds = getSceneBounds(illustration);
  return [
    `<text x="4" y="16" font-family="sans-serif" font-size="14" fill="${palettes.dark.text}">${exercise.id}</text>`,
    renderPicture(getThumbnail(exercise.id, muscles), 0, THUMBNAIL_SIZE),
    ...PHASES.map((phase, index) =>
      renderPicture(
        drawScene(illustration, getPoseAt(illustration, phase), muscles, bounds),
        THUMBNAIL_SIZE + index * FRAME_SIZE,
        FRAME_SIZE,
      ),
    ),
  ].join('');
}

const [outputDirectory = 'test-results/illustrations', idPattern = ''] = process.argv.slice(2);
const cells = listCatalogExercises()
  .filter(({ id }) => new RegExp(idPattern).test(id))
  .flatMap((exercise) => renderCell(exercise) ?? []);
await mkdir(outputDirectory, { recursive: true });
console.log(`Rendering ${cells.length} illustrations to ${outputDirectory}`);
for (let sheetNumber = 1; cells.length > 0; sheetNumber += 1) {
  const groups = cells
    .splice(0, COLUMN_COUNT * ROW_COUNT)
    .map(
      (cell, index) =>
        `<g transform="translate(${(index % COLUMN_COUNT) * CELL_WIDTH} ${Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT})">${cell}</g>`,
    );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_WIDTH}" height="${ROW_COUNT * CELL_HEIGHT}">${groups.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: palettes.dark.screen })
    .toFile(join(outputDirectory, `${sheetNumber}.png`));
}
