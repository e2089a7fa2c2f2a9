import Papa from 'papaparse';

function resaveTable(text: string, config: Papa.UnparseConfig): string {
  const delimiter = /[;\t]/.exec(text.split('\n')[0] ?? '')?.[0] ?? ',';
  return Papa.unparse(Papa.parse<string[]>(text.trim(), { delimiter }).data, config);
}

/** Other ways in which people and spreadsheets save the same table. */
export const FILE_VARIANTS: Record<string, (text: string) => string> = {
  'a byte order mark': (text) => `\ufeff${text}`,
  'CRLF line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'CR line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'mixed line ends': (text) => text.replace('\n', '\r\n'),
  'an upper-case header': (text) =>
    text.replace(/.*(?:exercise|reps|wiederh).*/i, (header) => header.toUpperCase()),
  'title and blank rows': (text) => `sep=;\nMy training, 2026\n\n${text}\n \n`,
  'a repeated header': (text) => text.replace(/[^\n]*\n/, '$&$&'),
  commas: (text) => resaveTable(text, { delimiter: ',' }),
  'quoted semicolons': (text) => resaveTable(text, { delimiter: ';', quotes: true }),
  tabs: (text) => resaveTable(text, { delimiter: '\t' }),
  'dotted dates': (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1'),
  'decimal commas': (text) => resaveTable(text, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2'),
};
