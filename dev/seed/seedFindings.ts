import type { SeedContext } from './seedContext';

export async function seedFindings(_context: SeedContext): Promise<void> {}
