import type { Measurement } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui';
import { useProject } from '@/hooks/useProject';

import { MeasurementForm } from './MeasurementForm';
import { useMeasurementForm } from './useMeasurementForm';

interface MeasurementSheetProps {
  /** Omitted for a new measurement. */
  measurement?: Measurement;
  onClose: () => void;
}

export function MeasurementSheet({ measurement, onClose }: MeasurementSheetProps): ReactNode {
  const project = useProject();
  const form = useMeasurementForm(project.id, onClose, measurement);
  return (
    <Sheet
      title={measurement ? 'Edit measurement' : 'New measurement'}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <MeasurementForm form={form} trade={project.trade} />
    </Sheet>
  );
}
