import { z } from 'zod';

import type { Member } from '../accounts';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  LIMITS,
  optionalEmailSchema,
  tradeSchema,
  type EpochMs,
  type OrganizationChild,
} from '../core';

export const PROJECT_STATUSES = [
  'lead',
  'estimating',
  'proposed',
  'won',
  'lost',
  'archived',
] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  lead: 'Lead',
  estimating: 'Estimating',
  proposed: 'Proposed',
  won: 'Won',
  lost: 'Lost',
  archived: 'Archived',
};

export const projectFormSchema = z.object({
  title: buildRequiredTextSchema('Give the project a name.', LIMITS.maxNameLength),
  customerName: buildRequiredTextSchema('Enter the customer’s name.', LIMITS.maxNameLength),
  customerPhone: buildOptionalTextSchema(LIMITS.maxPhoneLength),
  customerEmail: optionalEmailSchema,
  address: buildOptionalTextSchema(LIMITS.maxAddressLength),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  trade: tradeSchema,
  status: z.enum(PROJECT_STATUSES),
});

export type ProjectFields = z.output<typeof projectFormSchema>;

/** Figures for project lists, maintained by triggers. */
export interface ProjectSummary {
  totalCents: number | null;
  captureCount: number;
  coverKey: string | null;
}

export const EMPTY_PROJECT_SUMMARY: ProjectSummary = {
  totalCents: null,
  captureCount: 0,
  coverKey: null,
};

export interface Project extends OrganizationChild, ProjectFields {
  summary: ProjectSummary;
  createdBy: string;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

export function canDeleteProject(project: Project, member: Member): boolean {
  return member.role === 'admin' || project.createdBy === member.userId;
}
