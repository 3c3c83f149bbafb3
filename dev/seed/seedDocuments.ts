import type { SeedContext } from './seedContext';

export async function seedDocuments(_context: SeedContext): Promise<void> {}
