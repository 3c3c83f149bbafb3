/** Charged once per job or visit, and neither labor nor material. */
export const FLAT_CHARGES = [
  'permit',
  'dumpster',
  'delivery',
  'service call',
  'mobilization',
  'lead safe',
];

/** Sold by the gallon. A price for one of these per square foot or linear foot is for applying it. */
export const COATINGS = [
  'paint',
  'primer',
  'stain',
  'seal',
  'varnish',
  'coating',
  'waterproofing',
  'caulk',
  'wax',
];

/** By the gallon, a painter's "Ceiling flat white" is paint. */
export const PAINTED_SURFACES = ['wall', 'ceiling', 'trim', 'door', 'cabinet'];

/** Qualifier groups that, after a preposition, describe the surroundings: "over the concrete slab". */
export const SURROUNDINGS_GROUPS = ['material', 'room', 'side', 'color', 'sizeClass', 'season'];
