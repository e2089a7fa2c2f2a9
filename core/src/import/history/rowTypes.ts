import type { SetType } from '../../models/workouts';
import { normalizeLabel } from './labels';

export type RowType = SetType | 'note' | 'restTimer';

const ROW_TYPE_PATTERNS: readonly [RegExp, RowType][] = [
  [
    /^((set )?\d|(|n|normal|work(ing)?|regular|standard|straight|default|main|top|back ?off|amrap|left|right)$)/,
    'normal',
  ],
  [/^(w|wu|warm ?up|aufwarm\w*|calentamiento|aquecimento|echauffement) ?\d*$/, 'warmup'],
  [/^(d|drop)$/, 'dropSet'],
  [/^(f|(to )?failure)$/, 'failure'],
  [/^note$/, 'note'],
  [/^rest timer$/, 'restTimer'],
];

/** Returns `null` for an unknown label. */
export function parseRowType(text: string): RowType | null {
  const label =
    normalizeLabel(text).replace(/ ?set$/, '') || text.trim().replace(/^(?:-|set)$/i, '');
  const [, rowType] = ROW_TYPE_PATTERNS.find(([pattern]) => pattern.test(label)) ?? [];
  return rowType ?? null;
}
