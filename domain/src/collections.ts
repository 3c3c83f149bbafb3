import type { Member, Organization } from './accounts';
import type { AiRequest } from './ai';
import type { Finding } from './analysis';
import type { Capture, Measurement } from './captures';
import type { ProjectDocument } from './documents';
import type { Estimate, LineItem } from './estimates';
import type { PriceItem } from './priceBook';
import type { Project } from './projects';
import type { Lead, ReceptionistConfig } from './receptionist';
import type { Mask, Visualization } from './visualizations';

/** The top-level Firestore collections that members can read, with their document types. */
export interface Collections {
  organizations: Organization;
  members: Member;
  projects: Project;
  priceItems: PriceItem;
  leads: Lead;
  receptionistConfigs: ReceptionistConfig;
  captures: Capture;
  measurements: Measurement;
  findings: Finding;
  estimates: Estimate;
  lineItems: LineItem;
  visualizations: Visualization;
  masks: Mask;
  documents: ProjectDocument;
  aiRequests: AiRequest;
}

export type CollectionName = keyof Collections;

export const ORGANIZATION_COLLECTIONS = [
  'organizations',
  'members',
  'projects',
  'priceItems',
  'leads',
  'receptionistConfigs',
] as const;

export const PROJECT_COLLECTIONS = [
  'captures',
  'measurements',
  'findings',
  'estimates',
  'lineItems',
  'visualizations',
  'masks',
  'documents',
  'aiRequests',
] as const;

export type OrganizationCollectionName = (typeof ORGANIZATION_COLLECTIONS)[number];

export type ProjectCollectionName = (typeof PROJECT_COLLECTIONS)[number];
