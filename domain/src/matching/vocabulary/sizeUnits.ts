/** Units of the sizes within a name: dimension, base units in one unit, and singular spellings. */
export const SIZE_UNITS: [dimension: string, scale: number, spellings: string][] = [
  ['length', 1, `", '', in, inch, " cal`],
  ['length', 12, "', ft, foot, feet, lf, lin ft"],
  ['millimeters', 1, 'mm'],
  ['mils', 1, 'mil'],
  ['gauge', 1, 'ga, gauge'],
  ['area', 1, 'sf, sqft, sq ft, square feet, square foot'],
  ['area', 100, 'sq, square'],
  ['area', 43_560, 'acre, ac'],
  ['volume', 1, 'yd, yard, cy, cuyd, cu yd, cubic yard'],
  ['volume', 1 / 27, 'cf, cuft, cu ft, cubic feet, cubic foot'],
  ['liquid', 1, 'g, gal, gallon'],
  ['liquid', 1 / 4, 'qt, quart'],
  ['weight', 1 / 16, 'oz, ounce'],
  ['weight', 1, '#, lb, pound'],
  ['weight', 2000, 'ton'],
  ['years', 1, 'yr, year'],
  ['minutes', 1, 'min, minute'],
  ['hours', 1, 'hr, hour'],
  ['coats', 1, 'coat'],
  ['layers', 1, 'layer, lyr, ply'],
  ['stories', 1, 'story, storey, stories, sty'],
  ['bedrooms', 1, 'bedroom, bed, br, bdrm'],
  ['bathrooms', 1, 'bathroom, bath, ba'],
  ['panels', 1, 'panel, pnl, lite'],
  ['cars', 1, 'car'],
  ['workers', 1, 'man, person'],
  ['zones', 1, 'zone, station'],
  ['seats', 1, 'seat, seater'],
  ['gangs', 1, 'gang'],
  ['grit', 1, 'grit'],
  ['airflow', 1, 'cfm'],
  ['flush', 1, 'gpf'],
  ['watts', 1, 'watt'],
  ['ways', 1, 'way'],
  ['pack', 1, 'pk, pack, ct, count, pcs'],
  ['parts', 1, 'pc, piece, bdl, bundle'],
  ['current', 1, 'a, amp'],
  ['voltage', 1, 'v, volt'],
  ['power', 1, 'hp'],
  ['pressure', 1, 'psi'],
  ['percent', 1, '%'],
];

/** Ratings that precede their number, as in "R-19" and "#30", with the dimension of each. */
export const DIMENSION_PREFIXES: Record<string, string | null> = {
  // Pounds of felt, gallons of a nursery pot or a gauge of screw.
  '#': null,
  r: 'rValue',
  merv: 'merv',
  level: 'level',
  class: 'class',
  schedule: 'schedule',
  sch: 'schedule',
};

export const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  single: 1,
  two: 2,
  double: 2,
  second: 2,
  three: 3,
  third: 3,
  four: 4,
  five: 5,
  six: 6,
  eight: 8,
  ten: 10,
};

/** What a name means when it states no number: a plain "Tear-off" is of one layer. */
export const DEFAULT_SIZES: Record<string, number> = { layers: 1, stories: 1, coats: 2 };
