import { omitBy, range } from 'es-toolkit';

import { listSampleRows } from './detectColumns';
import type { PriceColumn, Row, SheetLayout } from './types';

const EXAMPLE_COUNT = 3;

export interface SheetColumn {
  index: number;
  title: string;
  examples: string[];
}

/** The sheet's non-empty columns, for the user to choose from. */
export function listSheetColumns(rows: readonly Row[], headerRowIndex: number): SheetColumn[] {
  const header = rows[headerRowIndex] ?? [];
  const sampleRows = listSampleRows(rows, headerRowIndex);
  return range(Math.max(header.length, ...sampleRows.map((row) => row.length))).flatMap((index) => {
    const examples = sampleRows.flatMap((row) => row[index] || []).slice(0, EXAMPLE_COUNT);
    if (!header[index] && examples.length === 0) return [];
    return { index, title: header[index] || `Column ${index + 1}`, examples };
  });
}

/** Reads `column` from the sheet's column at `index`, which loses any meaning that it had before. */
export function assignColumn(
  layout: SheetLayout,
  column: PriceColumn,
  index: number | undefined,
): SheetLayout {
  const otherIndexes = omitBy(layout.columnIndexes, (assignedIndex) => assignedIndex === index);
  return { ...layout, columnIndexes: { ...otherIndexes, [column]: index } };
}
