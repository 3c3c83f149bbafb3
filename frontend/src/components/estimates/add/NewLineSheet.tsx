import { LINE_ITEM_DEFAULTS, type LineItemFields, type SectionKey } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { useProject } from '@/hooks/useProject';

import { LineFormSheet } from '../line/LineFormSheet';
import type { EstimateSheetProps } from '../sheetRequest';
import { useAddLines } from './useAddLines';
import { useNewLineDefaults } from './useNewLineDefaults';

export function NewLineSheet({
  estimate,
  section,
  onClose,
}: EstimateSheetProps & { section?: SectionKey }): ReactNode {
  const { trade } = useProject();
  const getDefaults = useNewLineDefaults(estimate, section);
  const addLines = useAddLines(estimate);
  const blankLine: LineItemFields = {
    ...LINE_ITEM_DEFAULTS,
    ...getDefaults('task'),
    trade,
    description: '',
    qty: 1,
    unit: 'each',
    unitPriceCents: 0,
    markupPct: 0,
    needsPrice: true,
  };

  return (
    <LineFormSheet
      estimate={estimate}
      initialLine={blankLine}
      isNew
      onSubmit={(line) => addLines([{ ...line, edited: false }]).length > 0}
      onSaved={() => {
        toast('Item added');
        onClose();
      }}
      onClose={onClose}
    />
  );
}
