import { ROLE_LABELS, ROLES } from '@gablebid/domain';
import type { ReactElement } from 'react';

export function RoleOptions(): ReactElement[] {
  return ROLES.map((role) => (
    <option key={role} value={role}>
      {ROLE_LABELS[role]}
    </option>
  ));
}
