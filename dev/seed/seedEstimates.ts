import type { SeedContext } from './seedContext';

export async function seedEstimates(_context: SeedContext): Promise<void> {}
