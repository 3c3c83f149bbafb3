import { CHARGES } from './charges';
import { EXTERIORS } from './exteriors';
import { FIXTURES } from './fixtures';
import { FLOORING } from './flooring';
import { GROUNDS } from './grounds';
import { HOUSEHOLD } from './household';
import { INTERIORS } from './interiors';
import { OPENINGS } from './openings';
import { PLANTS } from './plants';
import { ROOFING } from './roofing';

/**
 * Things that are bought or worked on, as groups of synonyms. Both names must have the same ones.
 * `a > b` says that a is a kind of b, so a price for working on b also covers a.
 */
export const OBJECTS = [
  CHARGES,
  EXTERIORS,
  FIXTURES,
  FLOORING,
  GROUNDS,
  HOUSEHOLD,
  INTERIORS,
  OPENINGS,
  PLANTS,
  ROOFING,
].join(';');
