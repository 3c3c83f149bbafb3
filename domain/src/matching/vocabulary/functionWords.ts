/** Words that say what a price covers. */
export const SCOPE_MARKERS = `
  labor, labor only, install only, installation only, crew time, man hour, customer supplied,
  owner supplied, customer provided, owner provided, client supplied, material not included,
  material extra, no material, excluding material, exclude material, excl material,
  without material, material excluded, plus material, material by, material separate,
  material billed separately, part extra, plus part, part not included;
  material, material only, supply, supply only, part, furnish, provide, product, no labor,
    labor not included, excluding labor, excl labor, without labor, labor extra, not installed,
    installation not included, install not included, installation extra, no install;
  installed, labor and material, material and labor, labor material, material labor,
  part and labor, turnkey, turn key, all in, including material, material included,
  with material, include material, including labor, labor included, with labor, include labor,
  including paint, paint included, include paint, with installation, with install,
  including installation, including install, include installation, installation included,
  delivered and spread, in place, applied, laid`;

/** What follows one of these says where, why or with what, and not what the name is. */
export const PREPOSITIONS = `
  for, on, in, at, to, from, with, over, under, along, around, between, behind, above, below,
  near, where, after, before, by, via, using, including, include, onto, into, throughout, during,
  due, against, beside, across, per, of`;

export const NEGATIONS = `without, no, non, not, excluding, exclude`;

/** Words that never tell two price items apart: grammar, positions, packaging and sales talk. */
export const STOP_WORDS = `
  and; or;
  a, an, the, as, is, be, are, it, its, that, this, all, any, both, up, out, off, down, x, only,
  each, ea, new, old, existing, damaged, broken, rotted, rotten, worn, loose, missing, failed,
  cracked, peeling, leaking, leaky, torn, sagging, leaning, clogged, fogged, dead, dirty, needed,
  required, necessary, approx, approximately, about, complete, full, entire, whole, final, misc,
  miscellaneous, various, assorted, typical, match, matching, selected, tbd, etc, other, same,
  north, south, east, west, northeast, northwest, southeast, southwest, front, rear, back, side,
  left, right, upstairs, downstairs, main, master, primary, guest, backyard, elevation, slope,
  area, section, room, site, job, jobsite, perimeter, surface, spot, location, customer, owner,
  client, homeowner, tenant, service, work, charge, fee, cost, price, rate, flat rate, flat fee,
  surcharge, upcharge, adder, allowance, add, add on, rental, item, unit, type, style, kit,
  system, package, series, quality, professional, pro, color, size, method, practice, bundle,
  roll, box, carton, sheet, piece, bag, pallet, pail, bucket, tube, can, pack, case, bulk, load,
  square, sq, sqft, sf, lf, ft, foot, feet, linear, lin, yd, cubic, cy, inch, gallon, gal, lb,
  ton, hour, hr, hourly, visit, high, wide, long, thick, height, width, diameter, dia, dbh,
  pitch, coat, layer, story, year, luxury, lifetime, seamless, continuous, heavy duty,
  lightweight, all purpose, delivered, included, hidden, shredded, double shredded,
  triple shredded, double ground, dyed, screened, primed, prefinished, low e, energy star,
  resistant, low expansion, expanding, premixed, ready mix, ready mixed, waterproof, rigid core,
  wear layer, pair, decorative, plus, max, ultra, select, classic, elite, advanced, original,
  brand, blend, multi purpose, washed, compliance, setup, crew, average, each way, nursery,
  container, potted, overgrown, mature, slow release, granular, around house, where needed, if,
  when, then, than, also, we, our, your, their, will, have, has`;
