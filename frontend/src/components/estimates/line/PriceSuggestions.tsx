import {
  choosePriceItem,
  createPriceMatcher,
  formatLinePrice,
  formatLineTotal,
  formatMoney,
  formatPriceUnit,
  type LineItemFields,
  type PriceItem,
} from '@gablebid/domain';
import { createSelector } from '@reduxjs/toolkit';
import { compact, uniq } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { AppText, PressableScale, RowGroup } from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/createStore';
import { selectDocuments, selectDocumentsById } from '@/store/documentSelectors';

import { LineSummary } from '../LineSummary';

const MAX_SUGGESTION_COUNT = 3;

const selectPriceMatcher = createSelector(
  (state: RootState) => selectDocuments(state, 'priceItems'),
  createPriceMatcher,
);

/** Matches again, because the price book may have grown since the line stored its suggestions. */
function useSuggestedPriceItems(line: LineItemFields): PriceItem[] {
  const priceItemsById = useAppSelector((state) => selectDocumentsById(state, 'priceItems'));
  const matcher = useAppSelector(selectPriceMatcher);
  const match = useMemo(() => matcher.matchLine(line), [matcher, line]);
  const ids = compact([
    match.priceItemId,
    ...line.suggestedPriceItemIds,
    ...match.suggestedPriceItemIds,
  ]);
  return compact(uniq(ids).map((id) => priceItemsById[id])).slice(0, MAX_SUGGESTION_COUNT);
}

interface PriceSuggestionsProps {
  line: LineItemFields;
  onSelect: (priceItem: PriceItem) => void;
}

export function PriceSuggestions({ line, onSelect }: PriceSuggestionsProps): ReactNode {
  const { currency } = useOrganization();
  const priceItems = useSuggestedPriceItems(line);
  if (priceItems.length === 0) return null;

  return (
    <>
      <AppText variant="overline" color="textMuted">
        Suggested from your price book
      </AppText>
      <RowGroup>
        {priceItems.map((priceItem) => {
          const choice = choosePriceItem(line, priceItem);
          return (
            <PressableScale key={priceItem.id} onPress={() => onSelect(priceItem)}>
              {choice.needsQty ? (
                <LineSummary
                  title={priceItem.name}
                  detail={`${formatMoney(priceItem.unitCostCents, currency)} ${formatPriceUnit(choice.line.unit)} · you confirm the quantity`}
                />
              ) : (
                <LineSummary
                  title={priceItem.name}
                  amount={formatLineTotal(choice.line, currency)}
                  detail={formatLinePrice(choice.line, currency)}
                />
              )}
            </PressableScale>
          );
        })}
      </RowGroup>
    </>
  );
}
