import type { LineItem } from './lineItem';
import { findAssembly } from '../takeoff/assemblies';
import { getSectionName } from '../takeoff/lines/expandScopeItem';
import type { ScopeItem } from '../takeoff/types';

export interface SectionKey {
  /** Empty for lines that have no section. */
  name: string;
  /** A section's optional lines form a section of their own, listed after the others. */
  isOptional: boolean;
}

export interface LineSection extends SectionKey {
  lineItems: LineItem[];
}

/** Two members can add a line with the same `sort`; the id gives every device the same order. */
export function sortLineItems(lineItems: readonly LineItem[]): LineItem[] {
  return [...lineItems].sort(
    (left, right) => left.sort - right.sort || (left.id < right.id ? -1 : 1),
  );
}

/** Groups sorted lines by section, in the order of each section's first line. */
export function groupIntoSections(sortedLineItems: readonly LineItem[]): LineSection[] {
  const includedSections = new Map<string, LineSection>();
  const optionalSections = new Map<string, LineSection>();
  for (const lineItem of sortedLineItems) {
    const { section: name, optional: isOptional } = lineItem;
    const sections = isOptional ? optionalSections : includedSections;
    const section = sections.get(name);
    if (section) section.lineItems.push(lineItem);
    else sections.set(name, { name, isOptional, lineItems: [lineItem] });
  }
  return [...includedSections.values(), ...optionalSections.values()];
}

export function getNextSort(lineItems: readonly LineItem[]): number {
  return Math.max(-1, ...lineItems.map(({ sort }) => sort)) + 1;
}

export function formatSectionTitle({ name, isOptional }: SectionKey): string {
  if (isOptional) return name ? `Optional · ${name}` : 'Optional add-ons';
  return name || 'Items';
}

export function listSectionLineItems(
  sections: readonly LineSection[],
  key: SectionKey,
): LineItem[] {
  const section = sections.find(
    ({ name, isOptional }) => name === key.name && isOptional === key.isOptional,
  );
  return section?.lineItems ?? [];
}

export function isInSection({ section, optional }: LineItem, key: SectionKey): boolean {
  return section === key.name && optional === key.isOptional;
}

export function isScopeItemInSection(scopeItem: ScopeItem, key: SectionKey): boolean {
  const assembly = findAssembly(scopeItem.assemblyId);
  const name = assembly && getSectionName(assembly, scopeItem);
  return name === key.name && Boolean(scopeItem.isOptional) === key.isOptional;
}
