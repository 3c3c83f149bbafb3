import { buildPriceItemLine, formatCount, type PriceItem, type SectionKey } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { PriceItemPicker } from '@/components/priceBook/PriceItemPicker';

import type { EstimateSheetProps } from '../sheetRequest';
import { useAddLines } from './useAddLines';
import { useNewLineDefaults } from './useNewLineDefaults';

export function AddFromPriceBook({
  estimate,
  section,
  onOpenSheet,
  onClose,
}: EstimateSheetProps & { section?: SectionKey }): ReactNode {
  const getDefaults = useNewLineDefaults(estimate, section);
  const addLines = useAddLines(estimate);

  function addPriceItems(priceItems: PriceItem[]): void {
    const lineItems = addLines(
      priceItems.map(buildPriceItemLine).map((line) => ({ ...line, ...getDefaults(line.kind) })),
    );
    const [firstLineItem] = lineItems;
    if (lineItems.length > 1) {
      toast(`${formatCount(lineItems.length, 'item')} added. Tap each to set its quantity.`);
    } else if (firstLineItem) onOpenSheet({ type: 'line', lineItem: firstLineItem });
  }

  return <PriceItemPicker isMultiple onSelect={addPriceItems} onClose={onClose} />;
}
