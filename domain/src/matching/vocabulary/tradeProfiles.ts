import type { Trade } from '../../core';

export interface TradeProfile {
  /** What words mean in this trade, as `spellings => words`. Outranks the shared vocabulary. */
  rewrites?: string;
  /** Terms that go without saying: a roofer's "Tear-off" is of shingles. */
  impliedTerms?: string[];
  /** The work that a task names no verb for: a cleaner's "Inside oven". */
  defaultAction?: string;
  /** The object of a task that names none: an arborist's "Remove 18 in oak". */
  defaultObject?: string;
  /** Qualifiers and generic nouns that both names must have in this trade. */
  distinctiveTerms?: string[];
}

const GROUNDS_REWRITES = `
  grade => regrade; planting => install plant; planting bed => bed;
  soil prep, soil preparation => regrade; trim, trimming => prune; fabric => weed fabric;
  plant shrub, shrub planting => install shrub; plant tree, tree planting => install tree;
  plant perennial, plant flower => install flower`;

export const TRADE_PROFILES: Record<Trade, TradeProfile> = {
  roofing: {
    rewrites: `
      felt, tar paper, felt paper => felt underlayment; decking, deck, sheeting => sheathing;
      plywood, plywd, cdx => plywood sheathing; osb => osb sheathing;
      redeck, re deck => replace sheathing;
      architectural, arch, dimensional, laminate, duration, heritage, cambridge,
        dynasty => architectural shingle;
      three tab => three tab shingle; peel and stick => ice barrier;
      metal roof, metal roofing, metal shingle, steel shingle => metal panel;
      standing seam => standing seam metal panel; drip cap => drip edge`,
    impliedTerms: ['roof', 'shingle'],
    distinctiveTerms: ['panel', 'cedar', 'corrugated'],
  },
  exteriors: {
    rewrites: 'capping => wrap; fascia cap => fascia wrap; lap => lap siding',
    distinctiveTerms: ['cedar', 'stucco', 'stone', 'brick', 'engineered'],
  },
  painting: {
    rewrites: `
      siding, sdg, body => exterior wall; stucco => exterior stucco wall; base => baseboard;
      rail => railing; sw => sherwin;
      duration, emerald, cashmere, aura, marquee => premium paint;
      cut in, cut and roll, brush and roll, back roll, backroll => paint;
      poly, polyurethane => varnish`,
    impliedTerms: ['wall', 'house'],
    defaultAction: 'paint',
    distinctiveTerms: [
      'exterior',
      'stucco',
      'brick',
      'concrete',
      'masonry',
      'metal',
      'floor',
      'roof',
    ],
  },
  windows_doors: {
    rewrites: `
      cap, capping => wrap; pocket replacement => insert; trim => casing;
      double hung, dh => double hung window; single hung, sh => single hung window;
      casement, csmt => casement window; patio door => sliding patio door;
      bifold, bi fold => bifold door; closet door => door; slab => slab only;
      picture => fixed pane; double pane, dual pane => dualpane`,
    distinctiveTerms: ['sliding', 'exterior', 'double', 'triple'],
  },
  flooring: {
    rewrites: `
      laminate, lam, pergo, revwood => laminate plank; wood => hardwood; base => baseboard;
      luxury vinyl, luxury vinyl tile => vinyl plank; floating floor => floating plank;
      luan, lauan => luan plywood underlayment; threshold => transition; mortar => thinset;
      tile grout => grout;
      foam underlayment, underlayment foam, underlay foam, underlayment pad => underlayment`,
    impliedTerms: ['floor'],
    distinctiveTerms: ['hardwood'],
  },
  landscaping: {
    rewrites: GROUNDS_REWRITES,
    impliedTerms: ['lawn', 'yard'],
    distinctiveTerms: ['rubber', 'vinyl', 'aluminum'],
  },
  tree_services: {
    rewrites: `
      trim, trimming => prune; crown, canopy => prune; crown clean, crown cleaning => prune;
      chip => chipping; brush => debris;
      deadwood removal, remove deadwood, remove dead wood, remove dead limb,
        remove dead branch => deadwood prune;
      takedown => remove;
      lift canopy, lift crown, canopy lift, crown lift, limb up, elevate => raising prune;
      plant, planting => install`,
    impliedTerms: ['tree', 'debris'],
    defaultObject: 'tree',
  },
  cleaning: {
    impliedTerms: ['house', 'apartment'],
    defaultAction: 'clean',
    distinctiveTerms: ['roof', 'deep'],
  },
  handyman: {
    rewrites: `
      wall patch, wall repair => drywall repair;
      disposal install, install disposal => install disposer;
      disposal replacement, replace disposal => replace disposer`,
  },
  remodeling: {
    rewrites: `
      rock => drywall; mortar => thinset; tile grout => grout; upper => upper cabinet;
      lower => lower cabinet; waterproof => waterproofing;
      wall tile, tile wall, shower wall tile => vertical tile;
      floor tile, tile floor => horizontal tile`,
  },
  property_maintenance: { rewrites: GROUNDS_REWRITES, impliedTerms: ['lawn', 'yard', 'house'] },
};
