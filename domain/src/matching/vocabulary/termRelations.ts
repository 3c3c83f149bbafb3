/** Reads entries of the form `term id: term id, term id`, separated by semicolons. */
function parseRelations(entries: string): Map<string, string[]> {
  return new Map(
    entries.split(';').map((entry) => {
      const [id = '', ...relatedIds] = entry.trim().split(/[:,]\s+/);
      return [id, relatedIds];
    }),
  );
}

/** What the price of the main work is taken to include: "Tear off and haul away". */
export const INCIDENTAL_STEPS = parseRelations(`
  remove: haul, cleanup, scrape, chipping; replace: remove, haul, test; reset: remove;
  install: delivery, test, fabricate, compaction, stake; excavate: haul, topsoil;
  prune: haul, cleanup, shape; haul: debris; cleanup: haul, debris; clean: haul, prep, detergent;
  paint: prep, mask; stain: seal; prep: mask, sand, repair, caulk;
  scrape: sand, prep, paint, exterior; refinish: sand, hardwood; recoat: buff, hardwood;
  repoint: mortar; regrade: prep, level, topsoil; mow: edging, prune, blow; test: certify;
  touch up: paint; dumpster: haul, delivery; permit: inspect;
  service call: diagnose, minimum, mobilization; cricket: frame; niche: frame; fertilizer: treat;
  herbicide: treat, weed; preemergent: treat, weed, herbicide; chipping: limb, haul`);

/** Parts that are worked on together with the main object: "Remove carpet and pad". */
export const ACCESSORIES = parseRelations(`
  carpet: pad, tack strip; door: frame; tile: grout, thinset; gutter: downspout, hanger;
  trim: baseboard`);

/** What a part belongs to, which a name may leave out: "Deck railing" is a "Railing". */
export const HOST_OBJECTS = parseRelations(`
  railing: deck, porch, stair; baluster: deck, stair, railing; tread: stair; riser: stair;
  screw: drywall; sill pan: door; threshold: door; sweep: door; hinge: door; jamb: door;
  closer: door; deadbolt: door, lockset; weatherstrip: door; sash: window; screen: window;
  glass: window; blind: window; shutter: window; foam: window, door; waterproofing: shower;
  splash block: downspout, gutter; extension: gutter; flapper: toilet; wax ring: toilet;
  head: irrigation; valve: irrigation; nozzle: irrigation; controller: irrigation; latch: gate;
  paver: patio, walkway; flagstone: patio; shrub: plant; flower: plant; tree: plant; root: tree;
  palm: tree; cable: tree; deadwood: tree, limb; sod: lawn; seed: lawn;
  popcorn: ceiling, texture; partition: wall; stud: wall, lumber; corner bead: drywall;
  backsplash: wall; boxwood: shrub; arborvitae: shrub, tree; hydrangea: shrub; azalea: shrub;
  holly: shrub, tree; juniper: shrub; rose: shrub; yew: shrub; hosta: flower; daylily: flower;
  flue: chimney; cricket: chimney; rod: curtain; texture: wall, drywall; stain: deck;
  valley: flashing; roller: door; sliding: patio; lockset: exterior; wrap: exterior;
  caulk: exterior; brickmold: exterior; pressure: exterior; soft: exterior`);
