import { mayHaveWrongUnit, type LineItemFields, type PriceItem } from '@gablebid/domain';

import { useConfirm } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

import { useSavePriceItem } from './useSavePriceItem';

/** The returned function offers to give `priceItem` the unit of `line`, and resolves with the item to use. */
export function useUnitCorrection(): (
  line: LineItemFields,
  priceItem: PriceItem,
) => Promise<PriceItem> {
  const confirm = useConfirm();
  const formatCents = useMoneyFormat();
  const savePriceItem = useSavePriceItem();

  return async function offerUnitCorrection(line, priceItem) {
    if (!mayHaveWrongUnit(line, priceItem)) return priceItem;
    const isConfirmed = await confirm({
      title: `Is ${formatCents(priceItem.unitCostCents)} per ${line.unit}?`,
      message: `Your price book lists “${priceItem.name}” as “each”. Save it per ${line.unit} and the quantity is worked out for you from now on.`,
      confirmLabel: `Yes, per ${line.unit}`,
      cancelLabel: 'No, I’ll enter how many',
    });
    if (!isConfirmed) return priceItem;
    return savePriceItem({ ...priceItem, unit: line.unit }, priceItem) ?? priceItem;
  };
}
