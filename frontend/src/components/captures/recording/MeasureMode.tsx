import { formatMeasuredValue } from '@gablebid/domain';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import {
  AppText,
  ListRow,
  RowGroup,
  ScrollContent,
  SectionLabel,
  useDiscardGuard,
} from '@/components/ui';
import { useProjectChildren } from '@/hooks/useDocuments';

import { CaptureLayout, type CaptureModeProps } from './CaptureLayout';
import { MeasurementForm } from '../measurements/MeasurementForm';
import { useMeasurementForm } from '../measurements/useMeasurementForm';

const RECENT_MEASUREMENT_COUNT = 3;

export function MeasureMode({ project, mode }: CaptureModeProps): ReactNode {
  const form = useMeasurementForm(project.id);
  const measurements = useProjectChildren('measurements', project.id);
  const recentMeasurements = orderBy(measurements, ['createdAt'], ['desc']).slice(
    0,
    RECENT_MEASUREMENT_COUNT,
  );
  useDiscardGuard(form.isDirty);

  return (
    <CaptureLayout project={project} mode={mode} isDirty={form.isDirty}>
      <ScrollContent>
        <MeasurementForm form={form} trade={project.trade} />
        {recentMeasurements.length > 0 ? (
          <>
            <SectionLabel title="Latest measurements" />
            <RowGroup>
              {recentMeasurements.map((measurement) => (
                <ListRow
                  key={measurement.id}
                  title={measurement.label}
                  trailing={
                    <AppText color="textSecondary" isTabular>
                      {formatMeasuredValue(measurement)}
                    </AppText>
                  }
                />
              ))}
            </RowGroup>
          </>
        ) : null}
      </ScrollContent>
    </CaptureLayout>
  );
}
