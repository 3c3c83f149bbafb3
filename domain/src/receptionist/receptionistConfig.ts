import type { OrganizationChild } from '../core';

/** `id` equals `orgId`. */
export interface ReceptionistConfig extends OrganizationChild {
  enabled: boolean;
  greeting: string;
  services: string[];
  questions: string[];
}
