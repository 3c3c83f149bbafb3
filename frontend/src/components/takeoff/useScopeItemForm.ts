import {
  buildScopeFormSchema,
  buildScopeFormValues,
  recalculateLines,
  type Assembly,
  type Estimate,
  type Recalculation,
  type ScopeFormValues,
  type StoredScopeItem,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { useLineItems } from '@/components/estimates/useLineItems';
import { useDocuments } from '@/hooks/useDocuments';

export type ScopeFormControl = Control<ScopeFormValues, unknown, StoredScopeItem>;

interface ScopeItemForm {
  form: UseFormReturn<ScopeFormValues, unknown, StoredScopeItem>;
  /** What saving would do; null while the form is incomplete or invalid. */
  preview: Recalculation | null;
}

export function useScopeItemForm(
  estimate: Estimate,
  assembly: Assembly,
  scopeItem: StoredScopeItem,
): ScopeItemForm {
  const { scopeItems } = estimate;
  const lineItems = useLineItems(estimate);
  const priceItems = useDocuments('priceItems');
  const schema = useMemo(
    () => buildScopeFormSchema(assembly, scopeItem, scopeItems),
    [assembly, scopeItem, scopeItems],
  );
  const defaultValues = useMemo(
    () => buildScopeFormValues(assembly, scopeItem),
    [assembly, scopeItem],
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // Deferred, so that pricing the preview does not delay the typed character.
  const formValues = useDeferredValue(useWatch({ control: form.control }));
  const preview = useMemo(() => {
    const { data } = schema.safeParse(formValues);
    return data
      ? recalculateLines({ scopeItems, scopeChanges: { [data.id]: data }, lineItems }, priceItems)
      : null;
  }, [schema, formValues, scopeItems, lineItems, priceItems]);

  // One field can answer another's error, as a footprint does for a missing roof area.
  const {
    trigger,
    formState: { isSubmitted },
  } = form;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [formValues, isSubmitted, trigger]);

  return { form, preview };
}
