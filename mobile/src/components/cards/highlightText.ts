import type { CardHighlight } from '@rackmates/core/models/cards';
import type { Unit } from '@rackmates/core/models/primitives';
import { formatSet } from '../../utils/format';

/** The size of the unit and reps relative to the number. */
export const SUFFIX_SCALE = 0.45;
/** The number is drawn at up to this multiple of the display size. */
const MAX_MAGNIFICATION = 2;
/** The digits at the display size that fit left of a card's first stickers. */
const MAX_DIGIT_COUNT = 10;

interface HighlightText {
  value: string;
  suffix: string;
}

function splitSetText({ set, trackingType }: CardHighlight, unit: Unit): HighlightText {
  const text = formatSet(set, trackingType, unit)
    .replace('×', ` ${unit} × `)
    .replace(/^\d+:\d+$/, '$& min')
    .replace(/^\d+:\d+:\d+$/, '$& h');
  const [value = ''] = text.split(/\s/);
  return { value, suffix: text.slice(value.length) };
}

/** A space or a separator is about half as wide as a digit. */
const countDigitWidths = (text: string): number =>
  (text.length + text.replace(/[\s.,:·]/g, '').length) / 2;

function estimateWidth({ value, suffix }: HighlightText): number {
  return countDigitWidths(value) + countDigitWidths(suffix) * SUFFIX_SCALE;
}

/** The text has the same width in both units, so a sticker that its author put beside it is beside it for every reader. */
export function layOutHighlight(
  highlight: CardHighlight,
  unit: Unit,
): HighlightText & { magnification: number } {
  const texts = { kg: splitSetText(highlight, 'kg'), lb: splitSetText(highlight, 'lb') };
  const width = Math.min(
    MAX_DIGIT_COUNT,
    ...Object.values(texts).map((text) => estimateWidth(text) * MAX_MAGNIFICATION),
  );
  return { ...texts[unit], magnification: width / estimateWidth(texts[unit]) };
}
