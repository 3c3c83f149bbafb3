import {
  formatCount,
  formatPercent,
  LINE_KINDS,
  markupFormSchema,
  type LineItem,
  type LineKind,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton, ControlledField, FieldRow, Sheet, showUndoToast } from '@/components/ui';
import { buildUpdate } from '@/store/writes';

import { DECIMAL_FIELD_PROPS } from '../decimalFieldProps';
import type { EstimateSheetProps } from '../sheetRequest';
import { useEstimateWrite } from '../useEstimateWrite';
import { useLineItems } from '../useLineItems';

const FIELD_LABELS: Record<LineKind, string> = { task: 'All tasks', material: 'All materials' };

function describeCurrentMarkup(lineItems: readonly LineItem[], kind: LineKind): string {
  const markups = lineItems
    .filter((lineItem) => lineItem.kind === kind)
    .map(({ markupPct }) => markupPct);
  if (markups.length === 0) return 'None in this estimate';
  return `Now ${uniq([Math.min(...markups), Math.max(...markups)])
    .map(formatPercent)
    .join(' to ')}`;
}

export function MarkupSheet({ estimate, onClose }: EstimateSheetProps): ReactNode {
  const writeEstimate = useEstimateWrite();
  const lineItems = useLineItems(estimate);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(markupFormSchema),
    defaultValues: { task: '', material: '' },
  });

  const submitForm = handleSubmit((markupByKind) => {
    const changes = lineItems.flatMap((before) => {
      const markupPct = markupByKind[before.kind] ?? before.markupPct;
      return markupPct === before.markupPct ? [] : [{ before, after: { ...before, markupPct } }];
    });
    const writes = changes.map(({ before, after }) => buildUpdate('lineItems', before, after));
    if (!writeEstimate('Edit markup', estimate, writes)) return;
    onClose();
    if (changes.length === 0) return;
    showUndoToast(`Markup changed on ${formatCount(changes.length, 'item')}`, () =>
      writeEstimate(
        'Restore markup',
        estimate,
        changes.map(({ before, after }) => buildUpdate('lineItems', after, before)),
      ),
    );
  });

  return (
    <Sheet
      title="Markup for all items"
      subtitle="Leave a field empty to keep those items as they are."
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FieldRow>
        {LINE_KINDS.map((kind) => (
          <ControlledField
            key={kind}
            control={control}
            name={kind}
            label={FIELD_LABELS[kind]}
            placeholder="20%"
            hint={describeCurrentMarkup(lineItems, kind)}
            {...DECIMAL_FIELD_PROPS}
          />
        ))}
      </FieldRow>
      <ActionButton label="Apply markup" onPress={submitForm} />
    </Sheet>
  );
}
