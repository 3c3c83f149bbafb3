export const FLOORING = `
  adhesive, glue, mastic;
  backer board, backer, cement board, cement backer board, cement backer, tile backer,
    tile backer board;
  binding, bind;
  bullnose;
  carpet, carpeting;
  cove base, wall base;
  crack isolation, anti fracture;
  edge trim, tile edge, tile trim, tile edge trim, edge profile, edge strip, tile edging;
  grout;
  inlay;
  leveler, self leveler, self leveling, leveling compound, self leveling compound,
    self leveling underlayment, self leveling cement, leveller;
  linoleum, sheet vinyl, vinyl sheet, lino, sheet good;
  medallion;
  mortar;
  mud bed, mortar bed;
  pad, padding, cushion, carpet pad, carpet padding, carpet cushion;
  plank;
  radiant heat, floor heat, heated floor, heat mat, heating mat, floor warming, floor heating,
    radiant floor heat;
  register, floor register;
  riser;
  rug;
  runner;
  seam;
  shoe molding, shoe, base shoe, shoe mold, quarter round, quarter round molding > molding, trim;
  spacer;
  squeak;
  stair, step, staircase, stairway;
  stair nose, nosing, stair nosing > molding;
  subfloor, sub floor, subflooring;
  tack strip, tackless, tackless strip, carpet tack strip, gripper, tackless tack strip;
  thinset, thin set, thinset mortar, thin set mortar, tile mortar;
  tile;
  transition, transition strip, transition molding > molding;
  tread;
  uncoupling, decoupling;
  vct, vinyl composition tile`;
