import type { SeedContext } from './seedContext';

export async function seedPriceBook(_context: SeedContext): Promise<void> {}
