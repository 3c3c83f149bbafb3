/** Milliseconds since the Unix epoch. Numbers survive JSON persistence; Firestore Timestamps do not. */
export type EpochMs = number;

export interface OrganizationChild {
  id: string;
  orgId: string;
}

export interface ProjectChild extends OrganizationChild {
  projectId: string;
  /** User id of the member who created the document. */
  createdBy: string;
  createdAt: EpochMs;
}
