import type { SeedContext } from './seedContext';

export async function seedLeads(_context: SeedContext): Promise<void> {}
