/**
 * Nouns that identify a name only when it has no object or material. `!a` always does, because it
 * makes another product of an object: a "faucet cover" is no faucet.
 */
export const GENERIC_NOUNS = `
  air;
  apartment, condo;
  bar;
  barrier;
  bed, flower bed;
  block;
  board;
  channel;
  coil;
  construction;
  !cover;
  debris, waste;
  dirt;
  eave;
  floor, flooring;
  gap;
  grease;
  ground;
  !guard;
  !gun;
  hip;
  hole;
  house, home, residence, property, building, townhouse;
  joint;
  land;
  leaf, leave;
  line;
  lot;
  mat;
  membrane;
  mix;
  moisture;
  pane;
  panel;
  parking, parking lot;
  photo;
  plate;
  protection;
  rake;
  ring;
  roof, roofing;
  rough opening;
  run;
  slab;
  spoil;
  top;
  trunk;
  water;
  yard, landscape, landscaping, garden;
  zone`;
