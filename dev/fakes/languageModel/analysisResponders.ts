import type { Responders } from './responders';

export const analysisResponders: Responders = {};
