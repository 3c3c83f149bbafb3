import { matchColumnTitles, normalizeTitles } from './columnTitles';
import { inferColumns, inferNameIndex, profileColumns, type ColumnProfile } from './inferColumns';
import { isAmountCell } from './numberCells';
import { AMOUNT_COLUMNS, type ColumnIndexes, type Row } from './types';

export const SAMPLE_ROW_COUNT = 50;

export function hasAmountColumn(columnIndexes: ColumnIndexes): boolean {
  return AMOUNT_COLUMNS.some((column) => columnIndexes[column] !== undefined);
}

export function listSampleRows(rows: readonly Row[], headerRowIndex: number): Row[] {
  return rows.slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT);
}

function resolveAmountColumns(
  titledIndexes: ColumnIndexes,
  titles: readonly string[],
  profiles: readonly ColumnProfile[],
): ColumnIndexes {
  const findAmountIndex = (pattern: RegExp): number | undefined =>
    profiles.find(
      ({ index, contentType }) => contentType === 'amount' && pattern.test(titles[index] ?? ''),
    )?.index;
  const columnIndexes = { ...titledIndexes };

  // "Material" titles the names in one sheet and the material cost in another.
  columnIndexes.cost ??= findAmountIndex(/^materials?$/);
  if (columnIndexes.name === columnIndexes.cost) columnIndexes.name = undefined;

  if (findAmountIndex(/^equip/) !== undefined) {
    columnIndexes.cost = findAmountIndex(/^total(?: cost)?$/) ?? columnIndexes.cost;
  }

  // Any cost other than the material's already includes the labor.
  const hasFullCost = !(titles[columnIndexes.cost ?? -1] ?? 'material').startsWith('mat');
  const isLaborText = profiles[columnIndexes.laborCost ?? -1]?.contentType === 'text';
  // Beside hours, a labor rate is per hour and cannot be added to a material's cost per unit.
  const isLaborHourly =
    columnIndexes.cost !== undefined &&
    titles[columnIndexes.laborCost ?? -1]?.includes('rate') &&
    titles.some((title) => /\b(?:hours?|hrs?)\b/.test(title));
  if (hasFullCost || isLaborText || isLaborHourly) columnIndexes.laborCost = undefined;

  if (!hasAmountColumn(columnIndexes)) {
    columnIndexes.price = findAmountIndex(/^(?:amount|total|each|unit|per .+|)$/);
  }
  if (columnIndexes.unit === columnIndexes.price) columnIndexes.unit = undefined;
  return columnIndexes;
}

function resolveTextColumns(
  titledIndexes: ColumnIndexes,
  titles: readonly string[],
  profiles: readonly ColumnProfile[],
): ColumnIndexes {
  const getContentType = (index = -1): string => profiles[index]?.contentType ?? '';
  const claimedIndexes = Object.values(titledIndexes);
  const unclaimedProfiles = profiles.filter(
    ({ index }) => !claimedIndexes.includes(index) && titles[index] !== 'excluded',
  );
  const columnIndexes = { ...titledIndexes };
  const { name, description } = titledIndexes;

  // In "Item, Description, Price" the item is often a part or line number.
  const isNameCode = ['code', 'amount', 'sequence'].includes(getContentType(name));
  if (name === undefined || (isNameCode && getContentType(description) === 'text')) {
    columnIndexes.sku ??= name;
    columnIndexes.name = description ?? inferNameIndex(unclaimedProfiles);
    columnIndexes.description = undefined;
  }
  // Line numbers used as SKUs would make the next file overwrite unrelated items.
  if (getContentType(columnIndexes.sku) === 'sequence') columnIndexes.sku = undefined;

  // A supplier may sell by the bundle and price by the square.
  const priceUnitProfile = unclaimedProfiles.find(
    ({ index, contentType }) =>
      contentType === 'unit' && /^(?:pric|per$)/.test(titles[index] ?? ''),
  );
  if (priceUnitProfile) columnIndexes.unit = priceUnitProfile.index;

  // Jobber's "Category" holds "Service" or "Product".
  if (getContentType(columnIndexes.trade) === 'kind') {
    columnIndexes.kind ??= columnIndexes.trade;
    columnIndexes.trade = undefined;
  }
  return columnIndexes;
}

/** Finds the meaning of each column from its title and the cells under it. */
export function detectColumns(rows: readonly Row[], headerRowIndex: number): ColumnIndexes {
  const header = rows[headerRowIndex];
  const sampleRows = listSampleRows(rows, headerRowIndex);
  const profiles = profileColumns(sampleRows.filter((row) => row.some(isAmountCell)));
  if (!header) return inferColumns(profiles);

  const titles = normalizeTitles(header);
  return resolveTextColumns(
    resolveAmountColumns(matchColumnTitles(header), titles, profiles),
    titles,
    profiles,
  );
}
