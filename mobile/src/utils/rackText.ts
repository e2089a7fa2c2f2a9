import type { RackEquipment } from '@rackmates/core/models/rackSharing';
import { computePlateChange, type PlateStack } from '@rackmates/core/rules/rack/loadingPlan';
import { formatList } from './format';

/** "25, 15 and 5"; consecutive equal plates are counted, as in "2 × 20 and 5". */
function formatPlateSequence(plates: PlateStack): string {
  const runs: { weight: number; count: number }[] = [];
  for (const weight of plates) {
    const run = runs.at(-1);
    if (run?.weight === weight) run.count += 1;
    else runs.push({ weight, count: 1 });
  }
  return formatList(
    runs.map(({ weight, count }) => (count > 1 ? `${count}\u00A0×\u00A0${weight}` : `${weight}`)),
  );
}

/** "Each side: take off 5 and 15, put on 10" */
export function formatPlateChange(source: PlateStack, target: PlateStack): string {
  const { removedPlates, addedPlates } = computePlateChange(source, target);
  const steps = [
    removedPlates.length > 0 && `take off ${formatPlateSequence(removedPlates)}`,
    addedPlates.length > 0 && `put on ${formatPlateSequence(addedPlates)}`,
  ].filter(Boolean);
  if (steps.length > 0) return `Each side: ${steps.join(', ')}`;
  return target.length > 0 ? 'Leave the plates as they are' : 'Just the bar';
}

/** "25, 20, 15 and 10 kg" */
export function formatPlateSizes({ plates, unit }: RackEquipment): string {
  const weights = plates.flatMap(({ weight, pairCount }) => (pairCount > 0 ? `${weight}` : []));
  return weights.length > 0 ? `${formatList(weights)} ${unit}` : 'No plates';
}
