import {
  formatLineCategory,
  formatLinePrice,
  formatLineTotal,
  type LineItem,
} from '@gablebid/domain';
import type { ReactNode } from 'react';

import { Notice, RowGroup, Sheet } from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';

import { OriginBadge } from '../LineBadges';
import { LineSummary } from '../LineSummary';
import { CalculationCard } from './CalculationCard';

export function FinalLineSheet({
  lineItem,
  onClose,
}: {
  lineItem: LineItem;
  onClose: () => void;
}): ReactNode {
  const { currency } = useOrganization();
  return (
    <Sheet
      title={lineItem.description}
      subtitle={formatLineCategory(lineItem)}
      titleAccessory={<OriginBadge line={lineItem} />}
      onClose={onClose}
    >
      <RowGroup>
        <LineSummary
          title="Line total"
          amount={formatLineTotal(lineItem, currency)}
          detail={formatLinePrice(lineItem, currency)}
        />
      </RowGroup>
      <CalculationCard line={lineItem} projectId={lineItem.projectId} />
      <Notice
        tone="neutral"
        icon="lock"
        message="This version is final"
        detail="Tap Revise to change it in a new draft."
      />
    </Sheet>
  );
}
