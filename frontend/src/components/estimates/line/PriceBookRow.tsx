import { hasBookPrice, hasBookUnit, type LineItemFields } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, ListRow, SwitchRow } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { spacing } from '@/theme';

interface PriceBookRowProps {
  line: LineItemFields;
  /** Omitted for a new line, which has nothing to match yet. */
  onChoose?: () => void;
  shouldSaveToBook: boolean;
  onToggleSaveToBook: (shouldSaveToBook: boolean) => void;
}

/** The line's price book item, and the offer to save a price that the book does not hold. */
export function PriceBookRow({
  line,
  onChoose,
  shouldSaveToBook,
  onToggleSaveToBook,
}: PriceBookRowProps): ReactNode {
  const priceItem = useDocument('priceItems', line.priceItemId);
  const isBookPrice = priceItem !== undefined && hasBookPrice(line, priceItem);
  const isUpdate = priceItem !== undefined && hasBookUnit(line, priceItem);
  const linkStatus = isBookPrice ? 'From your price book' : 'Differs from your price book';

  return (
    <View style={styles.rows}>
      {onChoose ? (
        <ListRow
          icon="book-open"
          title={priceItem?.name ?? 'Price book'}
          subtitle={priceItem ? linkStatus : 'Use one of your prices'}
          trailing={
            <ActionButton
              label={priceItem ? 'Change' : 'Choose'}
              variant="text"
              isCompact
              onPress={onChoose}
            />
          }
        />
      ) : null}
      {/* In the price book, a cost of 0 means that the item needs a price. */}
      {isBookPrice || line.unitPriceCents === 0 ? null : (
        <SwitchRow
          icon="save"
          title={isUpdate ? 'Update price book' : 'Save to price book'}
          subtitle="Use this price next time"
          value={shouldSaveToBook}
          onChange={onToggleSaveToBook}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
