import {
  CAPTURE_DEFAULTS,
  formatNumber,
  type Measurement,
  type MeasurementFields,
} from '@gablebid/domain';

import { useCreateProjectChild, useWrite } from '@/hooks/useWrite';
import { buildCreate, buildUpdate } from '@/store/writes';

/** Returns a function that updates `existing`, or creates a measurement together with its capture. */
export function useSaveMeasurement(
  projectId: string,
): (fields: MeasurementFields, existing?: Measurement) => void {
  const write = useWrite();
  const createProjectChild = useCreateProjectChild();

  return function saveMeasurement(fields, existing) {
    if (existing) {
      // The form shows a rounded value, which must not replace the exact one.
      const { value } =
        formatNumber(fields.value) === formatNumber(existing.value) ? existing : fields;
      write(`Edit ${fields.label}`, [buildUpdate('measurements', existing, { ...fields, value })]);
      return;
    }
    const child = createProjectChild(projectId);
    write(`Add ${fields.label}`, [
      buildCreate('captures', {
        ...child,
        ...CAPTURE_DEFAULTS,
        kind: 'measurement',
        uploadState: 'done',
      }),
      buildCreate('measurements', { ...child, ...fields, captureId: child.id }),
    ]);
  };
}
