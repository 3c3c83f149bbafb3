import { findRepeatedWork, formatScopeInputs } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/ui';
import { useDocuments } from '@/hooks/useDocuments';

import type { EstimateSheetProps } from '../sheetRequest';
import { useLineItems } from '../useLineItems';

export function RepeatedWorkMenu({
  estimate,
  onOpenSheet,
  onClose,
}: EstimateSheetProps): ReactNode {
  const members = useDocuments('members');
  const copies = findRepeatedWork({ estimate, lineItems: useLineItems(estimate) });

  function formatAuthor(addedBy: string | undefined): string {
    if (!addedBy) return 'from the captures';
    return `by ${members.find(({ userId }) => userId === addedBy)?.displayName ?? 'a teammate'}`;
  }

  return (
    <MenuSheet
      title="Added more than once"
      subtitle="Open one to remove it, or to give it its own section name."
      onClose={onClose}
      actions={copies.map(({ scopeItem, assembly, sectionName }, index) => ({
        title: `${index + 1}. ${sectionName}, ${formatAuthor(scopeItem.addedBy)}`,
        subtitle: formatScopeInputs(assembly, scopeItem),
        icon: 'layers',
        onPress: () => onOpenSheet({ type: 'scopeItem', scopeItemId: scopeItem.id }),
      }))}
    />
  );
}
