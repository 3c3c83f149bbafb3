import type { Responders } from './responders';

export const receptionistResponders: Responders = {};
