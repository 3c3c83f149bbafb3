import { renderElement, renderText } from './elements';
import type { TableBlock, TableRow, TotalRow } from '../content/documentContent';

const COLUMNS = [
  { field: 'description', label: 'Description' },
  { field: 'quantity', label: 'Quantity' },
  { field: 'rate', label: 'Rate' },
  { field: 'amount', label: 'Amount' },
] as const;

/** A table of up to this many rows moves to the next page rather than splitting. */
const MAX_UNBROKEN_ROW_COUNT = 10;

function renderRows(rows: TableRow[]): string {
  const columns = COLUMNS.filter(({ field }) => rows.some((row) => row[field]));
  const headerCells = columns.map(({ field, label }) => renderText('th', field, label));
  const bodyRows = rows.map((row) => {
    const cells = columns.map(({ field }) =>
      renderText('td', field, row[field] ?? (row.isHeading ? '' : '—')),
    );
    return renderElement('tr', row.isHeading ? 'heading' : '', cells);
  });
  return renderElement('table', 'items', [
    renderElement('thead', '', [renderElement('tr', '', headerCells)]),
    renderElement('tbody', '', bodyRows),
  ]);
}

function renderTotal({ label, amount, isEmphasized }: TotalRow): string {
  return renderElement('div', isEmphasized ? 'row emphasized' : 'row', [
    renderText('span', '', label),
    renderText('span', 'amount', amount),
  ]);
}

export function renderTable({ title, rows, totals, note }: TableBlock): string {
  return renderElement('section', rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : '', [
    renderText('h2', '', title),
    rows.length > 0 ? renderRows(rows) : '',
    totals.length > 0 ? renderElement('div', 'totals', totals.map(renderTotal)) : '',
    renderText('p', 'note', note),
  ]);
}
