import {
  applyLineEdit,
  choosePriceItem,
  formatMoneyInput,
  formatNumber,
  formatPercent,
  lineFormSchema,
  previewLineEdit,
  type LineFormText,
  type LineFormValues,
  type LineItemFields,
  type PriceItem,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { useOrganization } from '@/hooks/useSession';

const PRICE_FIELDS = ['qty', 'unit', 'unitPriceCents', 'markupPct'] as const;

export type LineFormControl = Control<LineFormText, unknown, LineFormValues>;

export interface LineForm {
  form: UseFormReturn<LineFormText, unknown, LineFormValues>;
  /** The line as it was opened, or as a chosen price item left it. Typed values apply on top. */
  baseLine: LineItemFields;
  /** `baseLine` with the readable fields applied. It needs a price while a number is unreadable. */
  typedLine: LineItemFields;
  /** Fills in the item's price. Returns the line when nothing is left for the member to enter. */
  fillFromPriceItem: (priceItem: PriceItem) => LineItemFields | null;
}

function formatFormText(line: LineItemFields, currency: string): LineFormText {
  return {
    ...pick(line, ['description', 'section', 'kind', 'trade', 'unit', 'taxable', 'optional']),
    qty: formatNumber(line.qty),
    unitPriceCents: line.needsPrice ? '' : formatMoneyInput(line.unitPriceCents, currency),
    markupPct: formatPercent(line.markupPct),
  };
}

export function useLineForm(initialLine: LineItemFields): LineForm {
  const { currency } = useOrganization();
  const [baseLine, setBaseLine] = useState(initialLine);
  const form = useForm({
    resolver: zodResolver(lineFormSchema),
    mode: 'onTouched',
    defaultValues: formatFormText(initialLine, currency),
  });
  const typedLine = previewLineEdit(baseLine, useWatch({ control: form.control }));

  function fillFromPriceItem(priceItem: PriceItem): LineItemFields | null {
    const { data: values } = lineFormSchema.safeParse(form.getValues());
    const { line, needsQty } = choosePriceItem(
      values ? applyLineEdit(baseLine, values) : initialLine,
      priceItem,
    );
    const text = { ...formatFormText(line, currency), ...(needsQty && { qty: '' }) };
    setBaseLine(line);
    for (const field of PRICE_FIELDS) form.setValue(field, text[field], { shouldDirty: true });
    form.clearErrors(PRICE_FIELDS);
    if (needsQty) {
      form.setError(
        'qty',
        { message: `Priced per ${line.unit}. How many?` },
        { shouldFocus: true },
      );
    }
    return values && !needsQty && !line.needsPrice ? line : null;
  }

  return { form, baseLine, typedLine, fillFromPriceItem };
}
