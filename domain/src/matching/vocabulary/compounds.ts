/** Phrases whose words mean something else alone, as `spellings => words`. */
export const COMPOUNDS = `
  step flashing => step flash flashing; counter flashing => counter flash flashing;
  box vent => box vent style vent; wall flashing => flashing;
  wall cabinet, wall cab => upper cabinet; wall mount, wall mounting, wall mounted => mount;
  picture window => fixed pane window; pocket window => insert window;
  slab door, door slab => slab only door; garage door, overhead door => overhead door;
  t molding, t mold, t mldg, t moulding => tmolding transition; reducer, reducer strip => reducer transition;
  eggshell finish => eggshell; satin finish => satin; flat finish, matte finish => flat;
  gloss finish => gloss; smooth finish => smooth; stain block, stain blocking, stain blocker => stainblocking;
  paint and primer, paint primer => paint; hardwood plank, wood plank => hardwood;
  gutter corner, gutter miter => corner; siding corner => corner; siding starter => starter;
  window and door foam, window foam => foam; window flashing tape => flashing tape;
  window and door sealant, window and door caulk, window sealant, window caulk => caulk;
  crusher run, road base, paver base, base rock, base stone, base material => base gravel;
  paver sand, bedding sand, leveling sand, concrete sand, coarse sand, setting sand => bedding sand;
  post mix, post concrete, post hole concrete => concrete; walk gate => gate; paver patio, patio paver => paver;
  synthetic turf, synthetic grass => artificial turf; grass seed, lawn seed, turf seed => seed;
  lawn fertilizer, turf fertilizer => fertilizer; grass cutting, cut grass, lawn cut, grass cut, lawn cutting => mow lawn;
  debris removal, remove debris, waste removal => haul debris; stain removal, remove stain => remove discoloration;
  clear gutter => clean gutter; clear leaves, clear debris => clean debris; clear downspout => flush downspout;
  clear drain, clear clog => unclog drain; maid, housekeeping, housecleaning, janitorial => clean house`;
