import {
  formatMeasuredValue,
  formatNumber,
  measurementFormSchema,
  type Measurement,
  type MeasurementFields,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { toast } from 'sonner-native';
import type { z } from 'zod';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useSaveMeasurement } from './useSaveMeasurement';

export interface MeasurementFormState extends Pick<
  UseFormReturn<z.input<typeof measurementFormSchema>, unknown, MeasurementFields>,
  'control' | 'setValue' | 'setFocus'
> {
  isDirty: boolean;
  submitForm: () => void;
}

/** The form is cleared after each save, ready for the next measurement. */
export function useMeasurementForm(
  projectId: string,
  onSaved?: () => void,
  measurement?: Measurement,
): MeasurementFormState {
  const saveMeasurement = useSaveMeasurement(projectId);
  const { control, setValue, setFocus, reset, handleSubmit, formState } = useForm({
    resolver: zodResolver(measurementFormSchema),
    defaultValues: {
      label: measurement?.label ?? '',
      value: measurement ? formatNumber(measurement.value) : '',
      unit: measurement?.unit ?? 'ft',
    },
  });
  const submission = useAsyncAction(() =>
    handleSubmit((fields) => {
      saveMeasurement(fields, measurement);
      reset({ label: '', value: '', unit: fields.unit });
      toast.success(`Saved ${fields.label}: ${formatMeasuredValue(fields)}`);
      onSaved?.();
    })(),
  );
  return { control, setValue, setFocus, isDirty: formState.isDirty, submitForm: submission.run };
}
