import { DAY_MS } from '@rackmates/core/rules/calendar';
import { strToU8, zipSync } from 'fflate';

type CellValue = string | number | Date;

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(value: CellValue, address: string): string {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${(value.getTime() - SPREADSHEET_EPOCH) / DAY_MS}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return value && `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatRow(values: readonly CellValue[], rowIndex: number): string {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Builds an .xlsx file. A sheet is its rows, of up to 26 cells without markup characters, or their XML. */
export function buildWorkbook(sheetsByName: Record<string, CellValue[][] | string>): Uint8Array {
  const sheets = Object.entries(sheetsByName);
  const sheetTags = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationshipTags = sheets.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationshipTags.join('')}<Relationship Id="s" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
  };
  for (const [index, [, rows]] of sheets.entries()) {
    const rowsXml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    files[`xl/worksheets/sheet${index}.xml`] = strToU8(
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    );
  }
  return zipSync(files);
}
