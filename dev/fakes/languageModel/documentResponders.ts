import type { Responders } from './responders';

export const documentResponders: Responders = {};
