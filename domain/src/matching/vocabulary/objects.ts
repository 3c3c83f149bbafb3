const ROOFING = `
  shingle; shake;
  starter, starter strip, starter shingle, starter strip shingle, starter course, starter row;
  ridge cap, hip and ridge, hip ridge, ridge and hip, ridge shingle, cap shingle,
    ridge cap shingle, hip ridge cap, hip and ridge cap, hip ridge shingle,
    hip and ridge shingle, hip cap, hip ridge cap shingle, hip and ridge cap shingle;
  drip edge, edge metal, eave metal, rake edge, d metal, drip, drip edge flashing; gutter apron;
  underlayment;
  ice barrier, ice and water, ice water, ice shield, ice guard, leak barrier,
    ice and water shield, ice water shield, ice and water barrier, ice water barrier,
    ice dam membrane;
  ice dam; ridge vent, ridge ventilation, shingle over ridge vent; ridge; valley;
  vent, ventilation, ventilator;
  pipe boot, boot, pipe jack, pipe flashing, pipe collar, vent boot, plumbing boot, roof jack,
    vent pipe boot, vent pipe flashing, plumbing vent flashing, plumbing vent pipe flashing,
    plumbing vent boot, pipe boot flashing, stack flashing;
  flashing; chimney; cricket, saddle; flue; skylight;
  sun tunnel, tubular skylight, solar tube, sun tube; sheathing; rafter; truss; dormer; cupola;
  parapet; coping; scupper; snow guard; heat cable; satellite, satellite dish, dish; antenna;
  solar, solar panel; cap; nail; staple; screw; bolt; fastener; anchor; clip; bracket;
  roof cement, roofing cement, flashing cement, plastic cement, tar; tarp; leak;
  magnetic, magnet, magnetic nail`;

const EXTERIORS = `
  siding, siding plank, cladding, clapboard;
  house wrap, weather barrier, building wrap, building paper, weather resistive barrier,
    weather resistant barrier;
  j channel, j trim, j mold; f channel; undersill, utility trim, finish trim;
  corner, corner post; miter, mitre; soffit; fascia; frieze; trim coil, coil stock; gable;
  gutter, eavestrough, eave trough, guttering; downspout, down spout, leader, downpipe;
  gutter guard, leaf guard, gutter screen, gutter cover, gutter protection, leaf protection,
    leaf screen;
  hanger, gutter hanger, gutter bracket; elbow, downspout elbow, gutter elbow;
  end cap, gutter end cap; strap; extension; splash block; rain chain; rain barrel; diverter;
  shutter; veneer; column; awning; porch; deck; decking; railing, handrail, guardrail, banister;
  baluster, spindle; joist; beam, header; ledger; footing; foundation; lattice; ramp; balcony;
  mounting block, mount block`;

const OPENINGS = `
  window, replacement window; door, replacement door; sash; glass, glazing; screen, screen mesh;
  grille, muntin; sill, stool; sill pan, door pan, pan flashing; jamb; threshold; sweep; track;
  balance; hinge; weatherstrip, weather strip, weatherstripping, weather stripping;
  flashing tape; sidelight, sidelite; transom;
  casing, door casing, door trim, window casing, window trim;
  brickmold, brick mold, brick molding;
  lockset, lock, lock set, knob, door knob, door lock, lever, handleset, door handle,
    door lockset;
  deadbolt, dead bolt; hardware, cabinet pull, drawer pull; handle; closer; opener; peephole;
  kick plate; stop; keypad; roller; foam, spray foam, foam sealant, foam insulation; shim;
  backer rod; window well; film, tint; blind, shade; curtain, drape; rod`;

const INTERIORS = `
  wall; ceiling, lid; trim, woodwork, millwork; baseboard, base board, base molding, base trim;
  crown, crown molding; chair rail; wainscot, wainscoting; paneling; shiplap; beadboard; molding;
  wallpaper, wall paper, wallcovering, wall covering; popcorn; mantel; fireplace; radiator;
  drywall, gypsum, gypsum board, wallboard, plasterboard; plaster; corner bead, bead;
  compound, joint compound, mud, drywall mud, drywall compound, drywall joint compound,
    patching compound;
  tape, joint tape, drywall tape, drywall joint tape; masking tape; spackle, putty, filler;
  drop cloth; sheeting; sandpaper; brush, paint brush; tray; thinner, mineral spirit; stripper;
  insulation, insulate; vapor barrier, moisture barrier; stud; lumber; partition; blocking;
  furring, furring strip; cabinet, cabinetry, cupboard; vanity, vanity cabinet; vanity top;
  medicine cabinet; drawer; countertop, counter, counter top, worktop; backsplash, back splash;
  island; shelf, shelve, shelving; closet; pantry; bookcase; niche; bench; curb; pan; surround;
  enclosure; mirror; toe kick`;

const FLOORING = `
  plank; tile; carpet, carpeting;
  pad, padding, cushion, carpet pad, carpet padding, carpet cushion;
  tack strip, tackless, tackless strip, carpet tack strip; rug; vct; linoleum, sheet vinyl;
  subfloor, sub floor, subflooring;
  leveler, self leveler, self leveling, leveling compound, self leveling compound,
    self leveling underlayment;
  shoe molding, shoe, base shoe, shoe mold, quarter round, quarter round molding;
  transition, transition strip, transition molding; stair nose, nosing, stair nosing; cove base;
  stair, step, staircase, stairway; tread; riser;
  thinset, thin set, thinset mortar, thin set mortar, tile mortar; mortar; grout;
  adhesive, glue, mastic; spacer; uncoupling; bullnose;
  backer board, backer, cement board, cement backer board, cement backer, tile backer,
    tile backer board;
  edge trim, tile edge, tile trim, tile edge trim, edge profile, edge strip, tile edging; seam;
  inlay`;

