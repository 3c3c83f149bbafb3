/** Words that name only work, as groups of synonyms. A name that has one is not a material. */
export const ACTIONS = `
  install, installation, hang, set, lay, mount, apply, application, spread, place, placement,
    fit, put up, put in, erect, build, construct, hook up, connect, reconnect, reconnection,
    attach;
  remove, removal, demo, demolish, demolition, tear off, tear out, tear down, tear up, rip out,
    rip off, rip up, pull, pull up, pull out, take down, take out, take up, cut down, dig out,
    dig up, fell, gut, dismantle, strip;
  replace, replacement, swap, swap out, change, change out, renew;
  reset, detach, reinstall, re install, rehang, re hang, reattach, resecure, re secure, refasten,
    secure, tighten, pull and reset, remove and reset, remove and reinstall, relay;
  repair, fix, mend, patch, patch up;
  haul, haul away, haul off, haul out, haulage, dispose, disposal, dump, cart away, take away,
    landfill, tipping;
  clean, wash, scrub, wipe, wipe down, clean out, clearing, clear out, shampoo, mop, rinse,
    washdown;
  cleanup, clean up, tidy, pick up; degrease; descale; prep, prepare, preparation;
  mask, protect, cover up; scrape; refinish, resurface; rebuild; restore, restoration;
  remodel, renovate, renovation;
  inspect, inspection, check, assess, assessment, evaluate, evaluation; test;
  certify, certification; diagnose, diagnostic, troubleshoot; consult, consultation; design;
  assemble, assembly; adjust, adjustment, align, realign; tune up; maintain, maintenance;
  lubricate; rekey, re key; move, relocate; stretch, restretch, re stretch; regrout, re grout;
  repoint, tuckpoint, tuck point; flush; unclog, snake, unblock, auger;
  winterize, winterization, blow out;
  dewinterize, de winterize, dewinterization, de winterization; start up, activate, activation;
  board up; touch up; skim, skim coat; buff, burnish; polish; vacuum; dust;
  disinfect, sanitize, disinfection; deodorize; treat, treatment, control;
  remediate, remediation, abate, abatement; mow; aerate, aeration, core aeration;
  dethatch, de thatch, power rake; till, rototill;
  regrade, rough grade, fine grade, final grade, finish grade; excavate, excavation, dig; trench;
  backfill; compaction, tamp; transplant; topdress, top dress; prune, cut back, shear;
  grind, grinding; chipping; inject, injection; plow, plough; shovel; stripe;
  sealcoat, seal coat; pour; fabricate, fabrication; weld; bore, drill; reface; shape; blow;
  split; stack; thaw; opening, open up; close, closing; plane; recoat, screen and recoat;
  steep, steep slope, steep pitch, high pitch, pitch charge, pitch surcharge`;

/** Words that name a material and also the work of applying it: "Deck stain", "Stain deck". */
export const PROCESSES = `
  paint, enamel, topcoat, top coat; primer, prime; stain; seal, sealer;
  varnish, lacquer, clear coat; coating; limewash, whitewash;
  waterproofing, waterproof membrane, waterproofing membrane; caulk, sealant, calk; texture; wax;
  sand; finish; frame; wrap, clad; fill; level; fertilizer, fertilize, fertilization, feed;
  seed, overseed, reseed, over seed; hydroseed`;
