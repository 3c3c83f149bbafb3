import { inviteFormSchema } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Send } from 'react-feather';
import { FormProvider, useForm } from 'react-hook-form';

import { RoleOptions } from './RoleOptions';
import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { SelectField, TextField } from '../ui/fields';
import { ErrorNotice, Notice } from '../ui/Notice';

export function InviteForm(): ReactElement {
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', role: 'member' as const },
  });
  const invitation = useCallable('inviteMember', () => form.reset());
  return (
    <FormProvider {...form}>
      <form
        className="card stack"
        noValidate
        onSubmit={form.handleSubmit((invite) => invitation.mutate(invite))}
      >
        <h3>Invite a teammate</h3>
        <div className="invite-fields">
          <TextField
            name="email"
            label="Their email"
            type="email"
            autoComplete="off"
            readOnly={invitation.isPending}
          />
          <SelectField name="role" label="Role">
            <RoleOptions />
          </SelectField>
          <Button type="submit" variant="primary" icon={Send} isBusy={invitation.isPending}>
            Send invite
          </Button>
        </div>
        <ErrorNotice error={invitation.error} />
        {invitation.isSuccess && (
          <Notice tone="success">Invite sent to {invitation.variables.email}.</Notice>
        )}
      </form>
    </FormProvider>
  );
}