const GROUNDS = `
  mulch, bark, bark mulch; pine straw; straw; chip, wood chip; topsoil, top soil, soil, loam;
  fill dirt, dirt fill; compost; sod, sod grass, grass sod; lawn, grass, turf;
  gravel, crushed stone, crushed rock, aggregate; rock; boulder;
  weed fabric, landscape fabric, weed barrier, weed mat, geotextile, filter fabric, weed block,
    weed barrier fabric, landscaping fabric, geotextile fabric;
  weed; herbicide, weed killer; preemergent, pre emergent; grub; pest, insect; mosquito; tick;
  fungicide, fungus; lime; moss; edging, edge, border;
  edge restraint, paver edging, paver edge, paver edge restraint, paver restraint;
  paver, paving stone, paving; flagstone;
  polymeric sand, joint sand, polymeric joint sand, jointing sand; retaining wall, retaining;
  patio; walkway, walk, sidewalk, path, pathway; driveway, drive; fire pit; pergola; gazebo;
  shed; planter; fence, fencing; post, fence post; rail, fence rail, stringer, backer rail;
  picket, fence picket, fence board; gate, fence gate; latch; plant; flower, perennial;
  shrub, bush, hedge, shrubbery; vine, ivy; groundcover; irrigation, sprinkler; head;
  controller, timer; drain, drainage; basin; pond; pool; spa, hot tub; tree; palm;
  stump, tree stump; limb, branch, tree limb, tree branch; root; deadwood, dead wood;
  log, firewood; cable, brace; crane; bucket truck, aerial lift, boom lift, lift; chipper;
  climber; arborist; skid steer, bobcat; excavator; stake; sleeve; nozzle; emitter; dripline;
  sensor; transformer; culvert; swale; dry well; erosion; silt; trellis, arbor; fountain;
  annual flower; peat, peat moss; amendment; frond; mistletoe; nest; termite; rodent; boxwood;
  arborvitae; hydrangea; azalea; holly; juniper; rose; hosta; yew; liriope; daylily; snow;
  ice melt, salt, deicer, de icer, rock salt, deice, de ice, deicing, de icing; stall; crack;
  pothole; wheel stop, parking block, parking bumper; bollard; sign`;

const HOUSEHOLD = `
  faucet, tap, sink faucet; sink; toilet, commode; bidet; tub, bathtub, bath tub; shower;
  showerhead, shower head; disposer, garbage disposal, garbage disposer, food waste disposer;
  water heater, hot water heater, hot water tank; softener; sump; pump; valve; flapper;
  cartridge; trap; wax ring; seat; pipe; supply line; hose bib, hose bibb, spigot, sillcock;
  backflow; plumbing; electrical; wire, wiring; breaker; outlet, receptacle, plug;
  switch, light switch; dimmer, dimmer switch; fixture; light, lighting, light fixture;
  bulb, light bulb, lamp; ballast; chandelier; sconce; fan; ceiling fan; doorbell, door bell;
  camera; thermostat; detector, alarm; battery; extinguisher; hvac, furnace, air conditioner;
  condenser; duct, ductwork; filter, air filter, hvac filter, furnace filter; dryer;
  washer, washing machine; dishwasher; microwave; oven, stove, range, cooktop; hood, range hood;
  refrigerator, fridge; freezer; appliance; grill, bbq; tv, television; grab bar;
  towel bar, towel rack; picture, artwork; mailbox, mail box; lockbox, lock box; furniture;
  sofa, couch; loveseat, love seat; sectional; armchair, recliner; chair; table; desk; mattress;
  upholstery; ladder; playset, swing set; trampoline; junk, trash, rubbish, garbage, litter;
  liner; graffiti; odor; mold; rust; asbestos;
  detergent, cleaner, soap, cleaning solution, cleaning chemical, chemical, surfactant,
    wash solution, wash mix;
  degreaser; bleach, sodium hypochlorite; disinfectant; brightener; laundry, linen;
  move out, move in, move in out, move in move out, move out move in, move in and out, turnover,
    make ready, end of lease;
  post construction, after builder, post renovation`;

const CHARGES = `
  permit, building permit;
  dumpster, roll off, roll off container, dump trailer, waste container, debris container;
  delivery, deliver, freight, shipping; mobilization, mobilize; minimum; travel, mileage; fuel;
  service call, trip charge, trip fee, trip, call out, dispatch, house call, truck charge,
    service fee;
  scaffold, scaffolding, staging; porta potty, portable toilet; warranty; equipment; discount;
  deposit; lead safe, rrp, lead paint, lead containment; overhead; helper;
  supervision, supervisor`;

/** Things that are bought or worked on, as groups of synonyms. Both names must have the same ones. */
export const OBJECTS = [
  ROOFING,
  EXTERIORS,
  OPENINGS,
  INTERIORS,
  FLOORING,
  GROUNDS,
  HOUSEHOLD,
  CHARGES,
].join(';');

/** Nouns that identify a name only when it has no object or material. */
export const GENERIC_NOUNS = `
  roof, roofing; floor, flooring; house, home, residence, property, building, townhouse;
  apartment, condo; yard, landscape, landscaping, garden; bed, flower bed; parking, parking lot;
  lot; board; panel; membrane; block; slab; coil; mix; cover; guard; barrier; protection; joint;
  hole; debris, waste; leaf, leave; spoil; gap; rough opening; channel; pane; line; top; water;
  air; eave; rake; hip`;
