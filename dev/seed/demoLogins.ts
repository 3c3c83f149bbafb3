import type { Role } from '@gablebid/domain';

export const DEMO_PASSWORD = 'ridge-vent-42';

export function getDemoLogins(orgId: string): Record<Role, { email: string; displayName: string }> {
  return {
    admin: { email: `dana@${orgId}.example`, displayName: 'Dana Reyes' },
    member: { email: `marcus@${orgId}.example`, displayName: 'Marcus Bell' },
  };
}
