import { countBy, isEqual, maxBy } from 'es-toolkit';

import { matchColumnTitles } from './columnTitles';
import { detectColumns, listSampleRows } from './detectColumns';
import { detectDecimalSeparators, type DecimalSeparator } from './numberCells';
import { detectPercentNotation, type PercentNotation } from './percentCells';
import {
  AMOUNT_COLUMNS,
  type ColumnIndexes,
  type PriceColumn,
  type Row,
  type SheetLayout,
} from './types';
import { findStatedUnit } from '../../units';

/** What the sheet as a whole says about how to read each of its rows. */
export interface SheetContext {
  header: Row | undefined;
  columnIndexes: ColumnIndexes;
  /** The most frequent number of cells in a data row. */
  usualCellCount: number;
  decimalSeparators: DecimalSeparator[];
  percentNotations: Record<'markup' | 'margin', PercentNotation>;
  /** The unit in a title such as "Price per sq ft". */
  titleUnit: string | null;
  /** Columns with a title such as "unit_cost_cents". */
  centsColumns: PriceColumn[];
}

export function getCell(row: Row, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row[columnIndex] ?? '');
}

export function buildSheetContext(rows: readonly Row[], layout: SheetLayout): SheetContext {
  const { headerRowIndex, columnIndexes } = layout;
  const header = rows[headerRowIndex];
  const dataRows = rows.slice(headerRowIndex + 1).filter((row) => row.length > 1);
  const listCells = (column: PriceColumn): string[] =>
    columnIndexes[column] === undefined
      ? []
      : dataRows.map((row) => getCell(row, columnIndexes[column]));
  const getTitle = (column: PriceColumn): string =>
    getCell(header ?? [], columnIndexes[column])
      .replaceAll('_', ' ')
      .replace(/hourly/i, 'per hour');
  const rowCountsByCellCount = Object.entries(countBy(dataRows, (row) => row.length));

  return {
    header,
    columnIndexes,
    usualCellCount: Number(maxBy(rowCountsByCellCount, ([, rowCount]) => rowCount)?.[0] ?? 0),
    decimalSeparators: detectDecimalSeparators(AMOUNT_COLUMNS.flatMap(listCells)),
    percentNotations: {
      markup: detectPercentNotation(listCells('markup')),
      margin: detectPercentNotation(listCells('margin')),
    },
    titleUnit: AMOUNT_COLUMNS.map(getTitle).map(findStatedUnit).find(Boolean) ?? null,
    centsColumns: AMOUNT_COLUMNS.filter((column) => /cents\)?$/i.test(getTitle(column))),
  };
}

/** The context of a further table on the same sheet, such as labor below materials. */
export function buildTableContext(
  rows: readonly Row[],
  headerRowIndex: number,
  sheetContext: SheetContext,
): SheetContext {
  const header = rows[headerRowIndex] ?? [];
  const tableRows = [header, ...listSampleRows(rows, headerRowIndex)];
  // The user's corrections apply to every table that has the columns of the first.
  const hasSameColumns = isEqual(
    matchColumnTitles(header),
    matchColumnTitles(sheetContext.header ?? []),
  );
  const columnIndexes = hasSameColumns ? sheetContext.columnIndexes : detectColumns(tableRows, 0);
  return {
    ...buildSheetContext(tableRows, { headerRowIndex: 0, columnIndexes }),
    decimalSeparators: sheetContext.decimalSeparators,
  };
}
