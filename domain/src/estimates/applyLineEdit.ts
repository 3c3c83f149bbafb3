import { listChangedFields, type LineItemFields, type LineValues } from './lineItem';

/**
 * Applies the values that a member entered. The line becomes `edited` only when one of them
 * differs, and loses its formula when the formula no longer gives its quantity.
 */
export function applyLineEdit(line: LineItemFields, values: Partial<LineValues>): LineItemFields {
  const editedLine = { ...line, ...values, edited: true };
  const changedFields = listChangedFields(line, editedLine);
  if (changedFields.length === 0) return line;
  const hasUnitChanged = changedFields.includes('unit');
  if (!hasUnitChanged && !changedFields.includes('qty')) return editedLine;
  return {
    ...editedLine,
    formula: null,
    unroundedQty: null,
    isEstimated: false,
    coverage: hasUnitChanged ? null : line.coverage,
  };
}
