/** Words that name only work, as groups of synonyms. A name that has one is not a material. */
export const ACTIONS = `
  adjust, adjustment, align, realign, re pitch, repitch, re slope, re align;
  aerate, aeration, core aeration;
  assemble, assembly, put together;
  backfill;
  blow;
  board up;
  bore, drill;
  brighten;
  buff, burnish;
  certify, certification;
  childproof, baby proof;
  chipping;
  clean, wash, scrub, wipe, wipe down, clean out, clearing, clear out, shampoo, mop, rinse,
    washdown, cleanse, launder, hose down;
  cleanup, clean up, tidy, pick up, rake up, tidy up, pickup;
  close, closing;
  compaction, tamp;
  conceal, hide, concealment;
  consult, consultation;
  convert, conversion;
  degloss;
  degrease;
  deodorize, deodorization;
  descale;
  design;
  dethatch, de thatch, power rake, scarify, verticut;
  dewinterize, de winterize, dewinterization, de winterization;
  diagnose, diagnostic, troubleshoot, diagnosis;
  disinfect, sanitize, disinfection, sanitization, sanitation;
  dust;
  encapsulate, encapsulation;
  enlarge, widen;
  etch;
  excavate, excavation, dig;
  fabricate, fabrication;
  flush;
  grind, grinding;
  haul, haul away, haul off, haul out, haulage, dispose, disposal, dump, cart away, take away,
    landfill, tipping, cart off, haul to dump, discard;
  inject, injection;
  inspect, inspection, check, assess, assessment, evaluate, evaluation, walkthrough,
    walk through, examine, checkup;
  install, installation, hang, set, lay, mount, apply, application, spread, place, placement,
    fit, put up, put in, erect, build, construct, hook up, connect, reconnect, reconnection,
    attach, create, hung, setting, hookup, setup, set up, creation;
  lubricate, lube, lubrication;
  maintain, maintenance;
  mask, protect, cover up;
  mitigate, mitigation;
  move, relocate, relocation;
  mow;
  opening, open up;
  organize, declutter;
  plane;
  plow, plough;
  polish;
  pollard;
  pour;
  prep, prepare, preparation;
  prune, cut back, shear;
  rebuild;
  recoat, screen and recoat;
  reface;
  refinish, resurface;
  reglaze;
  regrade, rough grade, fine grade, final grade, finish grade;
  regrout, re grout;
  reinforce, sister;
  rekey, re key;
  relevel, re level;
  remediate, remediation, abate, abatement;
  remodel, renovate, renovation;
  remove, removal, demo, demolish, demolition, tear off, tear out, tear down, tear up, rip out,
    rip off, rip up, pull, pull up, pull out, take down, take out, take up, cut down, dig out,
    dig up, fell, gut, dismantle, strip, extract, uproot, grub out, take off, pull off, break up,
    break out, jackhammer, eradicate;
  renail;
  repair, fix, mend, patch, patch up, patchwork;
  replace, replacement, swap, swap out, change, change out, renew, switch out, changeout;
  repoint, tuckpoint, tuck point;
  reset, detach, reinstall, re install, rehang, re hang, reattach, resecure, re secure, refasten,
    secure, tighten, pull and reset, remove and reset, remove and reinstall, relay,
    removal and reinstall, remove and rehang, re set, reseat, remount;
  restore, restoration;
  rewire;
  scrape;
  sealcoat, seal coat;
  shape;
  shovel;
  skim, skim coat;
  split;
  stack;
  start up, activate, activation;
  steep, steep slope, steep pitch, high pitch, pitch charge, pitch surcharge, pitch upcharge,
    non walkable;
  stretch, restretch, re stretch, power stretch;
  stripe;
  test;
  thaw;
  till, rototill, cultivate, roto till;
  topdress, top dress;
  touch up;
  transplant;
  treat, treatment, control;
  trench;
  tune up;
  unclog, snake, unblock, auger;
  undercut;
  vacuum;
  weld;
  winterize, winterization, blow out`;

/** Words that name a material and also the work of applying it: "Deck stain", "Stain deck". */
export const PROCESSES = `
  caulk, sealant, calk, caulking;
  coating;
  fertilizer, fertilize, fertilization, feed, fertilise, fertiliser, plant food;
  fill;
  finish;
  frame;
  hydroseed;
  level;
  limewash, whitewash;
  paint, enamel, topcoat, top coat;
  primer, prime;
  sand;
  seal, sealer;
  seed, overseed, reseed, over seed, slit seed, slice seed;
  stain;
  texture;
  varnish, lacquer, clear coat;
  waterproofing, waterproof membrane, waterproofing membrane;
  wax;
  wrap, clad`;

/** Nouns and qualifiers that are verbs at the start of a task, with what they mean there. */
export const LEADING_VERBS = new Map(
  Object.entries({
    add: 'install',
    cap: 'wrap',
    clear: 'clean',
    coat: 'coating',
    cover: 'wrap',
    detail: 'clean',
    epoxy: 'epoxy coating',
    grout: 'install grout',
    plant: 'install',
    putty: 'fill',
    rake: 'cleanup',
    run: 'install',
    service: 'maintain',
    spray: 'treat',
    sweep: 'clean',
    tile: 'install tile',
    trim: 'install trim',
    upgrade: 'replace',
    waterproof: 'waterproofing',
  }),
);
