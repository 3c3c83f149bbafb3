import type { SeedContext } from './seedContext';

export async function seedCaptures(_context: SeedContext): Promise<void> {}
