import type { LineItem } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { RoundButton } from '@/components/ui';

import type { EstimateSheetProps } from '../sheetRequest';
import { LineFormSheet } from './LineFormSheet';
import { useLineActions } from './useLineActions';
import { useSaveLineItem } from './useSaveLineItem';

interface EditLineSheetProps extends EstimateSheetProps {
  /** The line as it was when the sheet opened. */
  lineItem: LineItem;
  /** Given when the sheet is one step of a review. */
  step?: { label: string; onNext: () => void };
}

export function EditLineSheet({
  estimate,
  lineItem,
  step,
  onOpenSheet,
  onClose,
}: EditLineSheetProps): ReactNode {
  const saveLineItem = useSaveLineItem(estimate, lineItem);
  const { duplicateLineItem, deleteLineItem } = useLineActions(estimate);
  const { scopeItemId } = lineItem;
  const leaveSheet = step?.onNext ?? onClose;

  function runAndLeave(action: () => void): void {
    action();
    leaveSheet();
  }

  return (
    <LineFormSheet
      estimate={estimate}
      initialLine={lineItem}
      subtitle={step?.label}
      actions={
        <>
          {scopeItemId && scopeItemId in estimate.scopeItems ? (
            <RoundButton
              icon="sliders"
              label="Change measurements"
              onPress={() => onOpenSheet({ type: 'scopeItem', scopeItemId })}
            />
          ) : null}
          <RoundButton
            icon="copy"
            label="Duplicate item"
            onPress={() => runAndLeave(() => duplicateLineItem(lineItem))}
          />
          <RoundButton
            icon="trash-2"
            iconColor="danger"
            label="Delete item"
            onPress={() => runAndLeave(() => deleteLineItem(lineItem))}
          />
        </>
      }
      onSkip={step?.onNext}
      onSubmit={saveLineItem}
      onSaved={leaveSheet}
      onClose={onClose}
    />
  );
}
