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

/** What the price of a task is taken to include: "Tear off and haul away". */
export const INCIDENTAL_TERMS = new Map(
  Object.entries({
    haul: ['debris'],
    remove: ['haul', 'cleanup', 'scrape', 'chipping'],
    replace: ['remove', 'haul', 'test'],
    reset: ['remove'],
    install: ['delivery', 'test', 'fabricate', 'compaction'],
    excavate: ['haul'],
    prune: ['haul', 'cleanup'],
    cleanup: ['haul', 'debris'],
    clean: ['haul', 'prep'],
    paint: ['prep', 'mask'],
    stain: ['seal'],
    prep: ['mask'],
    scrape: ['sand', 'prep'],
    regrade: ['prep', 'level'],
    mow: ['edging', 'prune'],
    test: ['certify'],
    'touch up': ['paint'],
    dumpster: ['haul', 'delivery'],
    permit: ['inspect'],
    carpet: ['pad', 'tack strip'],
    door: ['frame', 'jamb'],
    tile: ['grout', 'thinset'],
    gutter: ['downspout', 'hanger'],
  }),
);

/** By the gallon, a painter's "Ceiling flat white" is paint. */
export const PAINTED_SURFACES = ['wall', 'ceiling', 'trim', 'door', 'cabinet'];
