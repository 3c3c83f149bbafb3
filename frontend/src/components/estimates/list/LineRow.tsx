import { formatLinePrice, formatLineTotal, type LineItem } from '@gablebid/domain';
import { memo, type ReactNode } from 'react';

import { PressableScale, StatusBadge } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useOrganization } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasFailedWrite } from '@/store/syncSelectors';

import { LineBadges } from '../LineBadges';
import { LineSummary } from '../LineSummary';

interface LineRowProps {
  projectId: string;
  lineItemId: string;
  onPress: (lineItem: LineItem) => void;
}

/** Subscribes to its own line, so that an edit renders neither the list nor the other rows. */
export const LineRow = memo(function LineRow({
  projectId,
  lineItemId,
  onPress,
}: LineRowProps): ReactNode {
  const { currency } = useOrganization();
  const lineItem = useDocument('lineItems', lineItemId, projectId);
  const hasFailed = useAppSelector((state) => selectHasFailedWrite(state, 'lineItems', lineItemId));
  if (!lineItem) return null;

  return (
    <PressableScale onPress={() => onPress(lineItem)} testID="line-row">
      <LineSummary
        title={lineItem.description}
        amount={formatLineTotal(lineItem, currency)}
        detail={formatLinePrice(lineItem, currency)}
      >
        <LineBadges line={lineItem} />
        {hasFailed ? <StatusBadge label="failed" tone="danger" /> : null}
      </LineSummary>
    </PressableScale>
  );
});
