import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../../test/factories/workbooks';
import { readFileSheets } from '../fileSheets';

test('a workbook gives each sheet with data as text, with dates and numbers as they are shown', async () => {
  const workbook = buildWorkbook({
    Empty: [],
    Log: [
      ['Date', 'Weight'],
      [new Date('2026-03-02'), 0.1 + 0.2],
      [new Date('2026-03-02T18:05Z'), new Date('1899-12-30T07:30Z')],
    ],
  });
  expect(await readFileSheets(workbook)).toEqual([
    { name: 'Log', text: 'Date\tWeight\n2026-03-02\t0.3\n2026-03-02 18:05:00\t07:30:00' },
  ]);
});

test('a sheet that unpacks to over a megabyte is read whole', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => ['Bench Press', index, 5]);
  const [sheet] = await readFileSheets(buildWorkbook({ Log: rows }));
  expect(sheet?.text.split('\n').at(-1)).toBe('Bench Press\t9999\t5');
});

function declareUnpackedBytes(archive: Uint8Array, byteCount: number): Uint8Array {
  const bytes = Buffer.from(zipSync(unzipSync(archive), { level: 0 }));
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['unreadable', Buffer.from('PK\x03\x04 truncated')],
  ['unreadable', Buffer.from('%PDF-1.7')],
  ['unreadable', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0, 1, 0, 0])],
  ['fileBytes', new Uint8Array(26 * 1024 * 1024)],
  ['unpackedBytes', declareUnpackedBytes(buildWorkbook({ Log: [['a']] }), 2 ** 30)],
  ['rows', buildWorkbook({ Log: '<row r="1000000"><c r="A1000000"><v>1</v></c></row>' })],
  ['cells', buildWorkbook({ Log: '<row r="9000"><c r="XFD9000"><v>1</v></c></row>' })],
])('a file is refused with the code %s (case %#)', async (code, bytes) => {
  await expect(readFileSheets(bytes)).rejects.toMatchObject({ name: 'ImportFileError', code });
});
