import {
  PROJECT_STATUS_LABELS,
  PROJECT_STATUSES,
  projectFormSchema,
  TRADE_LABELS,
  TRADES,
  type Project,
  type ProjectFields,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AddressField } from '@/components/location/AddressField';
import {
  ActionButton,
  BottomBar,
  buildOptions,
  ControlledChips,
  ControlledField,
  ScrollContent,
  SectionLabel,
  useDiscardGuard,
} from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';

const STATUS_OPTIONS = buildOptions(PROJECT_STATUSES, PROJECT_STATUS_LABELS);

interface ProjectFormProps {
  /** Omitted for a new project. */
  project?: Project;
  onSubmit: (fields: ProjectFields) => void;
}

export function ProjectForm({ project, onSubmit }: ProjectFormProps): ReactNode {
  const { trades } = useOrganization();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      title: project?.title ?? '',
      customerName: project?.customerName ?? '',
      customerPhone: project?.customerPhone ?? '',
      customerEmail: project?.customerEmail ?? '',
      address: project?.address ?? '',
      lat: project?.lat ?? null,
      lng: project?.lng ?? null,
      trade: project?.trade ?? trades[0] ?? TRADES[0],
      status: project?.status ?? 'estimating',
    },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((fields) => {
    releaseGuard();
    onSubmit(fields);
  });

  return (
    <>
      <ScrollContent>
        <ControlledField
          control={control}
          name="title"
          label="Project name"
          placeholder="Maple Street roof"
        />
        <AddressField control={control} setValue={setValue} />
        <SectionLabel title="Customer" />
        <ControlledField
          control={control}
          name="customerName"
          label="Customer name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <ControlledField
          control={control}
          name="customerPhone"
          label="Phone"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <ControlledField
          control={control}
          name="customerEmail"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
        />
        <SectionLabel title="Job" />
        {project ? (
          <ControlledChips
            control={control}
            name="status"
            label="Status"
            options={STATUS_OPTIONS}
          />
        ) : null}
        <ControlledChips
          control={control}
          name="trade"
          label="Trade"
          options={buildOptions(union(trades, TRADES), TRADE_LABELS)}
        />
      </ScrollContent>
      <BottomBar>
        <ActionButton
          label={project ? 'Save changes' : 'Create project'}
          disabled={formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}
