import { groupBy, uniqBy } from 'es-toolkit';

import type { EstimateContent } from './estimate';
import { findAssembly } from '../takeoff/assemblies';
import type { Assembly } from '../takeoff/assembly';
import { getSectionName } from '../takeoff/lines/expandScopeItem';
import type { StoredScopeItem } from '../takeoff/types';

export interface WorkCopy {
  scopeItem: StoredScopeItem;
  assembly: Assembly;
  sectionName: string;
}

/**
 * Lists the scope items that different authors added for one assembly in one section. Members who
 * work offline do not see each other's, whereas one author who repeats work means to.
 */
export function findRepeatedWork({ estimate, lineItems }: EstimateContent): WorkCopy[] {
  const billedIds = new Set(lineItems.map(({ scopeItemId }) => scopeItemId));
  const copies = Object.values(estimate.scopeItems).flatMap((scopeItem) => {
    const assembly = findAssembly(scopeItem.assemblyId);
    if (!assembly || scopeItem.isOptional || !billedIds.has(scopeItem.id)) return [];
    return { scopeItem, assembly, sectionName: getSectionName(assembly, scopeItem) };
  });
  return Object.values(
    groupBy(copies, ({ assembly, sectionName }) => `${assembly.id}/${sectionName.toLowerCase()}`),
  )
    .filter((group) => uniqBy(group, ({ scopeItem }) => scopeItem.addedBy).length > 1)
    .flat();
}
