export const ROOFING = `
  anchor;
  antenna;
  base sheet;
  batten;
  bolt;
  bracket;
  cap;
  cap nail, button cap, plastic cap nail;
  cap sheet;
  chase cover, chase pan;
  chimney;
  clip;
  closure, closure strip;
  coping;
  cover board;
  cricket, saddle;
  cupola;
  damper;
  dormer;
  drip edge, edge metal, eave metal, rake edge, d metal, drip, drip edge flashing;
  fastener;
  flashing;
  flue;
  gooseneck;
  gutter apron;
  hatch;
  heat cable, heat tape, heating cable, de icing cable, deicing cable;
  ice barrier, ice and water, ice water, ice shield, ice guard, leak barrier,
    ice and water shield, ice water shield, ice and water barrier, ice water barrier,
    ice dam membrane, ice and water membrane, ice and water protector, eave protection,
    ice dam protection, ice dam barrier;
  ice dam;
  leak;
  lightning, lightning rod;
  magnetic, magnet, magnetic nail;
  nail;
  parapet;
  pipe boot, boot, pipe jack, pipe flashing, pipe collar, vent boot, plumbing boot, roof jack,
    vent pipe boot, vent pipe flashing, plumbing vent flashing, plumbing vent pipe flashing,
    plumbing vent boot, pipe boot flashing, stack flashing, flashing pipe jack, stack boot,
    vent stack flashing, vent stack boot, plumbing stack flashing, plumbing stack boot,
    pipe jack flashing, vent collar, vent pipe collar, pipe flashing boot;
  pitch pan, pitch pocket;
  purlin;
  rafter;
  ridge;
  ridge cap, hip and ridge, hip ridge, ridge and hip, ridge shingle, cap shingle,
    ridge cap shingle, hip ridge cap, hip and ridge cap, hip ridge shingle,
    hip and ridge shingle, hip cap, hip ridge cap shingle, hip and ridge cap shingle,
    hip or ridge cap, ridge capping;
  ridge vent, ridge ventilation, shingle over ridge vent;
  rivet;
  roof cement, roofing cement, flashing cement, plastic cement, tar, roof mastic, roofing mastic,
    wet patch, roof tar, roofing tar;
  satellite, satellite dish, dish;
  screw;
  scupper;
  shake;
  sheathing;
  shingle;
  skylight;
  snow guard, snow stop, snow cleat, snow retention;
  solar, solar panel;
  spark arrestor;
  staple;
  starter, starter strip, starter shingle, starter strip shingle, starter course, starter row;
  storm collar;
  sun tunnel, tubular skylight, solar tube, sun tube, sky tube, light tube;
  tarp;
  termination bar, term bar;
  truss;
  underlayment;
  valley;
  vent, ventilation, ventilator;
  walk pad, walkway pad`;
