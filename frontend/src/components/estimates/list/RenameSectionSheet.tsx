import {
  isInSection,
  isScopeItemInSection,
  sectionFormSchema,
  type SectionKey,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton, ControlledField, Sheet } from '@/components/ui';
import { buildScopeItemsUpdate, buildUpdate } from '@/store/writes';

import type { EstimateSheetProps } from '../sheetRequest';
import { useEstimateWrite } from '../useEstimateWrite';
import { useLineItems } from '../useLineItems';

export function RenameSectionSheet({
  estimate,
  section,
  onClose,
}: EstimateSheetProps & { section: SectionKey }): ReactNode {
  const writeEstimate = useEstimateWrite();
  const sectionLineItems = useLineItems(estimate).filter((line) => isInSection(line, section));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: { name: section.name },
  });

  const submitForm = handleSubmit(({ name }) => {
    // A recalculation takes the section from the scope item, so it is renamed with its lines.
    const scopeItems = mapValues(estimate.scopeItems, (scopeItem) =>
      isScopeItemInSection(scopeItem, section) ? { ...scopeItem, section: name } : scopeItem,
    );
    writeEstimate('Rename estimate section', estimate, [
      ...sectionLineItems.map((lineItem) => buildUpdate('lineItems', lineItem, { section: name })),
      buildScopeItemsUpdate(estimate, scopeItems),
    ]);
    onClose();
  });

  return (
    <Sheet title="Rename section" isDirty={formState.isDirty} onClose={onClose}>
      <ControlledField
        control={control}
        name="name"
        label="Section name"
        placeholder="Living room"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ActionButton label="Save" onPress={submitForm} />
    </Sheet>
  );
}
