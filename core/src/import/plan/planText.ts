import { IMPORT_LIMITS } from '../limits';

/** A quoted cell that spans lines, as a spreadsheet writes it. */
const QUOTED_CELL = /(?<=^|[,;\t])"(?:[^"]|""){1,1000}"(?=$|[,;\t])/gm;

/** Splits typed text or a file into lines, of which it returns at most one more than the limit. */
export function splitPlanText(text: string): string[] {
  return text
    .trimEnd()
    .replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]+/g, ' '))
    .split(/\r\n|[\n\r\u2028\u2029]/, IMPORT_LIMITS.planLines + 1);
}
