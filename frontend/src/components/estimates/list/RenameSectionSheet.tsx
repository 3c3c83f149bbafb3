import {
  isInSection,
  isScopeItemInSection,
  sectionFormSchema,
  type SectionKey,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton, ControlledField, Sheet } from '@/components/ui';
import { buildMapEntryUpdate, buildUpdate } from '@/store/writes';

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
    const scopeItems = Object.values(estimate.scopeItems).filter((scopeItem) =>
      isScopeItemInSection(scopeItem, section),
    );
    writeEstimate('Rename estimate section', estimate, [
      ...sectionLineItems.map((lineItem) => buildUpdate('lineItems', lineItem, { section: name })),
      ...scopeItems.map((scopeItem) =>
        buildMapEntryUpdate('estimates', estimate, {
          field: 'scopeItems',
          key: scopeItem.id,
          value: { ...scopeItem, section: name },
        }),
      ),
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
