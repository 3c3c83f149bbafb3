import type { EpochMs, OrganizationChild, Trade } from '../core';

export const PLAN_STATUSES = ['trial', 'active', 'past_due', 'canceled'] as const;

export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const PLAN_STATUS_LABELS: Record<PlanStatus, string> = {
  trial: 'Trial',
  active: 'Active',
  past_due: 'Past due',
  canceled: 'Canceled',
};

export interface BusinessDetails {
  phone: string | null;
  email: string | null;
  address: string | null;
  licenseNumber: string | null;
  logoKey: string | null;
}

/** Written only by the server. `orgId` equals `id`, so it is queried like every other collection. */
export interface Organization extends OrganizationChild, BusinessDetails {
  name: string;
  trades: Trade[];
  planStatus: PlanStatus;
  /** E.164 format. */
  receptionistNumber: string | null;
  /** ISO 4217 code. */
  currency: string;
  /** IANA name. */
  timeZone: string;
  /** Default for new estimates. */
  taxPct: number;
  terms: string;
  createdAt: EpochMs;
}

export const ORGANIZATION_DEFAULTS = {
  planStatus: 'trial',
  receptionistNumber: null,
  phone: null,
  email: null,
  address: null,
  licenseNumber: null,
  logoKey: null,
  taxPct: 0,
  terms: '',
} satisfies Partial<Organization>;

export function isPlanActive(planStatus: PlanStatus): planStatus is 'trial' | 'active' {
  return planStatus === 'trial' || planStatus === 'active';
}
