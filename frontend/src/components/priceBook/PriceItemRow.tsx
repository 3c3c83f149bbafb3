import type { PriceItem } from '@gablebid/domain';
import { memo, type ReactNode } from 'react';

import { Icon, PressableScale, StatusBadge } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasFailedWrite } from '@/store/syncSelectors';

import { PriceItemSummary } from './PriceItemSummary';

interface PriceItemRowProps {
  priceItem: PriceItem;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  onPress: (priceItem: PriceItem) => void;
}

export const PriceItemRow = memo(function PriceItemRow({
  priceItem,
  isChecked,
  onPress,
}: PriceItemRowProps): ReactNode {
  const hasFailedWrite = useAppSelector((state) =>
    selectHasFailedWrite(state, 'priceItems', priceItem.id),
  );
  const isCheckbox = isChecked !== undefined;
  return (
    <PressableScale
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress(priceItem)}
    >
      <PriceItemSummary
        priceItem={priceItem}
        leading={
          isCheckbox ? (
            <Icon
              name={isChecked ? 'check-circle' : 'circle'}
              color={isChecked ? 'primary' : 'textMuted'}
              size={22}
            />
          ) : null
        }
        badge={hasFailedWrite ? <StatusBadge label="failed" tone="danger" /> : null}
      />
    </PressableScale>
  );
});
