/**
 * Product names and trade jargon that stand for a kind of product, as `spellings => words`. A final
 * comma keeps an unknown word after it, such as a color, from being read as the noun.
 */
export const PRODUCT_NAMES = `
  azek, versatex => pvc;
  batt => batt insulation;
  bondo => filler;
  can light, pot light, downlight, wafer light => recessed light;
  cobra, ventsure, shinglevent, omniridge, shingle over vent => ridge vent;
  coretec, lifeproof, smartcore => vinyl plank,;
  corian => solid surface;
  deadwood, deadwooding => deadwood prune;
  ditra => uncoupling;
  durabond, easy sand, hot mud => quick set compound;
  durock, hardiebacker, hardie backer, wonderboard, permabase, densshield,
    goboard => backer board;
  feltbuster, felt buster, tiger paw, deck armor, proarmor, rhinoroof, rhino roof, roofrunner,
    diamond deck, synthetic felt => synthetic underlayment;
  fibatape => mesh tape;
  formica => laminate;
  frogtape, frog tape, scotchblue, blue tape, tape blue, painter tape => masking tape;
  front door => entry door;
  gfci => gfci outlet;
  great stuff, great stuff window and door => foam;
  greenboard, green board, purple board => moisture resistant drywall;
  hardie, hardi, james hardie, hardie board, hardy board => fiber cement;
  hardieplank, hardie plank, hardi plank => fiber cement lap siding;
  hardietrim => fiber cement trim;
  holland stone => paver;
  house wash, house washing => exterior house wash;
  insinkerator => disposer;
  kilz, zinsser, bulls eye, cover stain => primer;
  leaffilter, leaf filter, gutter helmet, leaf relief => gutter guard;
  liquid nail => adhesive;
  milorganite => fertilizer;
  nest thermostat, ecobee => smart thermostat;
  osi quad, alex plus, np1, geocel, vulkem => caulk;
  pergo, revwood => laminate;
  poly sand, polysand, gator sand => polymeric sand;
  polyblend, keracolor, ultracolor => grout;
  power wash, pressure clean, power washing, powerwashing => pressure wash;
  pro start, swiftstart, weatherblocker => starter;
  quikrete, sakrete, redi mix, ready mix concrete => concrete;
  recaulk, re caulk => caulk;
  redgard, redguard, hydro ban, aquadefense, kerdi => waterproofing;
  reflash, re flash, re flashing => replace flashing;
  reglaze window => replace glass;
  repaint, re paint => paint;
  reroof, re roof => replace roof installed;
  rescreen, re screen => replace screen;
  reseal, re seal => seal;
  resod, re sod => replace sod;
  restain, re stain => stain;
  restripe, re stripe => stripe;
  ring doorbell => smart doorbell;
  rockwool, roxul => mineral wool insulation;
  romex => wire;
  roundup, round up => herbicide;
  royal sovereign => three tab shingle;
  sand and finish, sand and refinish, sand stain and finish, sand and stain => refinish;
  schiene, rondec, jolly, schluter strip, schluter edge, schluter trim => edge trim;
  sheetrock, sheet rock => drywall;
  silestone, caesarstone, cambria => quartz;
  sliding glass door, patio slider => sliding patio door;
  smartside, smart side, lp smartside => engineered wood;
  snap edge => edge restraint;
  softwash, softwashing => soft wash;
  solatube => sun tunnel;
  superpaint, promar, regal select, ultra spec => paint;
  tape and float, tape and finish, tape and mud, mud and tape, tape and bed, tape mud and sand,
    tape mud sand, taping => finish drywall;
  tar paper, felt paper => felt;
  timberline, hdz, oakridge, trudefinition, landmark => architectural shingle,;
  timbertex, seal a ridge, ridglass, z ridge, proedge, decoridge, shadow ridge => ridge cap,;
  trash out, clean out junk => remove junk;
  trex, timbertech, fiberon => composite;
  tyvek, typar, homewrap => house wrap;
  velux => skylight;
  versabond, ultraflex => thinset;
  visqueen => plastic sheeting;
  weatherwatch, weather watch, stormguard, weatherlock, winterguard => ice barrier;
  whirlybird => turbine vent;
  zip tape, vycor, window tape => flashing tape`;

/** Manufacturers. Two names with different manufacturers are different products. */
export const MANUFACTURERS = `
  gaf; owens corning, oc; certainteed; iko; tamko; atlas; malarkey; grace; lomanco; oatey;
  alside; ply gem; norandex; andersen, anderson; pella; marvin; milgard; simonton; jeld wen;
  therma tru; masonite; provia; larson; schlage; kwikset; sherwin williams, sherwin;
  benjamin moore, ben moore, bm; behr; valspar; ppg; glidden; dunn edwards; cabot; olympic; twp;
  minwax; sikkens; dap; shaw; mohawk; armstrong; mannington; bruce; daltile; mapei; laticrete;
  schluter; usg; belgard; unilock; pavestone; techo bloc; rain bird; hunter; toro; scotts; lesco;
  moen; delta; kohler; american standard; toto; pfister; rheem; broan; leviton; lutron; ikea;
  kraftmaid; honeywell; liftmaster`;
