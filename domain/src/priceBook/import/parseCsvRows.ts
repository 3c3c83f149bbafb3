import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { matchColumnTitles } from './columnTitles';
import { SAMPLE_ROW_COUNT } from './detectColumns';
import { isAmountCell } from './numberCells';
import { cleanCell } from './textCells';
import type { Row } from './types';

/** The comma is last so that it loses a tie: "Drip edge;lf;13,75" also splits into a name and a number at it. */
const DELIMITERS = ['\t', ';', '|', ','] as const;
const DELIMITER_DECLARATION = /^"?sep=(.).*\n/i;
const SAMPLE_LENGTH = 50_000;

/** Papa keeps the quotes of a cell that has a space before them. */
function cleanCsvCell(cell: string): string {
  const quotedText = cell.startsWith(' ') ? /^ +"(.*)" *$/.exec(cell)?.[1] : undefined;
  return cleanCell(quotedText?.replaceAll('""', '"') ?? cell);
}

// Papa's own guess compares cell counts, which title rows and decimal commas defeat.
function countTableRows(text: string, delimiter: string): number {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT })
    .data.filter((cells) => cells.length > 1)
    .map((cells) => cells.map(cleanCsvCell))
    .filter((row) => row.some(isAmountCell) || Object.keys(matchColumnTitles(row)).length > 1)
    .length;
}

function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rowCount: countTableRows(text, delimiter),
  }));
  const best = maxBy(candidates, ({ rowCount }) => rowCount);
  return best?.rowCount ? best.delimiter : ',';
}

function parseSingleLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return errors.some(({ code }) => code === 'MissingQuotes')
    ? line.split(delimiter).map((cell) => cell.replace(/^"(.*)"$/, '$1'))
    : (data[0] ?? []);
}

/** Splits delimited text into rows. Empty rows are kept, so that indexes match a spreadsheet's rows. */
export function parseCsvRows(csvText: string): Row[] {
  const normalizedText = csvText.replace(/^\ufeff+/, '').replace(/\r+\n|\r/g, '\n');
  const text = normalizedText.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(normalizedText)?.[1] ?? detectDelimiter(text);

  const rows: Row[] = [];
  let recordOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // An unescaped inch mark opens a quoted cell that would absorb the rows after it.
      const records =
        errors.length === 0
          ? [data]
          : text
              .slice(recordOffset, meta.cursor)
              .replace(/\n$/, '')
              .split('\n')
              .map((line) => parseSingleLine(line, delimiter));
      for (const cells of records) rows.push(cells.map(cleanCsvCell));
      recordOffset = meta.cursor;
    },
  });
  return rows;
}
