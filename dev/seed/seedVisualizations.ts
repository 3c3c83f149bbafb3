import type { SeedContext } from './seedContext';

export async function seedVisualizations(_context: SeedContext): Promise<void> {}
